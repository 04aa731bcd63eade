from collections import defaultdict
from functools import partial
from itertools import cycle
from uuid import uuid4

import pytest

from kinvass.campaigns.models import MembershipStatus
from kinvass.notifications.models import Notification
from kinvass.restrictions.models import DoNotContact, DoNotContactReason
from kinvass.tasks.models import Task, TaskStatus
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently
from tests.support.tasks import add_street, create_task, get_assigned_voter_ids, post_task


def list_voters(actor, task):
    response = actor.get(f"/tasks/{task['id']}/voters", params={"limit": 200})
    return [item["voter"] for item in response.json()["items"]]


def test_created_task_is_open_with_its_assignees_and_voters(team):
    task = create_task(team, assignees=[team.volunteer], voters=team.add_voters(2))

    assert (task["status"], task["voterCount"], task["completedCount"]) == ("open", 2, 0)
    assert [(row["displayName"], row["status"]) for row in task["assignments"]] == [
        ("Priya Nair", "open")
    ]


def test_creation_notifies_each_assignee_except_the_creator(team, builder):
    task = create_task(team, assignees=[team.manager, team.volunteer], dueDate="2099-10-15")

    [notification] = builder.find_rows(Notification, ref_id=task["id"])
    assert notification.user_id == team.volunteer.id
    assert notification.type == "task_assigned"
    assert notification.body == "Knock Alder Street · due Oct 15"


def test_volunteer_cannot_create_a_task(team):
    body = {"electionId": team.election.id, "title": "Call voters", "type": "calls"}

    assert team.volunteer.post("/tasks", json=body).status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("title", " "), ("title", "a" * 81), ("script", "a" * 2001), ("description", "a\0")],
)
def test_invalid_text_is_a_field_error(team, field_name, value):
    response = post_task(team, assignees=[], **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_removed_member_cannot_be_assigned(team):
    removed_member = team.add_member(status=MembershipStatus.REMOVED)

    assert post_task(team, assignees=[removed_member]).status_code == 404


def test_member_of_another_campaign_cannot_be_assigned(team, builder):
    assert post_task(team, assignees=[Team(builder).volunteer]).status_code == 404


def test_voter_of_another_election_cannot_be_attached(team):
    voter = team.add_voter(election_id=team.add_election().id)

    assert post_task(team, assignees=[], voterIds=[voter.id]).status_code == 404


def test_filter_and_ids_cannot_be_combined(team):
    response = post_task(team, assignees=[], voterIds=[team.add_voter().id], voterFilter={})

    assert response.status_code == 422


def test_filter_selects_the_voters_of_a_precinct(team):
    expected_voter = team.add_voter(precinct="4-A")
    team.add_voter(precinct="4-B")

    task = create_task(team, assignees=[team.volunteer], voterFilter={"precinct": ["4-A"]})

    assert [voter["id"] for voter in list_voters(team.manager, task)] == [str(expected_voter.id)]


def test_filter_excludes_voters_claimed_by_others_but_not_by_an_assignee(team):
    team.add_voter(claimed_by=team.add_member().id)
    own_voter = team.add_voter(claimed_by=team.volunteer.id)

    task = create_task(team, assignees=[team.volunteer], voterFilter={})

    assert [voter["id"] for voter in list_voters(team.manager, task)] == [str(own_voter.id)]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        (TaskStatus.OPEN, 1),
        (TaskStatus.IN_PROGRESS, 1),
        (TaskStatus.DONE, 2),
        (TaskStatus.CANCELLED, 2),
    ],
)
def test_filter_excludes_voters_of_unfinished_tasks(team, status, expected_count):
    team.add_task(assignees=[], voters=team.add_voters(2)[:1], status=status)

    assert create_task(team, assignees=[], voterFilter={})["voterCount"] == expected_count


def test_reserved_voters_are_included_on_request(team):
    team.add_voter(claimed_by=team.manager.id)
    team.add_task(assignees=[], voters=[team.add_voter()])

    task = create_task(team, assignees=[], voterFilter={}, includesReservedVoters=True)

    assert task["voterCount"] == 2


