from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.notifications.models import Notification, NotificationType
from kinvass.outreach.models import EndedPermission
from kinvass.voters.claims import release_member_claims
from kinvass.voters.models import Voter
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently


def claim_voter(actor, voter):
    return actor.post(f"/voters/{voter.id}/claim")


def release_voter(actor, voter):
    return actor.post(f"/voters/{voter.id}/release")


def test_claim_returns_claimed_voter(team):
    body = claim_voter(team.volunteer, team.add_voter()).json()

    assert body["claimedBy"] == str(team.volunteer.id)
    assert body["claimedByName"] == "Priya Nair"


def test_claim_returns_409_when_voter_is_claimed(team):
    response = claim_voter(team.manager, team.add_voter(claimed_by=team.volunteer.id))

    assert response.status_code == 409
    assert response.json()["message"] == "Already claimed by another volunteer"


def test_repeated_claim_changes_nothing(team):
    voter = team.add_voter()
    first_response = claim_voter(team.volunteer, voter)

    second_response = claim_voter(team.volunteer, voter)

    assert second_response.status_code == 200
    assert second_response.json() == first_response.json()


def test_50_concurrent_claims_give_one_success(builder, team):
    voter = team.add_voter()
    volunteers = [team.add_member() for _ in range(50)]

    responses = run_concurrently([partial(claim_voter, actor, voter) for actor in volunteers])

    status_codes = [response.status_code for response in responses]
    assert Counter(status_codes) == {200: 1, 409: 49}
    assert builder.reload_row(voter).claimed_by == volunteers[status_codes.index(200)].id


@pytest.mark.parametrize("held_count", [199, 190])
def test_concurrent_claims_in_two_elections_never_exceed_200(builder, team, held_count):
    team.add_voters(held_count, claimed_by=team.volunteer.id)
    voters = team.add_voters(15) + team.add_voters(15, election_id=team.add_election().id)

    responses = run_concurrently([partial(claim_voter, team.volunteer, voter) for voter in voters])

    success_count = 200 - held_count
    status_counts = Counter(response.status_code for response in responses)
    assert status_counts == {200: success_count, 409: len(voters) - success_count}
    assert len(builder.find_rows(Voter, claimed_by=team.volunteer.id)) == 200


def test_claim_201_is_refused_with_the_limit(team):
    team.add_voters(200, claimed_by=team.volunteer.id)

    response = claim_voter(team.volunteer, team.add_voter())

    assert response.status_code == 409
    assert "200 claims" in response.json()["message"]


def test_repeated_claim_succeeds_at_the_limit(team):
    voters = team.add_voters(200, claimed_by=team.volunteer.id)

    assert claim_voter(team.volunteer, voters[0]).status_code == 200


def test_limit_ignores_closed_elections(team):
    closed_election = team.add_election(status=ElectionStatus.CLOSED)
    team.add_voters(200, election_id=closed_election.id, claimed_by=team.volunteer.id)

    assert claim_voter(team.volunteer, team.add_voter()).status_code == 200


def test_limit_ignores_other_campaigns(builder, team):
    Team(builder).add_voters(200, claimed_by=team.volunteer.id)

    assert claim_voter(team.volunteer, team.add_voter()).status_code == 200


@pytest.mark.parametrize("send_request", [claim_voter, release_voter])
def test_closed_election_freezes_claims(builder, team, send_request):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert send_request(team.volunteer, voter).json()["errorCode"] == "election_closed"


def test_volunteer_releases_own_claim_without_notification(builder, team):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    body = release_voter(team.volunteer, voter).json()

    assert (body["claimedBy"], body["claimedAt"]) == (None, None)
    assert builder.find_rows(Notification, user_id=team.volunteer.id) == []


def test_volunteer_cannot_release_other_claim(team):
    response = release_voter(team.volunteer, team.add_voter(claimed_by=team.manager.id))

    assert response.status_code == 403


def test_release_of_unclaimed_voter_succeeds(team):
    assert release_voter(team.volunteer, team.add_voter()).status_code == 200


def test_manager_release_notifies_holder_without_voter_name(builder, team):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    release_voter(team.manager, voter)

    [notification] = builder.find_rows(Notification, user_id=team.volunteer.id)
    assert (notification.type, notification.ref_id) == (NotificationType.CLAIM_RELEASED, voter.id)
    assert voter.last_name not in notification.title + notification.body


def test_release_records_end_of_holder_permission(builder, team):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    release_voter(team.manager, voter)

    [permission] = builder.find_rows(EndedPermission, voter_id=voter.id)
    assert permission.user_id == team.volunteer.id


def test_member_release_covers_closed_elections_of_one_campaign(builder, team):
    user_id = team.volunteer.id
    closed_election = team.add_election(status=ElectionStatus.CLOSED)
    team.add_voter(claimed_by=user_id)
    team.add_voter(claimed_by=user_id, election_id=closed_election.id)
    other_campaign_voter = Team(builder).add_voter(claimed_by=user_id)

    with builder.begin_session() as session:
        release_member_claims(session, campaign_id=team.campaign.id, user_id=user_id)

    [claimed_voter] = builder.find_rows(Voter, claimed_by=user_id)
    assert claimed_voter.id == other_campaign_voter.id


@pytest.mark.parametrize(
    ("claim_age_days", "contact_age_days", "expected"),
    [(13.99, None, False), (14, None, True), (30, 13, False), (30, 14, True), (1, 30, False)],
)
def test_claim_is_stale_14_days_after_last_activity(
    team, claim_age_days, contact_age_days, expected
):
    voter = team.add_voter(
        claimed_by=team.volunteer.id,
        claimed_at=get_now() - timedelta(days=claim_age_days),
        last_contact_at=contact_age_days and get_now() - timedelta(days=contact_age_days),
    )

    assert team.manager.get(f"/voters/{voter.id}").json()["isClaimStale"] is expected
