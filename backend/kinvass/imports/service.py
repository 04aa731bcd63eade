"""The voter import."""

from typing import Any, BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import (
    ElectionAccess,
    get_election_access,
    lock_bulk_access,
    require_manager,
    require_unclosed_election,
)
from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.imports.bulk_writes import insert_voters, update_voters
from kinvass.imports.csv_table import read_table
from kinvass.imports.deleted_persons import restore_person_keys
from kinvass.imports.issues import IssueLog
from kinvass.imports.matching import RowMatch, match_rows
from kinvass.imports.schemas import ImportOptions, ImportResponse
from kinvass.imports.statistics import LARGE_IMPORT_ROW_COUNT, analyze_election_sizes
from kinvass.imports.stored_voters import StoredVoter, load_stored_voters
from kinvass.imports.voter_rows import VoterFields, parse_voter_rows
from kinvass.restrictions.models import WrongNumber
from kinvass.restrictions.writes import backfill_restricted_phones, upsert_do_not_contact


def get_import_access(session: Session, *, user_id: UUID, election_id: UUID) -> ElectionAccess:
    """Refuse a caller before their file is parsed. Parsing does not hold the campaign's lock."""
    access = get_election_access(session, user_id=user_id, election_id=election_id)
    require_manager(access)
    require_unclosed_election(access.election)
    return access


def import_voters(
    session: Session, *, user_id: UUID, election_id: UUID, file: BinaryIO, options: ImportOptions
) -> ImportResponse:
    campaign = get_import_access(session, user_id=user_id, election_id=election_id).campaign
    issue_log = IssueLog()
    column_indexes = options.column_mapping.list_column_indexes()
    table = read_table(file, layout=options, column_indexes=column_indexes, issue_log=issue_log)
    rows = parse_voter_rows(
        table, options=options, region_code=campaign.region_code, issue_log=issue_log
    )

    election = lock_bulk_access(session, user_id=user_id, election_id=election_id).election
    matches = match_rows(rows, load_stored_voters(session, election=election, rows=rows), issue_log)
    restore_person_keys(session, election, matches)
    _discard_confirmed_wrong_numbers(session, campaign.id, matches)
    created_count = _write_voters(session, election, matches)
    _write_do_not_contact(session, campaign.id, matches)
    publish_campaign_event(session, campaign_id=campaign.id, topic=EventTopic.IMPORTS)
    return ImportResponse(
        imported_count=len(matches),
        created_count=created_count,
        updated_count=len(matches) - created_count,
        skipped_count=issue_log.skipped_count,
        issues=issue_log.list_issues(),
    )


def _discard_confirmed_wrong_numbers(
    session: Session, campaign_id: UUID, matches: dict[str, RowMatch]
) -> None:
    wrong_numbers = session.execute(
        select(WrongNumber.person_key, WrongNumber.phone_e164).where(
            WrongNumber.campaign_id == campaign_id, WrongNumber.is_confirmed
        )
    )
    for person_key, phone_e164 in wrong_numbers:
        if person_key in matches:
            row, _ = matches[person_key]
            if row.fields.phone_e164 == phone_e164:
                row.fields = row.fields._replace(phone_e164=None)


def _write_voters(session: Session, election: Election, matches: dict[str, RowMatch]) -> int:
    """Return the number of created voters. Unchanged voters are neither written nor locked."""
    new_fields_by_key = {}
    changes_by_key = {}
    for person_key, (row, voter) in matches.items():
        if voter is None or not voter.is_in_election:
            new_fields_by_key[person_key] = row.fields
        elif changes := _find_changes(row.fields, voter):
            changes_by_key[person_key] = changes

    insert_voters(session, election=election, fields_by_key=new_fields_by_key)
    if len(new_fields_by_key) >= LARGE_IMPORT_ROW_COUNT:
        analyze_election_sizes(session)
    # This locks the election, which blocks claims and outreach. It therefore follows the slow
    # insert, but precedes the locks on stored voters, as the lock order requires.
    if new_fields_by_key or any("phone_e164" in changes for changes in changes_by_key.values()):
        election.voters_added_at = get_now()
        session.flush()
    if changes_by_key:
        update_voters(session, election=election, changes_by_key=changes_by_key)
    return len(new_fields_by_key)


def _find_changes(fields: VoterFields, voter: StoredVoter) -> dict[str, Any]:
    """Return the non-empty values of `fields` that differ from those of `voter`."""
    if fields == voter.fields:
        return {}
    changes = {
        name: value
        for name, value, stored_value in zip(VoterFields._fields, fields, voter.fields, strict=True)
        if value and value != stored_value
    }
    if voter.fields.external_id:
        changes.pop("external_id", None)
    # An export carries the level that outreach recorded, which must not become an imported level.
    if fields.imported_support_level == voter.support_level:
        changes.pop("imported_support_level", None)
    return changes


def _write_do_not_contact(
    session: Session, campaign_id: UUID, matches: dict[str, RowMatch]
) -> None:
    restrictions = [
        {
            "campaign_id": campaign_id,
            "person_key": person_key,
            "reason": row.do_not_contact_reason,
            "phone_e164": row.fields.phone_e164 or (voter.fields.phone_e164 if voter else None),
        }
        for person_key, (row, voter) in matches.items()
        if row.do_not_contact_reason
    ]
    if restrictions:
        upsert_do_not_contact(session, restrictions)

    phones_by_key = {person_key: row.fields.phone_e164 for person_key, (row, _) in matches.items()}
    backfill_restricted_phones(session, campaign_id=campaign_id, phones_by_key=phones_by_key)
