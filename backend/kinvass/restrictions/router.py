from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.restrictions import review, service
from kinvass.restrictions.schemas import DoNotContactRequest, WrongNumberListQuery, WrongNumberPage

router = APIRouter(tags=["voters"])


@router.put("/voters/{voter_id}/do-not-contact", status_code=HTTPStatus.NO_CONTENT)
def mark_do_not_contact(
    session: SessionDependency, user_id: CurrentUserId, voter_id: UUID, body: DoNotContactRequest
) -> None:
    service.mark_do_not_contact(session, user_id=user_id, voter_id=voter_id, reason=body.reason)


@router.delete("/voters/{voter_id}/do-not-contact", status_code=HTTPStatus.NO_CONTENT)
def remove_do_not_contact(
    session: SessionDependency, user_id: CurrentUserId, voter_id: UUID
) -> None:
    service.remove_do_not_contact(session, user_id=user_id, voter_id=voter_id)


@router.get("/wrong-numbers")
def list_wrong_numbers(
    session: SessionDependency,
    user_id: CurrentUserId,
    query: Annotated[WrongNumberListQuery, Query()],
) -> WrongNumberPage:
    return review.list_wrong_numbers(session, user_id=user_id, query=query)


@router.post("/wrong-numbers/{report_id}/confirm", status_code=HTTPStatus.NO_CONTENT)
def confirm_wrong_number(
    session: SessionDependency, user_id: CurrentUserId, report_id: UUID
) -> None:
    review.confirm_wrong_number(session, user_id=user_id, report_id=report_id)


@router.post("/wrong-numbers/{report_id}/reject", status_code=HTTPStatus.NO_CONTENT)
def reject_wrong_number(
    session: SessionDependency, user_id: CurrentUserId, report_id: UUID
) -> None:
    review.reject_wrong_number(session, user_id=user_id, report_id=report_id)
