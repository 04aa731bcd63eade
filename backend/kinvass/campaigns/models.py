from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinvass.accounts.models import User
from kinvass.model_base import Base, CreationTime, PrimaryKey


class Role(StrEnum):
    MANAGER = auto()
    VOLUNTEER = auto()


class MembershipStatus(StrEnum):
    ACTIVE = auto()
    REMOVED = auto()


class Campaign(Base):
    __tablename__ = "campaigns"
    # PostgreSQL treats a column with a full unique index as a key, and an update of a key blocks
    # every foreign key check on the row. With a partial index, a new code cannot cause a deadlock.
    __table_args__ = (
        Index(None, "invite_code", unique=True, postgresql_where=text("invite_code IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    invite_code: Mapped[str]
    is_joining_open: Mapped[bool] = mapped_column(default=True)
    region_code: Mapped[str]
    time_zone: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    created_at: Mapped[CreationTime]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("campaign_id", "user_id"),)

    id: Mapped[PrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey(Campaign.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[CreationTime]
    # The idempotency key of the request with which this member created the campaign.
    client_id: Mapped[str | None]

    user: Mapped[User] = relationship()
