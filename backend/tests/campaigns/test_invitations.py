from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from passlib.context import CryptContext

from kinvass.access import lock_campaign_access
from kinvass.accounts import credentials
from kinvass.clock import get_now
from tests.support.builders import PASSWORD, Actor
from tests.support.concurrency import run_concurrently
from tests.support.members import (
    get_only_campaign,
    join_campaign,
    leave_campaign,
    list_members,
    remove_member,
)

UNKNOWN_CODE = "ZZZZZZ"


def set_joining(team, is_joining_open):
    url = f"/campaigns/{team.campaign.id}/joining"
    return team.manager.put(url, json={"isJoiningOpen": is_joining_open})


def regenerate_code(team, actor):
    return actor.post(f"/campaigns/{team.campaign.id}/invite-code")


def submit_unknown_codes(actor, attempt_count):
    return {join_campaign(actor, UNKNOWN_CODE).status_code for _ in range(attempt_count)}


@pytest.fixture
def newcomer(builder):
    return builder.create_actor("Kai Moana")


def test_join_creates_volunteer_membership(team, newcomer):
    join_campaign(newcomer, team.campaign.invite_code)

    campaign = get_only_campaign(newcomer)
    assert (campaign["id"], campaign["role"]) == (str(team.campaign.id), "volunteer")


def test_join_ignores_case_and_spaces(team, newcomer):
    response = join_campaign(newcomer, " ".join(team.campaign.invite_code.lower()))

    assert response.json()["id"] == str(team.campaign.id)


def test_joining_again_changes_nothing(team):
    expected_members = list_members(team)

    response = join_campaign(team.manager, team.campaign.invite_code)

    assert response.status_code == 200
    assert list_members(team) == expected_members


@pytest.mark.parametrize(
    ("invite_code", "expected_text"),
    [(UNKNOWN_CODE, "No campaign"), ("K7M4Q", "6 characters"), ("K7M4Q0", "never 0, O, 1 or I")],
)
def test_wrong_code_is_explained_beside_the_field(newcomer, invite_code, expected_text):
    response = join_campaign(newcomer, invite_code)

    assert expected_text in response.json()["fieldErrors"]["inviteCode"]


def test_closed_joining_refuses_new_member(team, newcomer):
    set_joining(team, False)

    response = join_campaign(newcomer, team.campaign.invite_code)

    assert (response.status_code, response.json()["errorCode"]) == (403, "joining_closed")


def test_closed_joining_admits_existing_member(team):
    set_joining(team, False)

    assert join_campaign(team.volunteer, team.campaign.invite_code).status_code == 200


def test_reopened_joining_admits_new_member(team, newcomer):
    set_joining(team, False)
    set_joining(team, True)

    assert join_campaign(newcomer, team.campaign.invite_code).status_code == 200


def test_regeneration_replaces_the_code(team, newcomer):
    new_code = regenerate_code(team, team.manager).json()["inviteCode"]

    assert join_campaign(newcomer, team.campaign.invite_code).status_code == 404
    assert join_campaign(newcomer, new_code).status_code == 200


def test_regeneration_by_volunteer_returns_403(team):
    assert regenerate_code(team, team.volunteer).status_code == 403


def test_removed_member_cannot_rejoin(team):
    remove_member(team, team.volunteer)

    response = join_campaign(team.volunteer, get_only_campaign(team.manager)["inviteCode"])

    assert (response.status_code, response.json()["errorCode"]) == (403, "member_removed")


def test_member_who_left_can_rejoin(team):
    leave_campaign(team, team.volunteer)

    assert join_campaign(team.volunteer, team.campaign.invite_code).status_code == 200


def test_user_is_limited_to_10_failed_codes(team, newcomer):
    assert submit_unknown_codes(newcomer, 10) == {404}

    assert join_campaign(newcomer, team.campaign.invite_code).status_code == 429


def test_user_limit_ends_after_an_hour(team, newcomer):
    submit_unknown_codes(newcomer, 10)

    with time_machine.travel(get_now() + timedelta(minutes=61)):
        assert join_campaign(newcomer, team.campaign.invite_code).status_code == 200


def test_limited_user_does_not_consume_the_address_quota(team, builder, newcomer):
    submit_unknown_codes(builder.create_actor(), 201)

    assert join_campaign(newcomer, team.campaign.invite_code).status_code == 200


def test_address_is_limited_to_200_failed_codes(team, builder, newcomer):
    for _ in range(20):
        assert submit_unknown_codes(builder.create_actor(), 10) == {404}

    assert join_campaign(newcomer, team.campaign.invite_code).status_code == 429


def test_200_volunteers_sign_up_and_join_at_once_from_one_address(team, client, monkeypatch):
    monkeypatch.setattr(credentials, "PASSWORD_CONTEXT", CryptContext(["bcrypt"], bcrypt__rounds=4))

    def sign_up_and_join():
        email = f"{uuid4().hex}@example.org"
        body = {"email": email, "password": PASSWORD, "displayName": "Kai Moana"}
        account = client.post("/auth/signup", json=body).json()
        actor = Actor(client, account["user"]["id"], email, account["token"])
        return join_campaign(actor, team.campaign.invite_code)

    responses = run_concurrently([sign_up_and_join] * 200)

    assert {response.status_code for response in responses} == {200}
    assert len(list_members(team)) == 202


def test_join_does_not_wait_for_a_bulk_writer(team, builder, newcomer):
    with builder.begin_session() as session:
        lock_campaign_access(session, user_id=team.manager.id, campaign_id=team.campaign.id)

        assert join_campaign(newcomer, team.campaign.invite_code).status_code == 200
