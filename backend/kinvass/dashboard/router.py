from typing import Annotated

from fastapi import APIRouter, Query

from kinvass.access import get_campaign_access
from kinvass.accounts.dependencies import CurrentUserId
from kinvass.dashboard import service
from kinvass.dashboard.schemas import DashboardQuery, DashboardResponse
from kinvass.database import SessionDependency

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[DashboardQuery, Query()]
) -> DashboardResponse:
    access = get_campaign_access(session, user_id=user_id, campaign_id=query.campaign_id)
    return service.get_dashboard(session, access=access)
