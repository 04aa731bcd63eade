from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.members import service
from kinvass.members.schemas import MemberListResponse, MemberRoleRequest

router = APIRouter(prefix="/campaigns/{campaign_id}/members", tags=["members"])


@router.get("")
def list_members(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID
) -> MemberListResponse:
    return service.list_members(session, user_id=user_id, campaign_id=campaign_id)


@router.put("/{member_id}/role", status_code=HTTPStatus.NO_CONTENT)
def set_member_role(
    session: SessionDependency,
    user_id: CurrentUserId,
    campaign_id: UUID,
    member_id: UUID,
    body: MemberRoleRequest,
) -> None:
    service.set_member_role(
        session, user_id=user_id, campaign_id=campaign_id, member_id=member_id, role=body.role
    )


@router.post("/{member_id}/remove", status_code=HTTPStatus.NO_CONTENT)
def remove_member(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID, member_id: UUID
) -> None:
    """Remove the member, and regenerate the campaign's invite code."""
    service.remove_member(session, user_id=user_id, campaign_id=campaign_id, member_id=member_id)


@router.post("/{member_id}/restore", status_code=HTTPStatus.NO_CONTENT)
def restore_member(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID, member_id: UUID
) -> None:
    """Readmit a removed member as a volunteer."""
    service.restore_member(session, user_id=user_id, campaign_id=campaign_id, member_id=member_id)
