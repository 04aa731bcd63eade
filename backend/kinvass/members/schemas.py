from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinvass.campaigns.models import MembershipStatus, Role
from kinvass.schema_base import RequestModel, ResponseModel


class MemberRoleRequest(RequestModel):
    role: Role


class MemberResponse(ResponseModel):
    user_id: UUID
    display_name: str
    role: Role
    status: MembershipStatus
    joined_at: datetime
    claim_count: int = Field(description="Claims in unclosed elections.")
    outreach_count: int = Field(description="Unvoided entries in all elections.")
    open_task_count: int = Field(description="Unfinished assignments in unclosed elections.")


class MemberListResponse(ResponseModel):
    items: list[MemberResponse] = Field(
        description="Managers, then volunteers, then removed members, each by name."
    )
