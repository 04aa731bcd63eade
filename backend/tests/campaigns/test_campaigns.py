import re

import pytest

from kinvass.campaigns.models import Campaign, Membership
from kinvass.elections.models import Election
from kinvass.matches.models import ContactMatch
from kinvass.outreach.models import Outreach
from kinvass.tasks.models import Task
from kinvass.voters.models import Voter
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently
from tests.support.members import get_only_campaign

CAMPAIGN_BODY = {"name": "Library Bond", "regionCode": "CA", "timeZone": "America/Toronto"}


def create_campaign(actor, **overrides):
    return actor.post("/campaigns", json=CAMPAIGN_BODY | overrides)


def delete_campaign(team, actor, name="Ward 4"):
    return actor.delete(f"/campaigns/{team.campaign.id}", params={"name": name})


def test_creator_becomes_manager(builder):
    response = create_campaign(builder.create_actor())

    assert (response.status_code, response.json()["role"]) == (201, "manager")


def test_concurrent_replays_create_one_campaign(builder):
    actor = builder.create_actor()

    responses = run_concurrently([lambda: create_campaign(actor, clientId="form-1")] * 8)

    assert {response.json()["id"] for response in responses} == {get_only_campaign(actor)["id"]}


def test_replay_applies_an_edited_name(builder):
    actor = builder.create_actor()
    create_campaign(actor, clientId="form-1")

    create_campaign(actor, clientId="form-1", name="School Bond")

    assert get_only_campaign(actor)["name"] == "School Bond"


def test_client_id_of_another_user_creates_a_campaign(builder):
    first, second = (create_campaign(builder.create_actor(), clientId="form-1") for _ in range(2))

    assert first.json()["id"] != second.json()["id"]


def test_invite_codes_have_six_unambiguous_characters(builder):
    actor = builder.create_actor()

    codes = [create_campaign(actor).json()["inviteCode"] for _ in range(20)]

    assert all(re.fullmatch("[2-9A-HJ-NP-Z]{6}", code) for code in codes)


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "US/Eastern", "UTC"])
def test_create_accepts_time_zone_alias(builder, time_zone):
    response = create_campaign(builder.create_actor(), timeZone=time_zone)

    assert response.json()["timeZone"] == time_zone


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("name", "Ward\x004"),
        ("regionCode", "419"),
        ("regionCode", None),
        ("timeZone", "GMT+05:30"),
        ("timeZone", "Factory"),
    ],
)
def test_create_reports_invalid_field(builder, field_name, value):
    response = create_campaign(builder.create_actor(), **{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


def test_list_hides_invite_code_from_volunteer(team):
    assert get_only_campaign(team.volunteer)["inviteCode"] is None


def test_update_is_visible_to_members(team):
    team.manager.put(f"/campaigns/{team.campaign.id}", json=CAMPAIGN_BODY)

    assert get_only_campaign(team.volunteer).items() >= CAMPAIGN_BODY.items()


def test_update_by_volunteer_returns_403(team):
    response = team.volunteer.put(f"/campaigns/{team.campaign.id}", json=CAMPAIGN_BODY)

    assert response.status_code == 403


@pytest.mark.parametrize("model", [Membership, Election, Voter, Task, Outreach, ContactMatch])
def test_delete_removes_dependent_rows(team, builder, model):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    task = team.add_task(assignees=[team.volunteer], voters=[voter])
    team.add_outreach(voter, task_id=task.id)
    builder.insert_row(
        ContactMatch(campaign_id=team.campaign.id, user_id=team.volunteer.id, voter_id=voter.id)
    )

    delete_campaign(team, team.manager)

    assert builder.find_rows(model, campaign_id=team.campaign.id) == []


def test_delete_keeps_other_campaigns(team, builder):
    other_team = Team(builder)
    entry = other_team.add_outreach(other_team.add_voter())

    response = delete_campaign(team, team.manager)

    assert response.status_code == 204
    assert len(builder.find_rows(Outreach, id=entry.id)) == 1


def test_delete_requires_campaign_name(team, builder):
    response = delete_campaign(team, team.manager, name="Ward 5")

    assert response.json()["fieldErrors"] == {"name": "That isn't the campaign's name."}
    assert len(builder.find_rows(Campaign, id=team.campaign.id)) == 1


def test_delete_ignores_case_and_typographic_punctuation_in_name(team, builder):
    builder.update_row(team.campaign, name="O\u2019Neil for Mayor")

    response = delete_campaign(team, team.manager, name="o'neil for mayor")

    assert response.status_code == 204


def test_delete_by_volunteer_returns_403(team):
    assert delete_campaign(team, team.volunteer).status_code == 403