def test_simultaneous_tasks_from_one_filter_share_no_voter(team):
    team.add_voters(5)
    send_request = partial(post_task, team, assignees=[team.volunteer], voterFilter={})

    responses = run_concurrently([send_request, send_request])

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_preview_counts_the_selected_and_the_excluded_voters(team, builder):
    team.add_voters(3)
    team.add_voter(claimed_by=team.manager.id)
    team.add_voter(has_voted=True)
    builder.insert_row(
        DoNotContact(
            campaign_id=team.campaign.id,
            person_key=team.add_voter().person_key,
            reason=DoNotContactReason.MOVED,
        )
    )
    body = {"electionId": team.election.id, "voterFilter": {}}

    preview = team.manager.post("/tasks/voter-preview", json=body).json()

    assert (preview["reservedCount"], preview["uncontactableCount"]) == (1, 2)
    assert preview["voterCount"] == 3
    assert create_task(team, assignees=[], voterFilter={})["voterCount"] == 3


def test_task_is_limited_to_5000_voters(team, builder):
    team.add_voters(5000, precinct="4-A")
    team.add_voter(precinct="4-B")

    response = post_task(team, assignees=[team.volunteer], voterFilter={})

    assert response.status_code == 422
    assert "5,000" in response.json()["message"]
    assert builder.find_rows(Task, campaign_id=team.campaign.id) == []
    task = create_task(team, assignees=[team.volunteer], voterFilter={"precinct": ["4-A"]})
    assert task["voterCount"] == 5000


def test_more_than_5000_voter_ids_are_refused(team):
    response = post_task(team, assignees=[], voterIds=[uuid4() for _ in range(5001)])

    assert response.json()["fieldErrors"] == {"voterIds": "The limit is 5,000 at a time."}


def test_task_voters_are_listed_in_walking_order(team):
    expected_order = ["7 Alder St", "2 Alder St", "10 Alder St", "100 Alder St", "1 Birch Ave"]
    voters = [team.add_voter(address_line=line) for line in sorted(expected_order)]

    task = create_task(team, assignees=[team.volunteer], voters=voters)

    assert [voter["addressLine"] for voter in list_voters(team.volunteer, task)] == expected_order


def test_400_voters_split_among_8_with_none_twice_none_omitted_and_no_door_divided(team):
    streets = ["Alder St", "Birch Ave", "Cedar Ct", "Dogwood Dr", "Elm St"]
    address_lines = [f"{number} {street}" for street in streets for number in range(1, 33)]
    voter_ids = [
        str(voter.id)
        for address_line, door_size in zip(address_lines, cycle([1, 3, 4, 2]))
        for voter in team.add_voters(door_size, address_line=address_line)
    ]
    volunteers = [team.add_member() for _ in range(8)]

    task = create_task(team, assignees=volunteers, voterFilter={})

    voter_lists = [list_voters(volunteer, task) for volunteer in volunteers]
    list_indexes_by_address = defaultdict(set)
    for list_index, voters in enumerate(voter_lists):
        for voter in voters:
            list_indexes_by_address[voter["addressLine"]].add(list_index)
    assert len(voter_ids) == 400
    assert sorted(voter["id"] for voters in voter_lists for voter in voters) == sorted(voter_ids)
    assert all(len(indexes) == 1 for indexes in list_indexes_by_address.values())
    assert all(45 <= len(voters) <= 55 for voters in voter_lists)


def test_split_gives_a_claimed_door_to_its_claimant(team):
    other_volunteer = team.add_member()
    claimed_door = [
        team.add_voter(address_line="5 Birch Ave", claimed_by=team.volunteer.id),
        team.add_voter(address_line="5 Birch Ave"),
    ]
    first_claimed_voter = team.add_voter(address_line="1 Acorn Ct", claimed_by=team.volunteer.id)
    add_street(team, 6)

    task = create_task(team, assignees=[team.volunteer, other_volunteer], voterFilter={})

    expected_ids = {voter.id for voter in [*claimed_door, first_claimed_voter]}
    assert get_assigned_voter_ids(team, task, team.volunteer) >= expected_ids


def test_unsplit_task_gives_every_assignee_the_whole_list(team):
    assignees = [team.volunteer, team.add_member()]

    task = create_task(team, assignees=assignees, voters=team.add_voters(4), isSplit=False)

    assert [len(list_voters(assignee, task)) for assignee in assignees] == [4, 4]


def test_repeated_client_id_updates_the_first_task(team):
    first_task = create_task(team, assignees=[team.volunteer], clientId="form-1")

    second_task = create_task(team, assignees=[team.volunteer], clientId="form-1", title="Knock")

    assert (second_task["id"], second_task["title"]) == (first_task["id"], "Knock")
