from datetime import datetime, timedelta
from functools import partial

import pytest
import time_machine

from kinvass.clock import get_now
from kinvass.outreach.models import Outreach
from tests.support.concurrency import run_concurrently
from tests.support.outreach import post_outreach


@pytest.fixture
def now():
    with time_machine.travel(get_now(), tick=False):
        yield get_now()


def test_entry_stores_every_field(team, voter):
    fields = {
        "clientId": "client-1",
        "method": "in_person",
        "result": "reached",
        "supportLevel": 4,
        "note": "Asked about the bus route.",
        "followUpDate": "2030-01-15",
    }

    response = post_outreach(team.volunteer, voter, **fields)

    assert response.status_code == 201
    assert fields.items() <= response.json().items()


def test_entry_updates_voter_figures(builder, team, voter, now):
    post_outreach(team.volunteer, voter, supportLevel=4)

    voter = builder.reload_row(voter)
    assert (voter.contact_count, voter.support_level) == (1, 4)
    assert (voter.last_contact_at, voter.last_result) == (now, "reached")


def test_entry_without_support_level_keeps_earlier_level(builder, team, voter):
    post_outreach(team.volunteer, voter, supportLevel=4)

    post_outreach(team.volunteer, voter, result="no_answer")

    assert builder.reload_row(voter).support_level == 4


def test_support_follows_occurred_at_when_older_entry_arrives_last(builder, team, voter, now):
    monday, tuesday = now - timedelta(days=2), now - timedelta(days=1)
    post_outreach(team.volunteer, voter, supportLevel=5, occurredAt=tuesday)

    post_outreach(team.volunteer, voter, supportLevel=2, occurredAt=monday)

    voter = builder.reload_row(voter)
    assert (voter.support_level, voter.contact_count, voter.last_contact_at) == (5, 2, tuesday)


@pytest.mark.parametrize("clock_skew", [timedelta(days=3), timedelta(days=-10_000)])
def test_occurred_at_is_corrected_for_clock_skew(team, voter, now, clock_skew):
    sent_at = now + clock_skew

    response = post_outreach(
        team.volunteer, voter, occurredAt=sent_at - timedelta(hours=1), sentAt=sent_at
    )

    assert datetime.fromisoformat(response.json()["occurredAt"]) == now - timedelta(hours=1)


def test_occurred_at_is_capped_at_present(team, voter, now):
    response = post_outreach(team.volunteer, voter, occurredAt=now + timedelta(days=1))

    assert datetime.fromisoformat(response.json()["occurredAt"]) == now


def test_replay_returns_stored_entry_and_changes_nothing(builder, team, voter):
    first_response = post_outreach(team.volunteer, voter, clientId="client-1", supportLevel=4)

    replay_response = post_outreach(team.volunteer, voter, clientId="client-1", supportLevel=1)

    assert replay_response.json() == first_response.json()
    voter = builder.reload_row(voter)
    assert (voter.contact_count, voter.support_level) == (1, 4)


def test_concurrent_replays_store_one_entry(builder, team, voter):
    responses = run_concurrently([partial(post_outreach, team.volunteer, voter, clientId="c")] * 8)

    assert {response.status_code for response in responses} == {201}
    assert len(builder.find_rows(Outreach, voter_id=voter.id)) == 1


def test_client_id_is_scoped_to_user(builder, team, voter):
    team.add_task(assignees=[team.manager], voters=[voter])

    post_outreach(team.volunteer, voter, clientId="client-1")
    post_outreach(team.manager, voter, clientId="client-1")

    assert builder.reload_row(voter).contact_count == 2


def test_concurrent_entries_of_several_members_are_all_counted(builder, team, voter):
    members = [team.add_member() for _ in range(8)]
    team.add_task(assignees=members, voters=[voter])

    run_concurrently([partial(post_outreach, member, voter) for member in members])

    assert builder.reload_row(voter).contact_count == 8


def test_entry_starts_its_task(builder, team, voter):
    task = team.add_task(assignees=[team.volunteer], voters=[voter])

    post_outreach(team.volunteer, voter, taskId=task.id)

    assert builder.reload_row(task).status == "in_progress"


def test_wrong_number_restricts_phone_without_clearing_it(builder, team, voter):
    post_outreach(team.volunteer, voter, result="wrong_number")

    voter = builder.reload_row(voter)
    assert (voter.phone_e164, voter.phone_restriction) == ("+12025550143", "wrong_number")


def test_entry_sets_do_not_contact(builder, team, voter):
    post_outreach(team.volunteer, voter, doNotContactReason="moved")

    assert builder.reload_row(voter).do_not_contact_reason == "moved"


def test_follow_up_belongs_to_author(builder, team, voter):
    post_outreach(team.volunteer, voter, followUpDate="2030-01-15")

    assert builder.reload_row(voter).follow_up_user_id == team.volunteer.id


def test_next_entry_clears_follow_up(builder, team, voter):
    post_outreach(team.volunteer, voter, followUpDate="2030-01-15")

    post_outreach(team.volunteer, voter)

    voter = builder.reload_row(voter)
    assert (voter.follow_up_date, voter.follow_up_user_id) == (None, None)


def test_note_of_500_characters_is_accepted(team, voter):
    assert post_outreach(team.volunteer, voter, note="é" * 500).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("clientId", ""),
        ("method", "mail"),
        ("supportLevel", 0),
        ("supportLevel", 6),
        pytest.param("note", "a" * 501, id="note-too-long"),
        ("note", "a\0b"),
        ("occurredAt", "2027-01-01T12:00:00"),
        ("occurredAt", "0001-01-01T00:00:00+14:00"),
        ("sentAt", "9999-12-31T23:59:59Z"),
    ],
)
def test_invalid_value_is_field_error(team, voter, field_name, value):
    response = post_outreach(team.volunteer, voter, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]
