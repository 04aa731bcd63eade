"""Each test holds one change uncommitted until a competing request waits for it."""

from functools import partial

import pytest

from kinvass import offboarding
from kinvass.access import lock_election_access
from kinvass.campaigns.models import Membership, Role
from kinvass.campaigns.schemas import CampaignCreateRequest
from kinvass.campaigns.service import create_campaign, delete_campaign
from kinvass.matches.models import ContactMatch
from kinvass.members import service as members_service
from kinvass.voters.claims import claim_voter
from kinvass.voters.models import Voter
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently
from tests.support.members import (
    join_campaign,
    leave_campaign,
    list_manager_ids,
    remove_member,
    set_role,
)
from tests.support.transactions import send_during_transaction

CAMPAIGN_BODY = {"name": "Library Bond", "regionCode": "US", "timeZone": "America/Chicago"}


def bind_manager(function, team, **arguments):
    return partial(function, user_id=team.manager.id, campaign_id=team.campaign.id, **arguments)


FIRST_MANAGER_EXITS = {
    "leave": lambda team: bind_manager(offboarding.leave_campaign, team),
    "demotion": lambda team: bind_manager(
        members_service.set_member_role, team, member_id=team.manager.id, role=Role.VOLUNTEER
    ),
    "account_deletion": lambda team: partial(offboarding.delete_account, user_id=team.manager.id),
}
SECOND_MANAGER_EXITS = {
    "leave": leave_campaign,
    "demotion": lambda team, actor: set_role(team, actor, "volunteer", actor=actor),
    "account_deletion": lambda team, actor: actor.delete("/account"),
}


@pytest.fixture
def second_manager(team):
    return team.add_member(role=Role.MANAGER)


@pytest.mark.parametrize("first_exit", FIRST_MANAGER_EXITS)
@pytest.mark.parametrize("second_exit", SECOND_MANAGER_EXITS)
def test_concurrent_exits_keep_one_manager(team, builder, second_manager, first_exit, second_exit):
    response = send_during_transaction(
        builder,
        write=FIRST_MANAGER_EXITS[first_exit](team),
        send_request=lambda: SECOND_MANAGER_EXITS[second_exit](team, second_manager),
    )

    assert response.json()["errorCode"] == "last_manager"
    assert list_manager_ids(team) == [second_manager.id]


def test_mutual_demotion_keeps_one_manager(team, builder, second_manager):
    response = send_during_transaction(
        builder,
        write=bind_manager(
            members_service.set_member_role, team, member_id=second_manager.id, role=Role.VOLUNTEER
        ),
        send_request=lambda: set_role(team, team.manager, "volunteer", actor=second_manager),
    )

    assert response.json()["errorCode"] == "manager_required"
    assert list_manager_ids(team) == [team.manager.id]


def test_mutual_removal_keeps_one_manager(team, builder, second_manager):
    response = send_during_transaction(
        builder,
        write=bind_manager(members_service.remove_member, team, member_id=second_manager.id),
        send_request=lambda: remove_member(team, team.manager, actor=second_manager),
    )

    assert response.json()["errorCode"] == "member_removed"
    assert list_manager_ids(team) == [team.manager.id]


def test_ten_managers_leaving_at_once_keep_one_manager(team):
    managers = [team.manager, *(team.add_member(role=Role.MANAGER) for _ in range(9))]

    responses = run_concurrently([partial(leave_campaign, team, manager) for manager in managers])

    assert sorted(response.status_code for response in responses) == [204] * 9 + [409]
    assert len(list_manager_ids(team)) == 1


def test_account_deletions_across_shared_campaigns_do_not_deadlock(builder):
    teams = [Team(builder), Team(builder)]
    for team, other_team in (teams, reversed(teams)):
        builder.insert_row(
            Membership(
                campaign_id=team.campaign.id, user_id=other_team.manager.id, role=Role.MANAGER
            )
        )

    responses = run_concurrently([partial(team.manager.delete, "/account") for team in teams])

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    "end_membership",
    [remove_member, leave_campaign, SECOND_MANAGER_EXITS["account_deletion"]],
    ids=["removal", "leave", "account_deletion"],
)
def test_offboarding_during_claim_releases_it(team, builder, end_membership):
    voter = team.add_voter()

    response = send_during_transaction(
        builder,
        write=partial(claim_voter, user_id=team.volunteer.id, voter_id=voter.id),
        send_request=lambda: end_membership(team, team.volunteer),
    )

    assert response.status_code == 204
    assert builder.reload_row(voter).claimed_by is None


def test_claim_during_removal_is_refused(team, builder):
    voter = team.add_voter()

    response = send_during_transaction(
        builder,
        write=bind_manager(members_service.remove_member, team, member_id=team.volunteer.id),
        send_request=lambda: team.volunteer.post(f"/voters/{voter.id}/claim"),
    )

    assert response.json()["errorCode"] == "member_removed"
    assert builder.reload_row(voter).claimed_by is None


def test_new_invite_code_does_not_wait_for_a_foreign_key_check(team, builder):
    voter = team.add_voter()
    other_member = team.add_member()

    with builder.begin_session() as session:
        lock_election_access(session, user_id=other_member.id, election_id=team.election.id)
        session.add(
            ContactMatch(campaign_id=team.campaign.id, user_id=other_member.id, voter_id=voter.id)
        )
        session.flush()

        assert remove_member(team, team.volunteer).status_code == 204


def test_campaign_deletion_during_claim_succeeds(team, builder):
    voter = team.add_voter()

    send_during_transaction(
        builder,
        write=partial(claim_voter, user_id=team.volunteer.id, voter_id=voter.id),
        send_request=lambda: team.manager.delete(f"/campaigns/{team.campaign.id}?name=Ward 4"),
    )

    assert builder.find_rows(Voter, id=voter.id) == []


def test_join_during_campaign_deletion_returns_404(team, builder):
    newcomer = builder.create_actor()

    response = send_during_transaction(
        builder,
        write=bind_manager(delete_campaign, team, name="Ward 4"),
        send_request=lambda: join_campaign(newcomer, team.campaign.invite_code),
    )

    assert response.status_code == 404


def test_account_deletion_during_campaign_creation_returns_409(builder):
    actor = builder.create_actor()

    response = send_during_transaction(
        builder,
        write=partial(
            create_campaign, user_id=actor.id, body=CampaignCreateRequest(**CAMPAIGN_BODY)
        ),
        send_request=lambda: actor.delete("/account"),
    )

    assert response.json()["errorCode"] == "last_manager"


def test_campaign_creation_during_account_deletion_returns_401(builder):
    actor = builder.create_actor()

    response = send_during_transaction(
        builder,
        write=partial(offboarding.delete_account, user_id=actor.id),
        send_request=lambda: actor.post("/campaigns", json=CAMPAIGN_BODY),
    )

    assert response.status_code == 401
