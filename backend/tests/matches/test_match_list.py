import pytest

from kinvass.matches.models import MatchStatus
from kinvass.restrictions.models import DoNotContact, DoNotContactReason
from tests.support.matches import add_match


def get_page(actor, election, **params):
    return actor.get("/matches", params={"electionId": election.id, **params}).json()


def get_summary(team):
    return team.volunteer.get("/matches/summary", params={"electionId": team.election.id}).json()


def get_last_names(page):
    return [match["voter"]["lastName"] for match in page["items"]]


def test_priority_voters_rank_first_across_pages(team):
    for last_name, is_priority in [("Baines", False), ("Young", True), ("Abbott", False)]:
        add_match(team, team.add_voter(last_name=last_name, is_priority=is_priority))

    first_page = get_page(team.volunteer, team.election, limit=2)
    second_page = get_page(team.volunteer, team.election, cursor=first_page["nextCursor"])

    assert get_last_names(first_page) + get_last_names(second_page) == ["Young", "Abbott", "Baines"]


def test_list_filters_by_status(team):
    add_match(team, team.add_voter(last_name="Abbott"))
    add_match(team, team.add_voter(last_name="Baines"), status=MatchStatus.DISMISSED)

    assert get_last_names(get_page(team.volunteer, team.election, status="dismissed")) == ["Baines"]


def test_list_omits_matches_of_other_elections(team):
    add_match(team, team.add_voter(election_id=team.add_election().id))

    assert get_page(team.volunteer, team.election)["items"] == []


def test_manager_cannot_list_a_volunteers_matches(team):
    add_match(team, team.add_voter())

    assert get_page(team.manager, team.election)["items"] == []


def test_list_rows_carry_no_phone_number(team):
    add_match(team, team.add_voter(phone_e164="+12025550143"))

    [match] = get_page(team.volunteer, team.election)["items"]

    assert "2025550143" not in str(match)


def test_suggestions_omit_a_do_not_contact_voter(team, builder):
    voter = team.add_voter()
    add_match(team, voter)
    builder.insert_row(
        DoNotContact(
            campaign_id=team.campaign.id,
            person_key=voter.person_key,
            reason=DoNotContactReason.ASKED,
        )
    )

    assert get_page(team.volunteer, team.election, status="suggested")["items"] == []


def test_confirmed_match_stays_listed_after_the_voter_has_voted(team):
    add_match(team, team.add_voter(has_voted=True), status=MatchStatus.CONFIRMED)

    assert get_page(team.volunteer, team.election, status="confirmed")["totalCount"] == 1


def test_summary_counts_the_matches_of_each_status(team):
    for voter in team.add_voters(2):
        add_match(team, voter)
    add_match(team, team.add_voter(), status=MatchStatus.CONFIRMED)

    summary = get_summary(team)

    assert [summary[f"{status}Count"] for status in MatchStatus] == [2, 1, 0]


def test_summary_reports_an_election_without_voters(team):
    assert get_summary(team)["hasVoters"] is False


@pytest.mark.parametrize(("phone_e164", "expected"), [(None, False), ("+12025550143", True)])
def test_summary_reports_whether_any_voter_has_a_phone_number(team, phone_e164, expected):
    team.add_voter(phone_e164=phone_e164)

    assert get_summary(team)["hasPhoneNumbers"] is expected
