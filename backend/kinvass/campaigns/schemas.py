from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field

from kinvass.campaigns.invite_codes import parse_invite_code
from kinvass.campaigns.models import Role
from kinvass.elections.schemas import ElectionResponse
from kinvass.schema_base import ClientId, Name, RequestModel, ResponseModel

# Includes aliases such as Asia/Calcutta. Intl.DateTimeFormat rejects the first two excluded names,
# and PostgreSQL reads the others as fixed offsets without daylight saving time.
TIME_ZONES = available_timezones() - {"Factory", "localtime", "CET", "EET", "MET", "WET"}


def _validate_region_code(region_code: str) -> str:
    if region_code not in SUPPORTED_REGIONS:
        raise ValueError("Choose a country from the list.")
    return region_code


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("Choose a time zone from the list.")
    return time_zone


class CampaignRequest(RequestModel):
    name: Name
    region_code: Annotated[str, AfterValidator(_validate_region_code)]
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)]


class CampaignCreateRequest(CampaignRequest):
    client_id: ClientId | None = None


class JoinRequest(RequestModel):
    invite_code: Annotated[
        str, Field(min_length=1, max_length=20), AfterValidator(parse_invite_code)
    ]


class JoiningRequest(RequestModel):
    is_joining_open: bool


class CampaignDeletionQuery(RequestModel):
    name: Name = Field(description="The campaign's name, as a confirmation.")


class CampaignResponse(ResponseModel):
    id: UUID
    name: str
    region_code: str
    time_zone: str
    role: Role
    invite_code: str | None = Field(description="Null for volunteers.")
    is_joining_open: bool
    elections: list[ElectionResponse]


class RemovedCampaign(ResponseModel):
    id: UUID
    name: str


class CampaignListResponse(ResponseModel):
    items: list[CampaignResponse]
    removed_campaigns: list[RemovedCampaign] = Field(
        description="The campaigns from which a manager removed the caller."
    )
