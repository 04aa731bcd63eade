from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    Text,
    UniqueConstraint,
    and_,
    bindparam,
    false,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column

from kinvass.accounts.models import User
from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.model_base import Base
from kinvass.restrictions.models import (
    DoNotContactReason,
    PhoneRestriction,
    select_do_not_contact_reason,
    select_phone_restriction,
)

STALE_CLAIM_AGE = timedelta(days=14)


class OutreachResult(StrEnum):
    REACHED = auto()
    NO_ANSWER = auto()
    LEFT_MESSAGE = auto()
    REFUSED = auto()
    WRONG_NUMBER = auto()


def _bind_stale_claim_cutoff() -> ColumnElement[datetime]:
    return bindparam("stale_claim_cutoff", callable_=lambda: get_now() - STALE_CLAIM_AGE)


class Voter(Base):
    """One person in one election. Rows of a campaign with equal `person_key` are one person."""

    __tablename__ = "voters"
    __table_args__ = (
        ForeignKeyConstraint(
            ["campaign_id", "election_id"], [Election.campaign_id, Election.id], ondelete="CASCADE"
        ),
        UniqueConstraint("election_id", "person_key"),
        Index(None, "election_id", "sort_name", "id"),
        Index(None, "election_id", "precinct"),
        Index(None, "phone_hash", postgresql_where=text("phone_hash IS NOT NULL")),
        Index(None, "claimed_by", postgresql_where=text("claimed_by IS NOT NULL")),
        Index(None, "follow_up_user_id", postgresql_where=text("follow_up_user_id IS NOT NULL")),
    )

    # Defaults are on the server because the import inserts with COPY. PostgreSQL decodes a row from
    # left to right, so the columns that the dashboard and the search scan come first.
    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    campaign_id: Mapped[UUID] = mapped_column()
    election_id: Mapped[UUID]

    is_priority: Mapped[bool] = mapped_column(server_default=false())
    has_voted: Mapped[bool] = mapped_column(server_default=false())
    claimed_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    claimed_at: Mapped[datetime | None] = mapped_column()
    support_level: Mapped[int | None] = mapped_column(
        SmallInteger,
        Computed(
            "COALESCE(outreach_support_level, inherited_support_level, imported_support_level)",
            persisted=True,
        ),
    )

    # Recomputed from the voter's outreach entries.
    contact_count: Mapped[int] = mapped_column(server_default="0")
    last_contact_at: Mapped[datetime | None] = mapped_column()
    last_result: Mapped[OutreachResult | None]
    follow_up_date: Mapped[date | None]
    follow_up_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))

    # Written from `identity.derive_columns` whenever the name, address or phone changes.
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    phone_hash: Mapped[bytes | None]

    person_key: Mapped[str] = mapped_column(Text(collation="C"))
    precinct: Mapped[str | None]
    external_id: Mapped[str | None]
    first_name: Mapped[str]
    last_name: Mapped[str]
    phone_e164: Mapped[str | None] = mapped_column()
    address_line: Mapped[str | None]
    city: Mapped[str | None]
    postal_code: Mapped[str | None]

    # Each source of support has its own column, so that no writer overwrites another's value.
    # `inherited_support_level` was recorded through outreach in an earlier election.
    outreach_support_level: Mapped[int | None] = mapped_column(SmallInteger)
    inherited_support_level: Mapped[int | None] = mapped_column(SmallInteger)
    imported_support_level: Mapped[int | None] = mapped_column(SmallInteger)

    claimed_by_name: Mapped[str | None] = column_property(
        select(User.display_name)
        .where(User.id == claimed_by)
        .correlate_except(User)
        .scalar_subquery()
    )
    is_claim_stale: Mapped[bool] = column_property(
        and_(
            claimed_by.is_not(None),
            func.greatest(claimed_at, last_contact_at) <= _bind_stale_claim_cutoff(),
        )
    )
    do_not_contact_reason: Mapped[DoNotContactReason | None] = column_property(
        select_do_not_contact_reason(campaign_id, person_key)
    )
    phone_restriction: Mapped[PhoneRestriction | None] = column_property(
        select_phone_restriction(campaign_id, person_key, phone_e164)
    )
