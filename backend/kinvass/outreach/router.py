from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.outreach import history, service
from kinvass.outreach.schemas import OutreachPage, OutreachQuery, OutreachRequest, OutreachResponse

router = APIRouter(tags=["outreach"])


@router.post("/outreach", status_code=HTTPStatus.CREATED)
def create_outreach(
    session: SessionDependency, user_id: CurrentUserId, body: OutreachRequest
) -> OutreachResponse:
    """Log an entry. A replayed `clientId` returns the stored entry and changes nothing."""
    entry = service.create_outreach(session, user_id=user_id, body=body)
    return OutreachResponse.model_validate(entry)


@router.get("/outreach")
def list_outreach(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[OutreachQuery, Query()]
) -> OutreachPage:
    """List unvoided entries, newest first. Other members' activity is for managers only."""
    return OutreachPage.model_validate(history.list_outreach(session, user_id=user_id, query=query))


@router.post("/outreach/{outreach_id}/void")
def void_outreach(
    session: SessionDependency, user_id: CurrentUserId, outreach_id: UUID
) -> OutreachResponse:
    """Withdraw a mistaken entry, as its author or a manager."""
    entry = service.void_outreach(session, user_id=user_id, outreach_id=outreach_id)
    return OutreachResponse.model_validate(entry)
