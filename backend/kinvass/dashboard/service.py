from collections.abc import Sequence

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess
from kinvass.campaigns.models import Membership
from kinvass.dashboard.activity import get_recent_activity
from kinvass.dashboard.election_counts import get_election_counts
from kinvass.dashboard.personal_counts import get_personal_counts
from kinvass.dashboard.schemas import DashboardResponse, ManagerOverview, SetupProgress
from kinvass.elections.models import Election, ElectionStatus
from kinvass.elections.service import list_elections
from kinvass.tasks.models import Task
from kinvass.voters.models import Voter


def get_dashboard(session: Session, *, access: CampaignAccess) -> DashboardResponse:
    elections = list_elections(session, access=access)
    return DashboardResponse(
        personal=get_personal_counts(session, access=access, elections=elections),
        overview=_get_manager_overview(session, access, elections) if access.is_manager else None,
    )


def _get_manager_overview(
    session: Session, access: CampaignAccess, elections: Sequence[Election]
) -> ManagerOverview:
    active = [election for election in elections if election.status == ElectionStatus.ACTIVE]
    upcoming = [election for election in elections if election.status == ElectionStatus.UPCOMING]
    return ManagerOverview(
        elections=[
            get_election_counts(session, election=election, time_zone=access.campaign.time_zone)
            for election in active or upcoming
        ],
        activity=get_recent_activity(session, campaign=access.campaign),
        setup=_get_setup_progress(session, access),
    )


def _get_setup_progress(session: Session, access: CampaignAccess) -> SetupProgress:
    campaign_id = access.campaign.id
    has_voters, has_other_members, has_tasks = session.execute(
        select(
            exists().where(Election.campaign_id == campaign_id, Voter.election_id == Election.id),
            exists().where(
                Membership.campaign_id == campaign_id, Membership.user_id != access.user_id
            ),
            exists().where(Task.campaign_id == campaign_id),
        )
    ).one()
    return SetupProgress(
        has_voters=has_voters, has_other_members=has_other_members, has_tasks=has_tasks
    )
