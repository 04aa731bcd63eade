"""A manager's corrections to one voter."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.access import lock_bulk_access, require_manager, require_unclosed_election
from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.errors import ConflictError, InvalidInputError
from kinvass.restrictions.service import clear_wrong_number
from kinvass.restrictions.writes import backfill_restricted_phones
from kinvass.voters.access import get_voter_election_id, load_voter, lock_voter, lock_voter_access
from kinvass.voters.bulk import IS_DELETABLE
from kinvass.voters.events import publish_voter_event
from kinvass.voters.identity import build_person_key, derive_columns, normalize_text
from kinvass.voters.models import Voter
from kinvass.voters.phones import normalize_phone
from kinvass.voters.schemas import VoterCreationRequest, VoterFlagsRequest, VoterUpdateRequest

IDENTITY_COLUMN_NAMES = ("first_name", "last_name", "address_line", "phone_e164")
# Transliteration lengthens text, and a B-tree entry holds about 2,700 bytes.
MAX_SEARCH_TEXT_LENGTH = 2000
DUPLICATE_MESSAGE = "This voter is already on the list."


def create_voter(session: Session, *, user_id: UUID, body: VoterCreationRequest) -> Voter:
    access = lock_bulk_access(session, user_id=user_id, election_id=body.election_id)
    columns = _build_columns(body, access.campaign.region_code)
    _require_no_namesake_at_address(session, body=body, sort_name=columns["sort_name"])

    external_id = body.external_id or None
    identity = {name: columns[name] for name in IDENTITY_COLUMN_NAMES}
    voter_id = session.scalar(
        insert(Voter)
        .values(
            campaign_id=access.campaign.id,
            election_id=body.election_id,
            external_id=external_id,
            person_key=build_person_key(external_id=external_id, **identity),
            **columns,
        )
        .on_conflict_do_nothing()
        .returning(Voter.id)
    )
    if voter_id is None:
        field_name = "externalId" if external_id else "lastName"
        raise ConflictError(DUPLICATE_MESSAGE, error_code="duplicate_voter", field_name=field_name)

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


def _require_no_namesake_at_address(
    session: Session, *, body: VoterCreationRequest, sort_name: str
) -> None:
    """Two voters with one name and address are different people only if both have an ID."""
    if not body.address_line:
        return
    addresses = select(Voter.address_line).where(
        Voter.election_id == body.election_id, Voter.sort_name == sort_name
    )
    if body.external_id:
        addresses = addresses.where(Voter.external_id.is_(None))
    stored_addresses = {
        normalize_text(address) for address in session.scalars(addresses) if address
    }
    if normalize_text(body.address_line) in stored_addresses:
        raise ConflictError(DUPLICATE_MESSAGE, error_code="duplicate_voter", field_name="lastName")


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
