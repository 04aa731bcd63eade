from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinvass.accounts.models import User
from kinvass.campaigns.models import Campaign
from kinvass.model_base import Base, CreationTime, PrimaryKey
from kinvass.voters.models import Voter


class MatchStatus(StrEnum):
    SUGGESTED = auto()
    CONFIRMED = auto()
    DISMISSED = auto()


class ContactMatch(Base):
    """The contact's ID, name and confidence are stored on the device only."""

    __tablename__ = "contact_matches"
    __table_args__ = (UniqueConstraint("user_id", "voter_id"),)

    id: Mapped[PrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey(Campaign.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    voter_id: Mapped[UUID] = mapped_column(ForeignKey(Voter.id, ondelete="CASCADE"), index=True)
    status: Mapped[MatchStatus] = mapped_column(default=MatchStatus.SUGGESTED)
    created_at: Mapped[CreationTime]

    voter: Mapped[Voter] = relationship()
