from datetime import timedelta

import pytest
import time_machine

from kinvass.clock import get_now
from kinvass.notifications.models import Notification
from kinvass.outreach.models import EndedPermission
from tests.support.builders import Team
from tests.support.members import remove_member
from tests.support.outreach import post_outreach
from tests.support.tasks import (
    add_street,
    create_task,
    get_assigned_voter_ids,
    put_task,
)


@pytest.fixture
def voters(team):
    return add_street(team, 6)


@pytest.fixture
def task(team, voters):
    return create_task(team, assignees=[team.volunteer], voters=voters)


def get_ids(voters):
    return {voter.id for voter in voters}


def hand_over(team, task, recipient):
    body = {"fromUserId": team.volunteer.id, "toUserId": recipient.id}
    return team.manager.post(f"/tasks/{task['id']}/handover", json=body)


def test_edit_changes_the_fields_and_keeps_the_voters(team, task):
    response = put_task(team.manager, task, title="Knock again", script="Hi {firstName}").json()

    assert response == task | {"title": "Knock again", "script": "Hi {firstName}"}


def test_volunteer_cannot_edit_a_task(team, task):
    assert put_task(team.volunteer, task, title="Knock again").status_code == 403


def test_edit_of_the_title_does_not_rebalance_the_lists(team, voters):
    task = create_task(team, assignees=[team.volunteer, team.manager], voters=voters)
    expected_ids = get_assigned_voter_ids(team, task, team.volunteer)
    for voter in voters[:2]:
        team.add_outreach(voter, task_id=task["id"])

    put_task(team.manager, task, title="Knock again")

    assert get_assigned_voter_ids(team, task, team.volunteer) == expected_ids


def test_added_assignee_gets_the_later_half_of_the_uncompleted_voters(team, task, voters):
    new_assignee = team.add_member()
    for voter in voters[:2]:
        team.add_outreach(voter, task_id=task["id"])

    put_task(team.manager, task, assigneeIds=[new_assignee.id, team.volunteer.id])

    assert get_assigned_voter_ids(team, task, team.volunteer) == get_ids(voters[:4])
    assert get_assigned_voter_ids(team, task, new_assignee) == get_ids(voters[4:])


def test_edit_notifies_only_added_assignees(team, builder, task):
    new_assignee = team.add_member()

    put_task(team.manager, task, assigneeIds=[team.volunteer.id, new_assignee.id])

    notified_ids = [row.user_id for row in builder.find_rows(Notification, ref_id=task["id"])]
    assert sorted(notified_ids) == sorted([team.volunteer.id, new_assignee.id])


def test_added_assignee_reopens_a_done_task(team, task):
    team.volunteer.post(f"/tasks/{task['id']}/done")

    response = put_task(team.manager, task, assigneeIds=[team.volunteer.id, team.manager.id])

    assert response.json()["status"] == "in_progress"


def test_edit_with_a_filter_does_not_exclude_the_voters_of_that_task(team, task):
    team.add_voter()

    assert put_task(team.manager, task, voterFilter={}).json()["voterCount"] == 7


def test_handover_moves_only_uncompleted_voters(team, task, voters):
    recipient = team.add_member()
    team.add_outreach(voters[0], task_id=task["id"])

    response = hand_over(team, task, recipient).json()

    assert get_assigned_voter_ids(team, task, recipient) == get_ids(voters[1:])
    assert (response["completedCount"], response["voterCount"]) == (1, 6)


def test_handover_replaces_the_assignee(team, task):
    response = hand_over(team, task, team.add_member("Tom Okafor")).json()

    assert [row["displayName"] for row in response["assignments"]] == ["Tom Okafor"]


def test_handover_notifies_the_recipient(team, builder, task):
    recipient = team.add_member()

    hand_over(team, task, recipient)

    [notification] = builder.find_rows(Notification, user_id=recipient.id)
    assert (notification.type, str(notification.ref_id)) == ("task_assigned", task["id"])


def test_handover_reopens_the_assignment_of_a_finished_recipient(team, voters):
    recipient = team.add_member()
    task = create_task(team, assignees=[team.volunteer, recipient], voters=voters)
    recipient.post(f"/tasks/{task['id']}/done")

    [assignment] = hand_over(team, task, recipient).json()["assignments"]

    assert (assignment["status"], assignment["voterCount"]) == ("in_progress", 6)


def test_handover_to_the_same_assignee_is_refused(team, task):
    assert hand_over(team, task, team.volunteer).status_code == 422


def test_handover_to_a_member_of_another_campaign_is_refused(team, builder, task):
    assert hand_over(team, task, Team(builder).volunteer).status_code == 404


def test_voters_of_a_removed_member_go_to_the_remaining_assignee(team, voters):
    task = create_task(team, assignees=[team.volunteer, team.manager], voters=voters)

    remove_member(team, team.volunteer)

    assert get_assigned_voter_ids(team, task, team.manager) == get_ids(voters)


@pytest.mark.usefixtures("task")
def test_member_removal_records_the_ended_permissions(team, builder, voters):
    remove_member(team, team.volunteer)

    permissions = builder.find_rows(EndedPermission, user_id=team.volunteer.id)
    assert {permission.voter_id for permission in permissions} == get_ids(voters)


LIST_CHANGES = {
    "handover": lambda team, task: hand_over(team, task, team.manager),
    "assignee removed": lambda team, task: put_task(team.manager, task, assigneeIds=[]),
    "voters removed": lambda team, task: put_task(team.manager, task, voterIds=[]),
    "list split": lambda team, task: put_task(
        team.manager, task, assigneeIds=[team.volunteer.id, team.manager.id]
    ),
    "task cancelled": lambda team, task: team.manager.post(f"/tasks/{task['id']}/cancel"),
}


@pytest.mark.parametrize("change_name", LIST_CHANGES)
def test_entry_made_before_the_voter_left_the_list_is_accepted(team, task, voters, change_name):
    occurred_at = get_now()
    LIST_CHANGES[change_name](team, task).raise_for_status()

    response = post_outreach(team.volunteer, voters[-1], taskId=task["id"], occurredAt=occurred_at)

    assert response.is_success


@pytest.mark.parametrize("change_name", LIST_CHANGES)
def test_entry_made_after_the_voter_left_the_list_is_refused(team, task, voters, change_name):
    LIST_CHANGES[change_name](team, task).raise_for_status()

    with time_machine.travel(get_now() + timedelta(hours=1)):
        response = post_outreach(team.volunteer, voters[-1], taskId=task["id"])

    assert response.status_code == 403


def test_manager_reads_the_voter_ids_to_edit_them(team, task, voters):
    voter_ids = team.manager.get(f"/tasks/{task['id']}/voter-ids").json()["voterIds"]

    assert sorted(voter_ids) == sorted(str(voter.id) for voter in voters)
