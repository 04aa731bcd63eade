"""The callers of the authorization tests, and how each audience refuses them."""

from enum import Enum, StrEnum, auto


class Caller(StrEnum):
    ANONYMOUS = auto()
    NON_MEMBER = auto()
    OTHER_CAMPAIGN_MANAGER = auto()
    REMOVED_MEMBER = auto()
    VOLUNTEER = auto()
    MANAGER = auto()


# A refusal is a status code and an errorCode.
INVALID_SESSION = (401, "invalid_session")
MEMBER_REMOVED = (403, "member_removed")
MANAGER_REQUIRED = (403, "manager_required")
NOT_ASSIGNED = (403, "not_assigned")
NOT_FOUND = (404, "not_found")

ANONYMOUS_REFUSALS = {Caller.ANONYMOUS: INVALID_SESSION}
OUTSIDER_REFUSALS = ANONYMOUS_REFUSALS | {
    Caller.NON_MEMBER: NOT_FOUND,
    Caller.OTHER_CAMPAIGN_MANAGER: NOT_FOUND,
    Caller.REMOVED_MEMBER: MEMBER_REMOVED,
}


class Audience(Enum):
    """The users who may send a request."""

    ANYONE = auto()
    USERS = auto()
    INVITED_USERS = auto()
    MEMBERS = auto()
    MANAGERS = auto()
    MANAGERS_AND_OTHER_ASSIGNEES = auto()
    OTHER_ASSIGNEES = auto()
    MATCH_OWNER = auto()
    NOTIFICATION_OWNER = auto()


# Callers that are absent from an audience's refusals are admitted.
REFUSALS_BY_AUDIENCE = {
    Audience.ANYONE: {},
    Audience.USERS: ANONYMOUS_REFUSALS,
    Audience.INVITED_USERS: ANONYMOUS_REFUSALS | {Caller.REMOVED_MEMBER: MEMBER_REMOVED},
    Audience.MEMBERS: OUTSIDER_REFUSALS,
    Audience.MANAGERS: OUTSIDER_REFUSALS | {Caller.VOLUNTEER: MANAGER_REQUIRED},
    Audience.MANAGERS_AND_OTHER_ASSIGNEES: OUTSIDER_REFUSALS | {Caller.VOLUNTEER: NOT_FOUND},
    Audience.OTHER_ASSIGNEES: {
        **OUTSIDER_REFUSALS,
        Caller.VOLUNTEER: NOT_FOUND,
        Caller.MANAGER: NOT_ASSIGNED,
    },
    Audience.MATCH_OWNER: OUTSIDER_REFUSALS | {Caller.MANAGER: NOT_FOUND},
    Audience.NOTIFICATION_OWNER: {
        **OUTSIDER_REFUSALS,
        Caller.REMOVED_MEMBER: NOT_FOUND,
        Caller.MANAGER: NOT_FOUND,
    },
}
