"""Actions on every voter that matches a filter."""

from uuid import UUID

from sqlalchemy import ColumnElement, Delete, Update, and_, delete, exists, select, update
from sqlalchemy.orm import Session

from kinvass.access import (
    ElectionAccess,
    get_election_access,
    lock_bulk_access,
    require_manager,
    require_unclosed_election,
)
from kinvass.errors import ConflictError
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.imports.deleted_persons import record_deleted_persons
from kinvass.outreach.models import Outreach
from kinvass.pagination import count_rows
from kinvass.tasks.models import Task, TaskStatus, TaskVoter
from kinvass.voters.claims import release_claims
from kinvass.voters.filters import IS_CLAIMED, IS_CONTACTED, build_voter_condition
from kinvass.voters.models import Voter
from kinvass.voters.schemas import (
    BulkAction,
    BulkActionRequest,
    BulkActionResponse,
    BulkPreviewQuery,
    BulkPreviewResponse,
)

IS_ASSIGNED = exists().where(
    TaskVoter.voter_id == Voter.id,
    TaskVoter.task_id == Task.id,
    Task.status != TaskStatus.CANCELLED,
)
HAS_OUTREACH = exists().where(Outreach.voter_id == Voter.id, Outreach.voided_at.is_(None))
# After a lock wait, PostgreSQL rechecks the voter's own columns but not the subqueries' rows, so
# IS_CONTACTED is what protects an entry that commits during the deletion.
IS_DELETABLE = and_(~IS_CLAIMED, ~IS_CONTACTED, ~IS_ASSIGNED, ~HAS_OUTREACH)

AFFECTED_CONDITIONS: dict[BulkAction, ColumnElement[bool]] = {
    BulkAction.MARK_PRIORITY: ~Voter.is_priority,
    BulkAction.CLEAR_PRIORITY: Voter.is_priority.expression,
    BulkAction.MARK_VOTED: ~Voter.has_voted,
    BulkAction.CLEAR_VOTED: Voter.has_voted.expression,
    BulkAction.RELEASE_CLAIMS: IS_CLAIMED,
    BulkAction.DELETE: IS_DELETABLE,
}
STATEMENTS: dict[BulkAction, Update | Delete] = {
    BulkAction.MARK_PRIORITY: update(Voter).values(is_priority=True),
    BulkAction.CLEAR_PRIORITY: update(Voter).values(is_priority=False),
    BulkAction.MARK_VOTED: update(Voter).values(has_voted=True),
    BulkAction.CLEAR_VOTED: update(Voter).values(has_voted=False),
    BulkAction.DELETE: delete(Voter),
}


def preview_bulk_action(
    session: Session, *, user_id: UUID, query: BulkPreviewQuery
) -> BulkPreviewResponse:
    access = get_election_access(session, user_id=user_id, election_id=query.election_id)
    require_manager(access)
    require_unclosed_election(access.election)
    matches = select(Voter.id).where(build_voter_condition(access, query))
    return BulkPreviewResponse(
        matched_count=count_rows(session, matches),
        affected_count=count_rows(session, matches.where(AFFECTED_CONDITIONS[query.action])),
    )


def run_bulk_action(
    session: Session, *, user_id: UUID, body: BulkActionRequest
) -> BulkActionResponse:
    access = lock_bulk_access(session, user_id=user_id, election_id=body.election_id)
    condition = and_(
        build_voter_condition(access, body.voter_filter), AFFECTED_CONDITIONS[body.action]
    )
    affected_count = _apply_action(session, access=access, action=body.action, condition=condition)
    # Only the write gives the exact count. The exception rolls it back.
    if body.confirmed_count is not None and affected_count > body.confirmed_count:
        raise ConflictError(
            "More voters match now than you confirmed, so nothing was changed.",
            error_code="count_changed",
        )
    if affected_count:
        publish_campaign_event(session, campaign_id=access.campaign.id, topic=EventTopic.VOTERS)
    return BulkActionResponse(affected_count=affected_count)


def _apply_action(
    session: Session, *, access: ElectionAccess, action: BulkAction, condition: ColumnElement[bool]
) -> int:
    if action == BulkAction.RELEASE_CLAIMS:
        return release_claims(session, access=access, condition=condition)
    if action == BulkAction.DELETE:
        record_deleted_persons(session, condition)
    return session.connection().execute(STATEMENTS[action].where(condition)).rowcount
