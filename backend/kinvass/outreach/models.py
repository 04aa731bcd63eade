from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kinvass.accounts.models import User
from kinvass.model_base import Base, CreationTime, PrimaryKey
from kinvass.restrictions.models import DoNotContactReason
from kinvass.tasks.models import Task
from kinvass.voters.models import OutreachResult, Voter

DELETED_USER_NAME = "Deleted volunteer"


class OutreachMethod(StrEnum):
    CALL = auto()
    TEXT = auto()
    DOOR = auto()
    IN_PERSON = auto()


class Outreach(Base):
    """One attempt to contact a voter. A voided entry is kept so that a replay cannot restore it."""

    __tablename__ = "outreach"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        Index(None, "voter_id", "occurred_at"),
        Index(None, "user_id", "occurred_at"),
        # The included columns let activity and task progress be counted from the indexes alone.
        # Do not make them partial: without statistics, PostgreSQL takes an index of unvoided
        # entries for nearly empty, and reads all of it for each voter.
        Index(None, "campaign_id", "occurred_at", postgresql_include=["user_id", "voided_at"]),
        Index(None, "task_id", "voter_id", postgresql_include=["voided_at"]),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[str]
    # Copies of the voter's immutable values, so that aggregates need no join.
    campaign_id: Mapped[UUID]
    election_id: Mapped[UUID]
    voter_id: Mapped[UUID] = mapped_column(ForeignKey(Voter.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey(Task.id, ondelete="CASCADE"))
    method: Mapped[OutreachMethod]
    result: Mapped[OutreachResult]
    support_level: Mapped[int | None] = mapped_column(SmallInteger)
    note: Mapped[str] = mapped_column(default="")
    follow_up_date: Mapped[date | None]
    do_not_contact_reason: Mapped[DoNotContactReason | None]
    occurred_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
    voided_at: Mapped[datetime | None]

    voter: Mapped[Voter] = relationship()
    user_name: Mapped[str] = column_property(
        func.coalesce(
            select(User.display_name)
            .where(User.id == user_id)
            .correlate_except(User)
            .scalar_subquery(),
            DELETED_USER_NAME,
        )
    )


class EndedPermission(Base):
    """When a user's claim on a voter, or the voter's presence on their task list, was deleted."""

    __tablename__ = "ended_permissions"

    voter_id: Mapped[UUID] = mapped_column(
        ForeignKey(Voter.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    ended_at: Mapped[datetime]
