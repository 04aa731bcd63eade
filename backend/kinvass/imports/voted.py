"""The import of a file that lists the IDs of voters who have voted."""

from collections import defaultdict
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from kinvass.access import lock_bulk_access
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.imports.csv_table import read_table
from kinvass.imports.issues import IssueLog
from kinvass.imports.schemas import IssueReason, VotedImportOptions, VotedImportResponse
from kinvass.imports.service import get_import_access
from kinvass.imports.stored_voters import match_any_text, match_unpadded_ids
from kinvass.imports.values import read_external_ids
from kinvass.voters.models import Voter


def import_voted_file(
    session: Session,
    *,
    user_id: UUID,
    election_id: UUID,
    file: BinaryIO,
    options: VotedImportOptions,
) -> VotedImportResponse:
    get_import_access(session, user_id=user_id, election_id=election_id)
    issue_log = IssueLog()
    column_indexes = options.column_mapping.external_id
    table = read_table(file, layout=options, column_indexes=column_indexes, issue_log=issue_log)
    listed_ids = read_external_ids(table, column_indexes)
    ids_by_row_number = dict(zip(table.row_numbers, listed_ids, strict=True))

    access = lock_bulk_access(session, user_id=user_id, election_id=election_id)
    external_ids = _match_external_ids(session, election_id, ids_by_row_number, issue_log)
    is_listed = (Voter.election_id == election_id) & match_any_text(Voter.external_id, external_ids)
    listed_count, already_marked_count = session.execute(
        select(func.count(), func.count().filter(Voter.has_voted)).where(is_listed)
    ).one()
    session.connection().execute(
        update(Voter).where(is_listed, ~Voter.has_voted).values(has_voted=True)
    )
    publish_campaign_event(session, campaign_id=access.campaign.id, topic=EventTopic.IMPORTS)
    return VotedImportResponse(
        marked_count=listed_count - already_marked_count,
        already_marked_count=already_marked_count,
        skipped_count=issue_log.skipped_count,
        issues=issue_log.list_issues(),
    )


def _match_external_ids(
    session: Session, election_id: UUID, ids_by_row_number: dict[int, str], issue_log: IssueLog
) -> set[str]:
    """Return the stored IDs that the rows name, even if a spreadsheet dropped leading zeros."""
    statement = select(Voter.external_id).where(
        Voter.election_id == election_id, match_unpadded_ids(ids_by_row_number.values())
    )
    stored_ids_by_unpadded_id = defaultdict(list)
    for stored_id in filter(None, session.scalars(statement)):
        stored_ids_by_unpadded_id[stored_id.lstrip("0")].append(stored_id)

    matched_ids = set()
    for row_number, listed_id in ids_by_row_number.items():
        candidates = stored_ids_by_unpadded_id[listed_id.lstrip("0")]
        external_id = candidates[0] if len(candidates) == 1 else listed_id
        if not listed_id:
            issue_log.add_issue(IssueReason.MISSING_ID, row_number, "")
        elif external_id not in candidates:
            issue_log.add_issue(IssueReason.UNKNOWN_ID, row_number, listed_id)
        elif external_id in matched_ids:
            issue_log.add_issue(IssueReason.DUPLICATE, row_number, listed_id)
        else:
            matched_ids.add(external_id)
    return matched_ids
