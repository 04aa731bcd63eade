from functools import partial

import pytest

from kinvass.campaigns.models import MembershipStatus
from kinvass.clock import get_now
from kinvass.elections import service
from kinvass.elections.models import ElectionStatus
from kinvass.elections.schemas import ElectionUpdateRequest
from kinvass.notifications.models import Notification
from tests.support.elections import create_election, update_election
from tests.support.transactions import send_during_transaction


def list_notifications(team):
    return team.builder.find_rows(Notification, campaign_id=team.campaign.id)


def test_list_is_ordered_by_date(team):
    create_election(team, name="Primary", electionDate="2020-06-02")

    response = team.volunteer.get("/elections", params={"campaignId": str(team.campaign.id)})

    assert [row["name"] for row in response.json()["items"]] == ["Primary", "General election"]


def test_create_by_volunteer_returns_403(team):
    assert create_election(team, actor=team.volunteer).status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value"), [("name", ""), ("electionDate", "9999-01-01"), ("status", "paused")]
)
def test_create_reports_invalid_field(team, field_name, value):
    response = create_election(team, **{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


def test_repeated_create_returns_409(team):
    create_election(team)

    assert create_election(team).json()["errorCode"] == "duplicate_election"


def test_update_stores_every_field(team, builder):
    update_election(
        team, team.election, name="Runoff", electionDate="2031-01-07", status="upcoming"
    )

    election = builder.reload_row(team.election)
    stored_values = (election.name, str(election.election_date), election.status)
    assert stored_values == ("Runoff", "2031-01-07", "upcoming")


def test_update_by_volunteer_returns_403(team):
    assert update_election(team, team.election, actor=team.volunteer).status_code == 403


def test_closing_records_its_time(team, builder):
    start_time = get_now()

    update_election(team, team.election, status="closed")

    assert start_time <= builder.reload_row(team.election).closed_at <= get_now()


def test_renaming_keeps_closing_time(team, builder):
    election = team.add_election(status=ElectionStatus.CLOSED, closed_at=get_now())

    update_election(team, election, name="Primary").raise_for_status()

    assert builder.reload_row(election).closed_at == election.closed_at


def test_reopening_clears_closing_time(team, builder):
    election = team.add_election(name="Primary", status=ElectionStatus.CLOSED, closed_at=get_now())

    update_election(team, election, status="active")

    assert builder.reload_row(election).closed_at is None


@pytest.mark.parametrize(("frozen_claim_count", "expected_status_code"), [(199, 200), (200, 409)])
def test_reopening_respects_claim_limit(team, frozen_claim_count, expected_status_code):
    election = team.add_election(name="Primary", status=ElectionStatus.CLOSED)
    team.add_voters(frozen_claim_count, claimed_by=team.volunteer.id, election_id=election.id)
    team.add_voter(claimed_by=team.volunteer.id)

    assert update_election(team, election, status="active").status_code == expected_status_code


def test_claim_during_closing_is_refused(team, builder):
    voter = team.add_voter()
    body = ElectionUpdateRequest(name="Primary", election_date="2030-06-04", status="closed")

    response = send_during_transaction(
        builder,
        write=partial(
            service.update_election,
            user_id=team.manager.id,
            election_id=team.election.id,
            body=body,
        ),
        send_request=lambda: team.volunteer.post(f"/voters/{voter.id}/claim"),
    )

    assert response.json()["errorCode"] == "election_closed"


def test_create_notifies_only_other_active_members(team):
    team.add_member(status=MembershipStatus.REMOVED)

    create_election(team)

    assert [row.user_id for row in list_notifications(team)] == [team.volunteer.id]


def test_notification_describes_new_election(team):
    election_id = create_election(team).json()["id"]

    [notification] = list_notifications(team)
    assert (notification.type, str(notification.ref_id)) == ("election_update", election_id)
    assert notification.title == "New election: Runoff"
    assert notification.body == "Election day is Tuesday, December 3, 2030."


@pytest.mark.parametrize(
    ("change", "expected_titles"),
    [
        ({"status": "closed"}, ["General election is now closed"]),
        ({"electionDate": "2031-01-07"}, ["General election has a new date"]),
        ({"name": "November election"}, []),
    ],
)
def test_update_notifies_about_status_and_date_only(team, change, expected_titles):
    update_election(team, team.election, **change).raise_for_status()

    assert [row.title for row in list_notifications(team)] == expected_titles
