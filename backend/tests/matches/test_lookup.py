from functools import partial

import pytest

from kinvass.elections.models import ElectionStatus
from kinvass.matches.lookup import MAX_HASHES_PER_DAY
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.matches.schemas import MAX_HASHES_PER_REQUEST
from kinvass.notifications.models import Notification, NotificationType
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently
from tests.support.matches import add_match, look_up_hashes, look_up_phones

PHONE = "+12025550143"
PHONE_HASH = "54af34308301e43f00650baaeb6cf4925b942201d74191b26d48292cfec907fd"
OTHER_PHONE = "+12025550144"
UNKNOWN_PHONE = "+12025550199"


def find_matches(team):
    return team.builder.find_rows(ContactMatch, user_id=team.volunteer.id)


def find_notifications(team):
    return team.builder.find_rows(Notification, user_id=team.volunteer.id)


def exhaust_daily_quota(team):
    for _ in range(MAX_HASHES_PER_DAY // MAX_HASHES_PER_REQUEST):
        phones = [UNKNOWN_PHONE] * MAX_HASHES_PER_REQUEST
        look_up_phones(team.volunteer, team.election, phones).raise_for_status()


def test_lookup_returns_one_list_per_hash_in_order(team):
    voter = team.add_voter(phone_e164=PHONE)
    other_voter = team.add_voter(phone_e164=OTHER_PHONE)

    response = look_up_phones(team.volunteer, team.election, [OTHER_PHONE, UNKNOWN_PHONE, PHONE])

    assert response.json() == {"voterIds": [[str(other_voter.id)], [], [str(voter.id)]]}


@pytest.mark.parametrize("phone_hash", [PHONE_HASH, PHONE_HASH.upper()])
def test_lookup_accepts_hex_digits_in_either_case(team, phone_hash):
    voter = team.add_voter(phone_e164=PHONE)

    response = look_up_hashes(team.volunteer, team.election, [phone_hash])

    assert response.json()["voterIds"] == [[str(voter.id)]]


def test_shared_number_gives_one_suggestion_per_voter(team):
    voters = team.add_voters(3, phone_e164=PHONE)

    look_up_phones(team.volunteer, team.election, [PHONE])

    assert {(match.voter_id, match.status) for match in find_matches(team)} == {
        (voter.id, MatchStatus.SUGGESTED) for voter in voters
    }


def test_repeated_hash_is_answered_at_each_index(team):
    voter = team.add_voter(phone_e164=PHONE)

    response = look_up_phones(team.volunteer, team.election, [PHONE, PHONE])

    assert response.json()["voterIds"] == [[str(voter.id)], [str(voter.id)]]


def test_concurrent_lookups_create_one_match(team):
    team.add_voter(phone_e164=PHONE)

    responses = run_concurrently(
        [partial(look_up_phones, team.volunteer, team.election, [PHONE])] * 6
    )

    assert {response.status_code for response in responses} == {200}
    assert len(find_matches(team)) == 1


def test_lookup_ignores_voters_of_other_elections(team, builder):
    team.add_voter(phone_e164=PHONE, election_id=team.add_election().id)
    Team(builder).add_voter(phone_e164=PHONE)

    response = look_up_phones(team.volunteer, team.election, [PHONE])

    assert response.json()["voterIds"] == [[]]


@pytest.mark.parametrize("status", [MatchStatus.DISMISSED, MatchStatus.CONFIRMED])
def test_repeated_lookup_keeps_the_reviewed_status(team, status):
    add_match(team, team.add_voter(phone_e164=PHONE), status=status)

    look_up_phones(team.volunteer, team.election, [PHONE]).raise_for_status()

    assert [match.status for match in find_matches(team)] == [status]


def test_lookup_does_not_suggest_a_voter_who_has_voted(team):
    team.add_voter(phone_e164=PHONE, has_voted=True)

    look_up_phones(team.volunteer, team.election, [PHONE]).raise_for_status()

    assert find_matches(team) == []


def test_new_matches_produce_one_notification_without_voter_names(team):
    team.add_voters(2, phone_e164=PHONE)

    look_up_phones(team.volunteer, team.election, [PHONE])

    assert [(row.type, row.title, row.body) for row in find_notifications(team)] == [
        (
            NotificationType.MATCH_FOUND,
            "2 new contact matches",
            "See who you know on the voter list for General election.",
        )
    ]


def test_existing_matches_produce_no_notification(team):
    add_match(team, team.add_voter(phone_e164=PHONE))

    look_up_phones(team.volunteer, team.election, [PHONE]).raise_for_status()

    assert find_notifications(team) == []


def test_should_notify_false_suppresses_the_notification(team):
    team.add_voter(phone_e164=PHONE)

    look_up_phones(team.volunteer, team.election, [PHONE], shouldNotify=False).raise_for_status()

    assert find_notifications(team) == []


def test_lookup_returns_409_in_a_closed_election(team):
    election = team.add_election(status=ElectionStatus.CLOSED)

    response = look_up_phones(team.volunteer, election, [PHONE])

    assert (response.status_code, response.json()["errorCode"]) == (409, "election_closed")


@pytest.mark.parametrize("value", [PHONE, "", "g" * 64, PHONE_HASH[:-1], PHONE_HASH + "\n", None])
def test_lookup_rejects_a_value_that_is_not_a_sha256_digest(team, value):
    assert look_up_hashes(team.volunteer, team.election, [value]).status_code == 422


def test_lookup_above_the_request_limit_names_the_limit_and_writes_nothing(team):
    team.add_voter(phone_e164=PHONE)

    response = look_up_phones(team.volunteer, team.election, [PHONE] * (MAX_HASHES_PER_REQUEST + 1))

    assert response.status_code == 422
    assert "5,000" in response.json()["message"]
    assert find_matches(team) == []


def test_lookup_above_the_daily_limit_names_the_limit_and_writes_nothing(team):
    team.add_voter(phone_e164=PHONE)
    exhaust_daily_quota(team)

    response = look_up_phones(team.volunteer, team.election, [PHONE])

    assert response.status_code == 429
    assert "100,000" in response.json()["message"]
    assert find_matches(team) == []


def test_daily_limit_applies_per_user(team):
    exhaust_daily_quota(team)

    assert look_up_phones(team.manager, team.election, [PHONE]).status_code == 200
