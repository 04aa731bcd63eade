from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinvass.campaigns.models import Campaign
from kinvass.model_base import Base, PrimaryKey


class ElectionStatus(StrEnum):
    UPCOMING = auto()
    ACTIVE = auto()
    CLOSED = auto()


class Election(Base):
    __tablename__ = "elections"
    # The target of the voters table's composite foreign key.
    __table_args__ = (UniqueConstraint("campaign_id", "id"),)

    id: Mapped[PrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey(Campaign.id, ondelete="CASCADE"))
    name: Mapped[str]
    election_date: Mapped[date]
    status: Mapped[ElectionStatus]
    closed_at: Mapped[datetime | None]
    # When voters or phone numbers were last added. A phone that synced earlier syncs again.
    voters_added_at: Mapped[datetime | None]
