"""Contact restrictions. They are keyed by person, so they apply in every election."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    Text,
    UniqueConstraint,
    case,
    exists,
    select,
)
from sqlalchemy.orm import Mapped, mapped_column

from kinvass.campaigns.models import Campaign
from kinvass.model_base import Base, CreationTime, PrimaryKey


class DoNotContactReason(StrEnum):
    ASKED = auto()
    MOVED = auto()
    DECEASED = auto()


class PhoneRestriction(StrEnum):
    """Why a phone number must not be called or texted."""

    OPTED_OUT = auto()
    WRONG_NUMBER = auto()


class DoNotContact(Base):
    __tablename__ = "do_not_contact"
    __table_args__ = (Index(None, "campaign_id", "phone_e164"),)

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey(Campaign.id, ondelete="CASCADE"), primary_key=True
    )
    person_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    reason: Mapped[DoNotContactReason]
    # With reason ASKED, this number is restricted for every voter who shares it.
    phone_e164: Mapped[str | None]
    # The entry that set the restriction, if any. Voiding that entry removes it.
    outreach_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outreach.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]


class WrongNumber(Base):
    """A reported wrong number. Rejecting the report deletes the row."""

    __tablename__ = "wrong_numbers"
    __table_args__ = (UniqueConstraint("campaign_id", "person_key", "phone_e164"),)

    id: Mapped[PrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey(Campaign.id, ondelete="CASCADE"))
    person_key: Mapped[str] = mapped_column(Text(collation="C"))
    phone_e164: Mapped[str]
    # Null for a confirmed report whose voided entry was deleted with its voter.
    outreach_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outreach.id", ondelete="SET NULL"), index=True
    )
    is_confirmed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class DeletedPerson(Base):
    """The identity of a deleted voter who has restrictions, by which a later import finds them."""

    __tablename__ = "deleted_persons"

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey(Campaign.id, ondelete="CASCADE"), primary_key=True
    )
    person_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    name_key: Mapped[str]
    external_id: Mapped[str | None]


def select_do_not_contact_reason(
    campaign_id: SQLColumnExpression[UUID], person_key: SQLColumnExpression[str]
) -> ColumnElement[DoNotContactReason]:
    return (
        select(DoNotContact.reason)
        .where(DoNotContact.campaign_id == campaign_id, DoNotContact.person_key == person_key)
        .correlate_except(DoNotContact)
        .scalar_subquery()
    )


def select_phone_restriction(
    campaign_id: SQLColumnExpression[UUID],
    person_key: SQLColumnExpression[str],
    phone_e164: SQLColumnExpression[str | None],
) -> ColumnElement[Any]:
    is_opted_out = exists().where(
        DoNotContact.campaign_id == campaign_id,
        DoNotContact.phone_e164 == phone_e164,
        DoNotContact.reason == DoNotContactReason.ASKED,
    )
    is_wrong_number = exists().where(
        WrongNumber.campaign_id == campaign_id,
        WrongNumber.person_key == person_key,
        WrongNumber.phone_e164 == phone_e164,
    )
    return case(
        (is_opted_out.correlate_except(DoNotContact), PhoneRestriction.OPTED_OUT.value),
        (is_wrong_number.correlate_except(WrongNumber), PhoneRestriction.WRONG_NUMBER.value),
    )
