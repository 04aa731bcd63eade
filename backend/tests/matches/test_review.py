import pytest

from kinvass.campaigns.models import Membership, Role
from kinvass.elections.models import ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.voters.claims import MAX_ACTIVE_CLAIMS
from tests.support.builders import Team
from tests.support.matches import add_match

ACTIONS = ["confirm", "dismiss", "restore"]


def test_confirm_claims_the_voter(team, builder):
    voter = team.add_voter()
    match = add_match(team, voter)

    response = team.volunteer.post(f"/matches/{match.id}/confirm")

    assert response.json()["status"] == "confirmed"
    assert builder.reload_row(voter).claimed_by == team.volunteer.id


def test_confirm_succeeds_when_the_user_already_holds_the_claim(team):
    match = add_match(team, team.add_voter(claimed_by=team.volunteer.id))

    assert team.volunteer.post(f"/matches/{match.id}/confirm").json()["status"] == "confirmed"


def test_match_stays_suggested_when_another_user_holds_the_claim(team, builder):
    match = add_match(team, team.add_voter(claimed_by=team.manager.id))

    response = team.volunteer.post(f"/matches/{match.id}/confirm")

    assert response.status_code == 409
    assert response.json()["message"] == "Already claimed by another volunteer"
    assert builder.reload_row(match).status == MatchStatus.SUGGESTED


def test_match_stays_suggested_at_the_claim_limit(team, builder):
    team.add_voters(MAX_ACTIVE_CLAIMS, claimed_by=team.volunteer.id)
    match = add_match(team, team.add_voter())

    response = team.volunteer.post(f"/matches/{match.id}/confirm")

    assert response.status_code == 409
    assert builder.reload_row(match).status == MatchStatus.SUGGESTED


def test_dismiss_stores_the_status(team, builder):
    match = add_match(team, team.add_voter())

    team.volunteer.post(f"/matches/{match.id}/dismiss")

    assert builder.reload_row(match).status == MatchStatus.DISMISSED


def test_restore_makes_a_dismissed_match_suggested(team, builder):
    match = add_match(team, team.add_voter(), status=MatchStatus.DISMISSED)

    team.volunteer.post(f"/matches/{match.id}/restore")

    assert builder.reload_row(match).status == MatchStatus.SUGGESTED


@pytest.mark.parametrize("action", ACTIONS)
def test_manager_gets_404_for_a_volunteers_match(team, action):
    match = add_match(team, team.add_voter())

    assert team.manager.post(f"/matches/{match.id}/{action}").status_code == 404


@pytest.mark.parametrize("action", ACTIONS)
def test_review_is_refused_in_a_closed_election(team, builder, action):
    match = add_match(team, team.add_voter())
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    response = team.volunteer.post(f"/matches/{match.id}/{action}")

    assert response.json()["errorCode"] == "election_closed"


def test_delete_removes_the_users_matches_in_every_campaign(team, builder):
    other_team = Team(builder)
    user_id = team.volunteer.id
    builder.insert_row(
        Membership(campaign_id=other_team.campaign.id, user_id=user_id, role=Role.VOLUNTEER)
    )
    add_match(other_team, other_team.add_voter(), user_id=user_id)
    for status in MatchStatus:
        add_match(team, team.add_voter(), status=status)

    team.volunteer.delete("/matches")

    assert builder.find_rows(ContactMatch, user_id=user_id) == []


def test_delete_removes_matches_of_a_closed_election(team, builder):
    add_match(team, team.add_voter())
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    team.volunteer.delete("/matches")

    assert builder.find_rows(ContactMatch, user_id=team.volunteer.id) == []


def test_delete_keeps_claims(team, builder):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    add_match(team, voter, status=MatchStatus.CONFIRMED)

    team.volunteer.delete("/matches").raise_for_status()

    assert builder.reload_row(voter).claimed_by == team.volunteer.id


def test_delete_keeps_other_users_matches(team, builder):
    add_match(team, team.add_voter())

    team.manager.delete("/matches").raise_for_status()

    assert len(builder.find_rows(ContactMatch, user_id=team.volunteer.id)) == 1
