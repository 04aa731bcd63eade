from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, case, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kinvass.accounts.models import User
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
    # A copy of the voter's immutable value. Deleting the campaign cascades through `voter_id`.
    campaign_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    voter_id: Mapped[UUID] = mapped_column(ForeignKey(Voter.id, ondelete="CASCADE"), index=True)
    status: Mapped[MatchStatus] = mapped_column(default=MatchStatus.SUGGESTED)
    created_at: Mapped[CreationTime]

    voter: Mapped[Voter] = relationship()
    # Sorts priority voters first, and each group by name.
    sort_key: Mapped[str] = column_property(
        select(case((Voter.is_priority, "0"), else_="1") + Voter.sort_name)
        .where(Voter.id == voter_id)
        .correlate_except(Voter)
        .scalar_subquery()
    )
