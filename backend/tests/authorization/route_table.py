"""Every route of the API, by audience. A route has a row for each rule that applies to it."""

import json

from tests.authorization.audiences import Audience
from tests.authorization.request_template import RequestTemplate as Row
from tests.support.builders import PASSWORD

CAMPAIGN_URL = "/campaigns/$campaign_id"
IN_ELECTION = {"electionId": "$election_id"}

CAMPAIGN = {"name": "Ward 5", "regionCode": "US", "timeZone": "America/New_York"}
ELECTION = {
    "name": "Runoff",
    "electionDate": "2030-06-04",
    "status": "active",
    "sourceElectionId": "$source_election_id",
}
VOTER = {"firstName": "Walter", "lastName": "Baines"}
TASK_SELECTION = {"assigneeIds": ["$member_id"], "voterIds": ["$voter_id"]}
TASK = {"title": "Call voters", "type": "calls", **TASK_SELECTION}
OUTREACH = {
    "clientId": "entry-1",
    "voterId": "$task_voter_id",
    "taskId": "$task_id",
    "method": "call",
    "result": "reached",
}
HANDOVER = {"fromUserId": "$member_id", "toUserId": "$other_member_id"}
IMPORT_OPTIONS = {
    "delimiter": ",",
    "headerRowIndex": 0,
    "columnMapping": {"externalId": [0], "lastName": [1]},
}
IMPORT_FORM = {**IN_ELECTION, "importOptions": json.dumps(IMPORT_OPTIONS)}
CREDENTIALS = {"email": "$email", "password": PASSWORD}

