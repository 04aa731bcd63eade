"""The do-not-contact writes that members' actions and the import share."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.restrictions.models import DoNotContact, DoNotContactReason


def upsert_do_not_contact(session: Session, rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` of DoNotContact columns. An existing restriction is never weakened."""
    statement = insert(DoNotContact)
    new_row = statement.excluded
    is_stronger = and_(
        new_row.reason == DoNotContactReason.ASKED, DoNotContact.reason != DoNotContactReason.ASKED
    )
    statement = statement.on_conflict_do_update(
        index_elements=[DoNotContact.campaign_id, DoNotContact.person_key],
        set_={
            "reason": case((is_stronger, new_row.reason), else_=DoNotContact.reason),
            "phone_e164": func.coalesce(
                case((is_stronger, new_row.phone_e164)), DoNotContact.phone_e164, new_row.phone_e164
            ),
            # Once it is also set without an entry, voiding its entry must not remove it.
            "outreach_id": case((new_row.outreach_id.is_not(None), DoNotContact.outreach_id)),
        },
    )
    session.connection().execute(statement, rows)


def backfill_restricted_phones(
    session: Session, *, campaign_id: UUID, phones_by_key: Mapping[str, str | None]
) -> None:
    """Record the number of each person who was restricted while they had none."""
    person_keys = session.scalars(
        select(DoNotContact.person_key).filter_by(campaign_id=campaign_id, phone_e164=None)
    )
    parameters = [
        {"key": person_key, "phone_e164": phones_by_key[person_key]}
        for person_key in person_keys
        if phones_by_key.get(person_key)
    ]
    if parameters:
        session.connection().execute(
            update(DoNotContact).filter_by(campaign_id=campaign_id, person_key=bindparam("key")),
            parameters,
        )
