from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, UniqueConstraint, case, extract, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kinvass.accounts.models import User
from kinvass.campaigns.models import Campaign
from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.model_base import Base, PrimaryKey
from kinvass.voters.models import Voter


class TaskType(StrEnum):
    CALLS = auto()
    TEXTS = auto()
    CANVASS = auto()
    EVENT = auto()
    OTHER = auto()


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    DONE = auto()
    CANCELLED = auto()


class AssignmentStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    DONE = auto()


class StreetSide(StrEnum):
    ODD = auto()
    EVEN = auto()


UNFINISHED_TASK_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS)


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (UniqueConstraint("client_id", "election_id"),)

    id: Mapped[PrimaryKey]
    client_id: Mapped[str | None]
    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey(Campaign.id, ondelete="CASCADE"), index=True
    )
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey(Election.id, ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    type: Mapped[TaskType]
    description: Mapped[str | None]
    script: Mapped[str | None]
    due_date: Mapped[date | None] = mapped_column()
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    is_split: Mapped[bool] = mapped_column(default=False)
    cancelled_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    is_finished: Mapped[bool] = column_property(status.not_in(UNFINISHED_TASK_STATUSES))
    # Ascending order gives unfinished tasks by due date, and finished tasks newest first.
    sort_value: Mapped[float] = column_property(
        case(
            (
                status.in_(UNFINISHED_TASK_STATUSES),
                extract("epoch", func.coalesce(due_date, date.max)),
            ),
            else_=-extract("epoch", created_at),
        ).cast(Double)
    )

    assignments: Mapped[list["TaskAssignment"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


class TaskAssignment(Base):
    __tablename__ = "task_assignments"
    __table_args__ = (UniqueConstraint("task_id", "user_id"),)

    id: Mapped[PrimaryKey]
    task_id: Mapped[UUID] = mapped_column(ForeignKey(Task.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    status: Mapped[AssignmentStatus] = mapped_column(default=AssignmentStatus.OPEN)
    completed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class TaskVoter(Base):
    __tablename__ = "task_voters"
    __table_args__ = (Index(None, "task_id", "sort_index"),)

    task_id: Mapped[UUID] = mapped_column(ForeignKey(Task.id, ondelete="CASCADE"), primary_key=True)
    voter_id: Mapped[UUID] = mapped_column(
        ForeignKey(Voter.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    # Null when the voter is on the list of every assignee. It is not a foreign key, because
    # deleting an account must neither delete the row nor set this to null.
    assignee_id: Mapped[UUID | None]
    sort_index: Mapped[int]
    # Voters of one task with equal `door_index` live at the same address.
    door_index: Mapped[int]
    street_side: Mapped[StreetSide | None]

    voter: Mapped[Voter] = relationship()
