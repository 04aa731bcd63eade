from datetime import timedelta

import pytest
import time_machine

from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.clock import get_now
from kinvass.tasks.models import TaskVoter
from tests.support.builders import Team
from tests.support.outreach import post_outreach


def release_claim(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    team.manager.post(f"/voters/{voter.id}/release").raise_for_status()
    return voter


def cancel_task(team):
    voter = team.add_voter()
    task = team.add_task(assignees=[team.volunteer], voters=[voter])
    team.manager.post(f"/tasks/{task.id}/cancel").raise_for_status()
    return voter


def finish_assignment(team):
    voter = team.add_voter()
    task = team.add_task(assignees=[team.volunteer, team.manager], voters=[voter])
    team.volunteer.post(f"/tasks/{task.id}/done").raise_for_status()
    return voter


def close_election(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    body = {"name": "General", "electionDate": team.election.election_date, "status": "closed"}
    team.manager.put(f"/elections/{team.election.id}", json=body).raise_for_status()
    return voter


# Each function permits the volunteer to contact a new voter, ends that, and returns the voter.
parametrize_permission_ends = pytest.mark.parametrize(
    "end_permission", [release_claim, cancel_task, finish_assignment, close_election]
)


def set_membership_status(team, status):
    [membership] = team.builder.find_rows(Membership, user_id=team.volunteer.id)
    team.builder.update_row(membership, status=status)


def test_entry_without_claim_or_task_is_refused(team):
    response = post_outreach(team.volunteer, team.add_voter())

    assert (response.status_code, response.json()["errorCode"]) == (403, "claim_required")


def test_manager_entry_for_another_members_claim_is_refused(team, voter):
    assert post_outreach(team.manager, voter).status_code == 403


def test_entry_for_task_voter_is_accepted_without_claim(team):
    voter = team.add_voter()
    team.add_task(assignees=[team.volunteer], voters=[voter])

    assert post_outreach(team.volunteer, voter).status_code == 201


def test_entry_for_another_assignees_part_of_split_task_is_refused(builder, team):
    voter = team.add_voter()
    task = team.add_task(assignees=[team.volunteer, team.manager], is_split=True)
    slot = {"assignee_id": team.manager.id, "sort_index": 0, "door_index": 0}
    builder.insert_row(TaskVoter(task_id=task.id, voter_id=voter.id, **slot))

    assert post_outreach(team.volunteer, voter, taskId=task.id).status_code == 403


def test_entry_for_another_campaigns_voter_returns_404(builder, voter):
    assert post_outreach(Team(builder).manager, voter).status_code == 404


def test_entry_with_another_campaigns_task_returns_404(builder, team, voter):
    other_task = Team(builder).add_task(assignees=[])

    assert post_outreach(team.volunteer, voter, taskId=other_task.id).status_code == 404


@parametrize_permission_ends
def test_entry_made_before_permission_ended_is_accepted_for_14_days(builder, team, end_permission):
    occurred_at = get_now()
    voter = end_permission(team)

    with time_machine.travel(occurred_at + timedelta(days=14, minutes=-1)):
        response = post_outreach(team.volunteer, voter, occurredAt=occurred_at)

    assert response.status_code == 201
    assert builder.reload_row(voter).contact_count == 1


@parametrize_permission_ends
def test_entry_is_refused_after_grace_period(builder, team, end_permission):
    occurred_at = get_now()
    voter = end_permission(team)

    with time_machine.travel(get_now() + timedelta(days=14, minutes=1)):
        response = post_outreach(team.volunteer, voter, occurredAt=occurred_at)

    assert response.json()["errorCode"] in ("grace_period_expired", "election_closed")
    assert builder.reload_row(voter).contact_count == 0


@parametrize_permission_ends
def test_entry_made_after_permission_ended_is_refused(team, end_permission):
    voter = end_permission(team)

    response = post_outreach(team.volunteer, voter, occurredAt=get_now())

    assert response.json()["errorCode"] in ("claim_required", "election_closed")


def test_late_entry_does_not_start_task_of_closed_election(builder, team, voter):
    task = team.add_task(assignees=[team.volunteer], voters=[voter])
    occurred_at = get_now()
    close_election(team)

    post_outreach(team.volunteer, voter, taskId=task.id, occurredAt=occurred_at).raise_for_status()

    assert builder.reload_row(task).status == "open"


def test_replay_is_checked_before_claim_rule(team, voter):
    post_outreach(team.volunteer, voter, clientId="client-1")
    team.manager.post(f"/voters/{voter.id}/release").raise_for_status()

    assert post_outreach(team.volunteer, voter, clientId="client-1").status_code == 201


def test_removed_members_entry_is_refused(team, voter):
    set_membership_status(team, MembershipStatus.REMOVED)

    response = post_outreach(team.volunteer, voter)

    assert (response.status_code, response.json()["errorCode"]) == (403, "member_removed")


def test_entry_made_before_removal_is_accepted_after_restoration(builder, team, voter):
    occurred_at = get_now()
    member_path = f"/campaigns/{team.campaign.id}/members/{team.volunteer.id}"
    team.manager.post(f"{member_path}/remove").raise_for_status()
    team.manager.post(f"{member_path}/restore").raise_for_status()

    assert post_outreach(team.volunteer, voter, occurredAt=occurred_at).status_code == 201