ROWS_BY_AUDIENCE = {
    Audience.ANYONE: [
        Row("GET", "/health"),
        Row("POST", "/auth/signup", {**CREDENTIALS, "email": "new-$email", "displayName": "Sam"}),
        Row("POST", "/auth/login", CREDENTIALS),
        Row("POST", "/auth/reset-request", {"email": "unknown-$email"}),
        Row(
            "POST",
            "/auth/reset",
            {**CREDENTIALS, "resetCode": "ABCD2345"},
            admitted_error_code="invalid_reset_code",
        ),
    ],
    Audience.USERS: [
        Row("POST", "/auth/logout"),
        Row("GET", "/account"),
        Row("PATCH", "/account", {"displayName": "Sam"}),
        Row("DELETE", "/account"),
        Row("PUT", "/account/password", {"currentPassword": PASSWORD, "newPassword": "new secret"}),
        Row("GET", "/account/sole-manager-campaigns"),
        Row("GET", "/campaigns"),
        Row("POST", "/campaigns", CAMPAIGN),
        Row("GET", "/working-set"),
        Row("GET", "/working-set?voterId=$task_voter_id", filter_placeholder="task_voter_id"),
        Row("DELETE", "/matches"),
        Row("GET", "/notifications"),
        Row("POST", "/notifications/read"),
        Row("GET", "/notifications/settings"),
        Row("PATCH", "/notifications/settings", {"type": "task_due", "isEnabled": False}),
        Row("GET", "/notifications/reminders"),
        Row("PUT", "/notifications/push-token", {"pushToken": "device-token"}),
    ],
    Audience.INVITED_USERS: [
        Row("POST", "/campaigns/join", {"inviteCode": "$invite_code"}),
    ],
    Audience.MEMBERS: [
        Row("POST", f"{CAMPAIGN_URL}/leave"),
        Row("GET", "/dashboard?campaignId=$campaign_id"),
        Row("GET", "/elections?campaignId=$campaign_id"),
        Row("GET", "/voters?electionId=$election_id"),
        Row("GET", "/voters/precincts?electionId=$election_id"),
        Row("GET", "/voters/$voter_id"),
        Row("POST", "/voters/$voter_id/claim"),
        Row("POST", "/voters/$claimed_voter_id/release"),
        Row("PUT", "/voters/$voter_id/do-not-contact", {"reason": "asked"}),
        Row("GET", "/tasks?electionId=$election_id"),
        Row(
            "GET",
            "/tasks?electionId=$election_id&assigneeId=$member_id",
            filter_placeholder="member_id",
        ),
        Row("GET", "/tasks/mine?campaignId=$campaign_id"),
        Row("GET", "/tasks/$task_id"),
        Row("GET", "/tasks/$task_id/voters?assigneeId=$member_id", filter_placeholder="member_id"),
        Row("POST", "/tasks/$task_id/start"),
        Row("POST", "/tasks/$task_id/done"),
        Row("POST", "/outreach", OUTREACH),
        Row("GET", "/outreach?voterId=$task_voter_id"),
        Row("GET", "/outreach?campaignId=$campaign_id&voterId=$task_voter_id"),
        Row(
            "GET",
            "/outreach?campaignId=$campaign_id&userId=$member_id",
            filter_placeholder="member_id",
        ),
        Row("POST", "/outreach/$outreach_id/void"),
        Row("POST", "/matches/lookup", {**IN_ELECTION, "phoneHashes": ["0" * 64]}),
        Row("GET", "/matches?electionId=$election_id"),
        Row("GET", "/matches/summary?electionId=$election_id"),
    ],
    Audience.MANAGERS: [
        Row("PUT", CAMPAIGN_URL, CAMPAIGN),
        Row("DELETE", f"{CAMPAIGN_URL}?name=$campaign_name"),
        Row("POST", f"{CAMPAIGN_URL}/invite-code"),
        Row("PUT", f"{CAMPAIGN_URL}/joining", {"isJoiningOpen": False}),
        Row("GET", f"{CAMPAIGN_URL}/members"),
        Row("PUT", f"{CAMPAIGN_URL}/members/$member_id/role", {"role": "manager"}),
        Row("POST", f"{CAMPAIGN_URL}/members/$other_member_id/remove"),
        Row("POST", f"{CAMPAIGN_URL}/members/$removed_member_id/restore"),
        Row("POST", "/elections", {"campaignId": "$campaign_id", **ELECTION}),
        Row("PUT", "/elections/$election_id", ELECTION),
        Row("POST", "/voters/import", IMPORT_FORM, is_upload=True),
        Row("POST", "/voters/import-voted", IMPORT_FORM, is_upload=True),
        Row("GET", "/voters/export?electionId=$election_id"),
        Row("POST", "/voters", {**IN_ELECTION, **VOTER}),
        Row("GET", "/voters/bulk-preview?electionId=$election_id&action=delete"),
        Row("POST", "/voters/bulk", {**IN_ELECTION, "action": "mark_priority", "voterFilter": {}}),
        Row("PUT", "/voters/$voter_id", VOTER),
        Row("PATCH", "/voters/$voter_id", {"isPriority": True}),
        Row("PATCH", "/voters/$claimed_voter_id", {"hasVoted": True}),
        Row("DELETE", "/voters/$voter_id"),
        Row("POST", "/voters/$other_claimed_voter_id/release"),
        Row("DELETE", "/voters/$voter_id/do-not-contact"),
        Row("GET", "/wrong-numbers?electionId=$election_id"),
        Row("POST", "/wrong-numbers/$report_id/confirm"),
        Row("POST", "/wrong-numbers/$report_id/reject"),
        Row("POST", "/tasks", {**IN_ELECTION, **TASK}),
        Row(
            "POST", "/tasks/voter-preview", {**IN_ELECTION, **TASK_SELECTION, "taskId": "$task_id"}
        ),
        Row("PUT", "/tasks/$task_id", TASK),
        Row("GET", "/tasks/$task_id/voter-ids"),
        Row("POST", "/tasks/$task_id/cancel"),
        Row("POST", "/tasks/$task_id/handover", HANDOVER),
        Row("GET", "/outreach?campaignId=$campaign_id"),
        Row(
            "GET",
            "/outreach?campaignId=$campaign_id&userId=$other_member_id",
            filter_placeholder="other_member_id",
        ),
        Row("GET", "/outreach/export?electionId=$election_id"),
        Row("POST", "/outreach/$other_outreach_id/void"),
    ],
    Audience.MANAGERS_AND_OTHER_ASSIGNEES: [
        Row("GET", "/tasks/$other_task_id"),
        Row("GET", "/tasks/$other_task_id/voters"),
    ],
    Audience.OTHER_ASSIGNEES: [
        Row("POST", "/tasks/$other_task_id/start"),
        Row("POST", "/tasks/$other_task_id/done"),
    ],
    Audience.MATCH_OWNER: [
        Row("POST", "/matches/$match_id/confirm"),
        Row("POST", "/matches/$match_id/dismiss"),
        Row("POST", "/matches/$match_id/restore"),
    ],
    Audience.NOTIFICATION_OWNER: [
        Row("POST", "/notifications/$notification_id/read"),
    ],
}

ROWS = [row for rows in ROWS_BY_AUDIENCE.values() for row in rows]
