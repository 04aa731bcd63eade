from datetime import timedelta

import pytest

from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.notifications.models import Notification
from kinvass.tasks.models import TaskStatus
from kinvass.voters.models import Voter
from kinvass.voters.schemas import BulkAction


def run_action(team, action, voter_filter=None, *, actor=None, **fields):
    body = {"electionId": team.election.id, "action": action, "voterFilter": voter_filter or {}}
    return (actor or team.manager).post("/voters/bulk", json=body | fields)


def preview_action(team, action, *, actor=None):
    params = {"electionId": team.election.id, "action": action}
    return (actor or team.manager).get("/voters/bulk-preview", params=params)


def find_last_names(team, **values):
    voters = team.builder.find_rows(Voter, campaign_id=team.campaign.id, **values)
    return sorted(voter.last_name for voter in voters)


@pytest.mark.parametrize(
    ("action", "column_name", "new_value"),
    [
        ("mark_priority", "is_priority", True),
        ("clear_priority", "is_priority", False),
        ("mark_voted", "has_voted", True),
        ("clear_voted", "has_voted", False),
    ],
)
def test_action_changes_only_matching_voters(team, action, column_name, new_value):
    old_values = {column_name: not new_value}
    team.add_voter(last_name="Matching", precinct="4-A", **old_values)
    team.add_voter(precinct="4-B", **old_values)
    team.add_voter(precinct="4-A", election_id=team.add_election().id, **old_values)

    run_action(team, action, {"precinct": ["4-A"]})

    assert find_last_names(team, **{column_name: new_value}) == ["Matching"]


@pytest.mark.parametrize("action", list(BulkAction))
def test_preview_count_equals_changed_count(team, action):
    team.add_voters(2)
    team.add_voters(2, is_priority=True, has_voted=True, claimed_by=team.volunteer.id)

    assert preview_action(team, action).json() == {"matchedCount": 4, "affectedCount": 2}
    assert run_action(team, action, confirmedCount=2).json() == {"affectedCount": 2}


def test_action_above_confirmed_count_changes_nothing(team):
    team.add_voters(3)

    response = run_action(team, "delete", confirmedCount=2)

    assert response.json()["errorCode"] == "count_changed"
    assert len(find_last_names(team)) == 3


def test_delete_keeps_claimed_assigned_and_contacted_voters(team):
    team.add_voter(last_name="Unused")
    team.add_voter(last_name="Claimed", claimed_by=team.volunteer.id)
    team.add_task(assignees=[team.volunteer], voters=[team.add_voter(last_name="Assigned")])
    team.add_outreach(team.add_voter(last_name="Contacted"))

    run_action(team, "delete")

    assert find_last_names(team) == ["Assigned", "Claimed", "Contacted"]


def test_delete_includes_voters_of_cancelled_tasks(team):
    team.add_task(
        assignees=[team.volunteer], voters=[team.add_voter()], status=TaskStatus.CANCELLED
    )

    assert run_action(team, "delete").json() == {"affectedCount": 1}


def test_stale_release_keeps_recent_claims(team):
    team.add_voter(claimed_by=team.volunteer.id, claimed_at=get_now() - timedelta(days=15))
    team.add_voter(last_name="Recent", claimed_by=team.volunteer.id)

    run_action(team, "release_claims", {"claimStatus": "stale"})

    assert find_last_names(team, claimed_by=team.volunteer.id) == ["Recent"]


def test_release_sends_one_notification_per_holder(builder, team):
    holders = [team.volunteer, team.add_member()]
    for holder in holders:
        team.add_voters(3, claimed_by=holder.id)

    run_action(team, "release_claims")

    notifications = builder.find_rows(Notification, campaign_id=team.campaign.id)
    assert sorted(row.user_id for row in notifications) == sorted(holder.id for holder in holders)


def test_release_without_claims_changes_nothing(team):
    assert run_action(team, "release_claims").json() == {"affectedCount": 0}


@pytest.mark.parametrize("send_request", [run_action, preview_action])
def test_volunteer_gets_403(team, send_request):
    assert send_request(team, "delete", actor=team.volunteer).status_code == 403


@pytest.mark.parametrize("send_request", [run_action, preview_action])
def test_closed_election_is_refused(builder, team, send_request):
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert send_request(team, "release_claims").json()["errorCode"] == "election_closed"
