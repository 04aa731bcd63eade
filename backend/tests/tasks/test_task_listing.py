from datetime import date

import pytest

from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.tasks.models import TaskStatus, TaskType
from kinvass.voters.models import OutreachResult
from tests.support.tasks import add_street, create_task, get_assigned_voter_ids


def get_page(team, actor, **params):
    return actor.get("/tasks", params={"electionId": str(team.election.id), **params}).json()


def get_titles(page):
    return [task["title"] for task in page["items"]]


def get_progress(team, task):
    response = team.manager.get(f"/tasks/{task.id}").json()
    return response["completedCount"], response["voterCount"]


def test_pages_list_unfinished_tasks_by_due_date_and_then_finished_tasks_newest_first(team):
    team.add_task(assignees=[], title="Older done", status=TaskStatus.DONE)
    team.add_task(assignees=[], title="Newer done", status=TaskStatus.DONE)
    team.add_task(assignees=[], title="Undated")
    team.add_task(assignees=[], title="Later", due_date=date(2099, 2, 1))
    team.add_task(assignees=[], title="Sooner", due_date=date(2099, 1, 1))

    pages = [get_page(team, team.manager, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(team, team.manager, limit=2, cursor=cursor))

    assert [get_titles(page) for page in pages] == [
        ["Sooner", "Later"],
        ["Undated", "Newer done"],
        ["Older done"],
    ]


@pytest.mark.parametrize(
    ("status_filter", "expected_titles"),
    [
        ("open", ["open"]),
        ("in_progress", ["in_progress"]),
        ("done", ["done"]),
        ("cancelled", ["cancelled"]),
        ("unfinished", ["open", "in_progress"]),
        ("overdue", ["open", "in_progress"]),
    ],
)
def test_manager_filters_by_task_status(team, status_filter, expected_titles):
    for status in TaskStatus:
        team.add_task(assignees=[], title=status.value, status=status, due_date=date(2020, 1, 1))

    assert get_titles(get_page(team, team.manager, statusFilter=status_filter)) == expected_titles


def test_manager_filters_by_type(team):
    team.add_task(assignees=[], title="Calls")
    team.add_task(assignees=[], title="Texts", type=TaskType.TEXTS)

    assert get_titles(get_page(team, team.manager, type="texts")) == ["Texts"]


def test_manager_filters_by_assignee(team):
    team.add_task(assignees=[team.volunteer], title="Priya's")
    team.add_task(assignees=[team.manager], title="Dana's")

    page = get_page(team, team.manager, assigneeId=str(team.volunteer.id))

    assert get_titles(page) == ["Priya's"]


def test_volunteer_lists_only_their_own_tasks(team):
    team.add_task(assignees=[team.volunteer, team.manager], title="Shared")
    team.add_task(assignees=[team.manager], title="Dana's")

    page = get_page(team, team.volunteer, assigneeId=str(team.manager.id))

    assert get_titles(page) == ["Shared"]


def test_volunteer_filters_by_the_status_of_their_own_assignment(team):
    task = team.add_task(assignees=[team.volunteer, team.manager], title="Shared")
    team.volunteer.post(f"/tasks/{task.id}/done")

    assert get_titles(get_page(team, team.volunteer, statusFilter="done")) == ["Shared"]
    assert get_titles(get_page(team, team.volunteer, statusFilter="unfinished")) == []


@pytest.mark.parametrize("path", ["", "/voters"])
def test_volunteer_cannot_read_a_task_of_others(team, path):
    task = team.add_task(assignees=[team.manager])

    assert team.volunteer.get(f"/tasks/{task.id}{path}").status_code == 404


def test_my_tasks_are_the_unfinished_assignments_of_unclosed_elections(team):
    assignees = [team.volunteer, team.manager]
    closed_election = team.add_election(status=ElectionStatus.CLOSED)
    team.add_task(assignees=assignees, title="Closed", election_id=closed_election.id)
    team.add_task(assignees=assignees, title="Cancelled", status=TaskStatus.CANCELLED)
    team.add_task(assignees=assignees, title="Undated")
    team.add_task(assignees=assignees, title="Dated", due_date=date(2099, 1, 1))
    team.volunteer.post(f"/tasks/{team.add_task(assignees=assignees).id}/done")

    response = team.volunteer.get("/tasks/mine", params={"campaignId": str(team.campaign.id)})

    assert get_titles(response.json()) == ["Dated", "Undated"]


def test_progress_counts_each_voter_with_an_entry_once(team):
    voters = team.add_voters(3)
    task = team.add_task(assignees=[team.volunteer], voters=voters)
    team.add_outreach(voters[0], task_id=task.id)
    team.add_outreach(voters[0], task_id=task.id)

    assert get_progress(team, task) == (1, 3)


def test_progress_ignores_voided_entries_and_entries_outside_the_task(team):
    voters = team.add_voters(2)
    task = team.add_task(assignees=[team.volunteer], voters=voters)
    team.add_outreach(voters[0], task_id=task.id, voided_at=get_now())
    team.add_outreach(voters[1])

    assert get_progress(team, task) == (0, 2)


def test_voter_who_voted_leaves_the_list_unless_completed(team):
    completed_voter, uncompleted_voter = team.add_voters(2, has_voted=True)
    task = team.add_task(assignees=[team.volunteer], voters=[completed_voter, uncompleted_voter])
    team.add_outreach(completed_voter, task_id=task.id)

    [item] = team.volunteer.get(f"/tasks/{task.id}/voters").json()["items"]

    assert item["voter"]["id"] == str(completed_voter.id)
    assert get_progress(team, task) == (1, 1)


def test_progress_is_reported_per_assignee(team):
    voters = add_street(team, 4)
    task = create_task(team, assignees=[team.volunteer, team.manager], voters=voters)
    assigned_ids = get_assigned_voter_ids(team, task, team.volunteer)
    team.add_outreach(next(row for row in voters if row.id in assigned_ids), task_id=task["id"])

    assignments = team.manager.get(f"/tasks/{task['id']}").json()["assignments"]

    assert [
        (row["displayName"], row["completedCount"], row["voterCount"]) for row in assignments
    ] == [("Dana Kim", 0, 2), ("Priya Nair", 1, 2)]


@pytest.mark.parametrize(
    ("params", "expected_results"),
    [
        ({}, ["reached", None]),
        ({"isCompleted": True}, ["reached"]),
        ({"isCompleted": False}, [None]),
    ],
)
def test_task_voters_have_their_latest_result(team, params, expected_results):
    voters = team.add_voters(2)
    task = team.add_task(assignees=[team.volunteer], voters=voters)
    team.add_outreach(voters[0], task_id=task.id, result=OutreachResult.NO_ANSWER)
    team.add_outreach(voters[0], task_id=task.id, result=OutreachResult.REACHED)

    items = team.manager.get(f"/tasks/{task.id}/voters", params=params).json()["items"]

    assert [item["result"] for item in items] == expected_results
