"""Reading entries: a voter's history, and the activity of a member or a campaign."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, selectinload

from kinvass.access import CampaignAccess, get_campaign_access, require_manager
from kinvass.clock import get_day_start
from kinvass.errors import InvalidInputError, NotFoundError
from kinvass.outreach.models import Outreach
from kinvass.outreach.schemas import OutreachQuery
from kinvass.pagination import RowPage, fetch_page
from kinvass.restrictions.queries import build_person_condition
from kinvass.voters.access import load_voter
from kinvass.voters.models import Voter


def list_outreach(session: Session, *, user_id: UUID, query: OutreachQuery) -> RowPage[Outreach]:
    access, scope_condition = _authorize_scope(session, user_id=user_id, query=query)
    statement = (
        select(Outreach)
        .where(scope_condition, Outreach.voided_at.is_(None))
        .options(selectinload(Outreach.voter).load_only(Voter.first_name, Voter.last_name))
    )
    if query.user_id:
        statement = statement.where(Outreach.user_id == query.user_id)
    if query.since:
        day_start = get_day_start(query.since, access.campaign.time_zone)
        statement = statement.where(Outreach.occurred_at >= day_start)
    return fetch_page(
        session,
        statement,
        sort_columns=[Outreach.occurred_at, Outreach.id],
        query=query,
        is_descending=True,
    )


def _authorize_scope(
    session: Session, *, user_id: UUID, query: OutreachQuery
) -> tuple[CampaignAccess, ColumnElement[bool]]:
    """Return the caller's access, and the condition for the voter or campaign of `query`."""
    if query.voter_id:
        voter = load_voter(session, voter_id=query.voter_id)
        if query.campaign_id not in (None, voter.campaign_id):
            raise NotFoundError
        access = get_campaign_access(session, user_id=user_id, campaign_id=voter.campaign_id)
        # History follows the person across the campaign's elections.
        is_same_person = build_person_condition(voter.campaign_id, voter.person_key)
        return access, Outreach.voter_id.in_(select(Voter.id).where(is_same_person))

    if query.campaign_id is None:
        raise InvalidInputError("Choose a voter or a campaign.", field_name="campaignId")
    access = get_campaign_access(session, user_id=user_id, campaign_id=query.campaign_id)
    if query.user_id != user_id:
        require_manager(access)
    return access, Outreach.campaign_id == query.campaign_id
