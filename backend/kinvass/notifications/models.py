from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinvass.accounts.models import User
from kinvass.campaigns.models import Campaign
from kinvass.model_base import Base, CreationTime, PrimaryKey


class NotificationType(StrEnum):
    TASK_ASSIGNED = auto()
    TASK_DUE = auto()
    CLAIM_RELEASED = auto()
    MATCH_FOUND = auto()
    ELECTION_UPDATE = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey(Campaign.id, ondelete="CASCADE"))
    election_id: Mapped[UUID]
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    # The task or the one voter that the notification is about; otherwise equal to `election_id`.
    ref_id: Mapped[UUID]
    idempotency_key: Mapped[str | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    campaign: Mapped[Campaign] = relationship()


class MutedNotificationType(Base):
    __tablename__ = "muted_notification_types"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
