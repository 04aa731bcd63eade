from datetime import date, datetime
from functools import partial
from zoneinfo import ZoneInfo

import pytest
import time_machine

from kinvass.elections.models import ElectionStatus
from kinvass.tasks.models import TaskStatus
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently
from tests.support.members import remove_member
from tests.support.outreach import post_outreach
from tests.support.tasks import create_task, post_task, put_task

LOS_ANGELES = "America/Los_Angeles"
RACE_TRIAL_COUNT = 10


def get_task(team, task):
    return team.manager.get(f"/tasks/{task.id}").json()


def test_task_is_in_progress_when_one_assignee_starts(team):
    task = team.add_task(assignees=[team.volunteer, team.add_member()])

    response = team.volunteer.post(f"/tasks/{task.id}/start").json()

    assert response["status"] == "in_progress"
    assert [row["status"] for row in response["assignments"]] == ["in_progress", "open"]


def test_logging_outreach_starts_the_task(team):
    voter = team.add_voter()
    task = team.add_task(assignees=[team.volunteer], voters=[voter])

    post_outreach(team.volunteer, voter, taskId=task.id).raise_for_status()

    assert get_task(team, task)["status"] == "in_progress"


def test_task_is_done_only_when_every_assignee_is_done(team):
    assignees = [team.volunteer, team.add_member()]
    task = team.add_task(assignees=assignees)

    statuses = [actor.post(f"/tasks/{task.id}/done").json()["status"] for actor in assignees]

    assert statuses == ["in_progress", "done"]


def test_two_assignees_who_finish_simultaneously_complete_the_task(team):
    assignees = [team.volunteer, team.add_member()]
    tasks = [team.add_task(assignees=assignees) for _ in range(RACE_TRIAL_COUNT)]

    for task in tasks:
        run_concurrently([partial(actor.post, f"/tasks/{task.id}/done") for actor in assignees])

    assert [get_task(team, task)["status"] for task in tasks] == ["done"] * RACE_TRIAL_COUNT


@pytest.mark.parametrize("action", ["start", "done"])
def test_repeated_action_does_not_change_a_done_assignment(team, action):
    task = team.add_task(assignees=[team.volunteer])
    expected_task = team.volunteer.post(f"/tasks/{task.id}/done").json()

    assert team.volunteer.post(f"/tasks/{task.id}/{action}").json() == expected_task


def test_removing_the_only_unfinished_assignee_from_the_task_completes_it(team):
    task = create_task(team, assignees=[team.volunteer, team.add_member()])
    team.volunteer.post(f"/tasks/{task['id']}/done")

    response = put_task(team.manager, task, assigneeIds=[team.volunteer.id])

    assert response.json()["status"] == "done"


def test_removing_the_only_unfinished_assignee_from_the_campaign_completes_the_task(team):
    unfinished_assignee = team.add_member()
    task = team.add_task(assignees=[team.volunteer, unfinished_assignee])
    team.volunteer.post(f"/tasks/{task.id}/done")

    remove_member(team, unfinished_assignee)

    assert get_task(team, task)["status"] == "done"


def test_task_without_remaining_assignees_is_open(team):
    task = team.add_task(assignees=[team.volunteer])
    team.volunteer.post(f"/tasks/{task.id}/start")

    remove_member(team, team.volunteer)

    response = get_task(team, task)
    assert (response["status"], response["assignments"]) == ("open", [])


def test_removing_an_assignee_keeps_a_cancelled_task_cancelled(team):
    task = team.add_task(assignees=[team.volunteer], status=TaskStatus.CANCELLED)

    remove_member(team, team.volunteer)

    assert get_task(team, task)["status"] == "cancelled"


@pytest.mark.parametrize(
    ("local_time", "is_overdue"),
    [
        pytest.param("2027-10-15T18:00", False, id="6 pm on the due date"),
        pytest.param("2027-10-16T00:00", True, id="the following midnight"),
    ],
)
def test_task_becomes_overdue_at_midnight_in_los_angeles(builder, local_time, is_overdue):
    instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(LOS_ANGELES))
    # A timestamp, unlike an aware datetime, leaves the process's own time zone unchanged.
    with time_machine.travel(instant.timestamp()):
        team = Team(builder, time_zone=LOS_ANGELES)
        task = team.add_task(assignees=[team.volunteer], due_date=date(2027, 10, 15))
        params = {"electionId": str(team.election.id), "statusFilter": "overdue"}

        assert get_task(team, task)["isOverdue"] is is_overdue
        assert bool(team.manager.get("/tasks", params=params).json()["items"]) is is_overdue


@pytest.mark.parametrize("status", [TaskStatus.DONE, TaskStatus.CANCELLED])
def test_finished_task_is_not_overdue(team, status):
    task = team.add_task(assignees=[], due_date=date(2020, 1, 1), status=status)

    assert get_task(team, task)["isOverdue"] is False


def test_manager_cancels_a_task(team):
    task = team.add_task(assignees=[team.volunteer])

    assert team.manager.post(f"/tasks/{task.id}/cancel").json()["status"] == "cancelled"


def test_volunteer_cannot_cancel_a_task(team):
    task = team.add_task(assignees=[team.volunteer])

    assert team.volunteer.post(f"/tasks/{task.id}/cancel").status_code == 403


def test_done_task_cannot_be_cancelled(team):
    task = team.add_task(assignees=[], status=TaskStatus.DONE)

    assert team.manager.post(f"/tasks/{task.id}/cancel").json()["errorCode"] == "task_done"


@pytest.mark.parametrize("action", ["start", "done"])
def test_cancelled_task_refuses_assignee_actions(team, action):
    task = team.add_task(assignees=[team.volunteer], status=TaskStatus.CANCELLED)

    response = team.volunteer.post(f"/tasks/{task.id}/{action}")

    assert (response.status_code, response.json()["errorCode"]) == (409, "task_cancelled")


@pytest.mark.parametrize("action", ["start", "done"])
def test_unassigned_manager_cannot_take_assignee_actions(team, action):
    task = team.add_task(assignees=[team.volunteer])

    assert team.manager.post(f"/tasks/{task.id}/{action}").json()["errorCode"] == "not_assigned"


def test_every_task_action_is_refused_in_a_closed_election(team, builder):
    task = create_task(team, assignees=[team.volunteer])
    builder.update_row(team.election, status=ElectionStatus.CLOSED)
    url = f"/tasks/{task['id']}"
    handover = {"fromUserId": team.volunteer.id, "toUserId": team.manager.id}

    responses = [
        post_task(team, assignees=[team.volunteer]),
        put_task(team.manager, task, title="Knock Birch Avenue"),
        team.manager.post(f"{url}/cancel"),
        team.manager.post(f"{url}/handover", json=handover),
        team.volunteer.post(f"{url}/start"),
        team.volunteer.post(f"{url}/done"),
    ]

    errors = [(response.status_code, response.json()["errorCode"]) for response in responses]
    assert errors == [(409, "election_closed")] * len(responses)
    assert team.volunteer.get(url).json() == task
