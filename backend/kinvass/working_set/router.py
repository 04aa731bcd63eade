from typing import Annotated

from fastapi import APIRouter, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.working_set import service
from kinvass.working_set.schemas import WorkingSetPage, WorkingSetQuery

router = APIRouter(tags=["workingSet"])


@router.get("/working-set", response_model_exclude_none=True)
def get_working_set(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[WorkingSetQuery, Query()]
) -> WorkingSetPage:
    """List the voters that the caller's phone saves for offline use. Null fields are omitted."""
    return service.get_working_set(session, user_id=user_id, query=query)
