"""A manager's corrections to one voter."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from kinvass.access import lock_bulk_access, require_manager, require_unclosed_election
from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.errors import ConflictError, InvalidInputError
from kinvass.imports.deleted_persons import record_deleted_persons, restore_person_keys
from kinvass.imports.issues import IssueLog
from kinvass.imports.matching import match_rows
from kinvass.imports.stored_voters import load_stored_voters
from kinvass.imports.voter_rows import VoterFields, VoterRow
from kinvass.restrictions.service import clear_wrong_number
from kinvass.restrictions.writes import backfill_restricted_phones
from kinvass.voters.access import get_voter_election_id, load_voter, lock_voter, lock_voter_access
from kinvass.voters.bulk import IS_DELETABLE
from kinvass.voters.events import publish_voter_event
from kinvass.voters.identity import derive_columns
from kinvass.voters.models import Voter
from kinvass.voters.phones import normalize_phone
from kinvass.voters.schemas import VoterCreationRequest, VoterFlagsRequest, VoterUpdateRequest

# Transliteration lengthens text, and a B-tree entry holds about 2,700 bytes.
MAX_SEARCH_TEXT_LENGTH = 2000


def create_voter(session: Session, *, user_id: UUID, body: VoterCreationRequest) -> Voter:
    access = lock_bulk_access(session, user_id=user_id, election_id=body.election_id)
    columns = _build_columns(body, access.campaign.region_code)
    columns["external_id"] = " ".join(body.external_id.split()) or None
    voter_id = session.scalars(
        insert(Voter)
        .values(
            campaign_id=access.campaign.id,
            election_id=body.election_id,
            person_key=_resolve_person_key(session, access.election, columns),
            **columns,
        )
        .returning(Voter.id)
    ).one()

    voter = load_voter(session, voter_id=voter_id)
    if voter.phone_e164:
        _register_new_phone(session, access.election, voter=voter, phone_e164=voter.phone_e164)
    publish_voter_event(session, voter=voter)
    return load_voter(session, voter_id=voter_id)


def update_voter(
    session: Session, *, user_id: UUID, voter_id: UUID, body: VoterUpdateRequest
) -> Voter:
    election_id = get_voter_election_id(session, voter_id=voter_id)
    access = lock_bulk_access(session, user_id=user_id, election_id=election_id)
    columns = _build_columns(body, access.campaign.region_code)

    voter = load_voter(session, voter_id=voter_id)
    if columns["phone_e164"] not in (None, voter.phone_e164):
        _register_new_phone(session, access.election, voter=voter, phone_e164=columns["phone_e164"])
    session.execute(update(Voter).where(Voter.id == voter_id).values(**columns))
    publish_voter_event(session, voter=voter)
    return load_voter(session, voter_id=voter_id)


def update_voter_flags(
    session: Session, *, user_id: UUID, voter_id: UUID, body: VoterFlagsRequest
) -> Voter:
    access, voter = lock_voter_access(session, user_id=user_id, voter_id=voter_id)
    require_manager(access)
    require_unclosed_election(access.election)

    if body.is_priority is not None:
        voter.is_priority = body.is_priority
    if body.has_voted is not None:
        voter.has_voted = body.has_voted
    publish_voter_event(session, voter=voter)
    return load_voter(session, voter_id=voter_id)


def delete_voter(session: Session, *, user_id: UUID, voter_id: UUID) -> None:
    election_id = get_voter_election_id(session, voter_id=voter_id)
    lock_bulk_access(session, user_id=user_id, election_id=election_id)
    voter = lock_voter(session, voter_id=voter_id)
    if not session.scalar(select(IS_DELETABLE).where(Voter.id == voter_id)):
        raise ConflictError(
            "A voter who is claimed, is in a task or has outreach can't be deleted.",
            error_code="voter_in_use",
        )
    publish_voter_event(session, voter=voter)
    record_deleted_persons(session, Voter.id == voter_id)
    session.execute(delete(Voter).where(Voter.id == voter_id))


def _build_columns(body: VoterUpdateRequest, region_code: str) -> dict[str, Any]:
    phone_e164 = normalize_phone(body.phone, region_code)
    if body.phone and phone_e164 is None:
        raise InvalidInputError(
            "Enter a full phone number, with its area code.", field_name="phone"
        )
    identity: dict[str, Any] = {
        "first_name": body.first_name,
        "last_name": body.last_name,
        "address_line": body.address_line or None,
        "phone_e164": phone_e164,
    }
    derived_columns = derive_columns(**identity)
    if len(derived_columns["search_text"]) > MAX_SEARCH_TEXT_LENGTH:
        raise InvalidInputError("This name and address are too long.", field_name="lastName")
    return {
        **identity,
        **derived_columns,
        "city": body.city or None,
        "postal_code": body.postal_code or None,
        "precinct": body.precinct or None,
    }


def _resolve_person_key(session: Session, election: Election, columns: dict[str, Any]) -> str:
    """Identify the person as an import does. Raise ConflictError if `election` has them."""
    fields = VoterFields._make(columns.get(name) for name in VoterFields._fields)
    person_key = fields.build_key(external_id=fields.external_id)
    rows = [VoterRow(number=1, person_key=person_key, fields=fields, do_not_contact_reason=None)]
    stored_voters = load_stored_voters(session, election=election, rows=rows)
    matches = match_rows(rows, stored_voters, IssueLog())
    restore_person_keys(session, election, matches)
    for matched_key, (_, voter) in matches.items():
        if voter is None or not voter.is_in_election:
            return matched_key

    is_id_conflict = fields.external_id and not matches
    raise ConflictError(
        "Another voter has this ID." if is_id_conflict else "This voter is already on the list.",
        error_code="duplicate_voter",
        field_name="externalId" if fields.external_id else "lastName",
    )


def _register_new_phone(
    session: Session, election: Election, *, voter: Voter, phone_e164: str
) -> None:
    """Make opted-in phones sync their contacts again, and update the person's restrictions."""
    election.voters_added_at = get_now()
    # The lock order requires the election row before the voter row.
    session.flush()
    clear_wrong_number(session, voter=voter, phone_e164=phone_e164)
    backfill_restricted_phones(
        session, campaign_id=voter.campaign_id, phones_by_key={voter.person_key: phone_e164}
    )
