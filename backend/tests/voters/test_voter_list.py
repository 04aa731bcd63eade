from datetime import UTC, datetime, timedelta

import pytest

from kinvass.clock import get_now
from kinvass.voters import listing
from kinvass.voters.models import OutreachResult
from tests.support.builders import Team


def list_voters(team, **params):
    return team.volunteer.get("/voters", params={"electionId": team.election.id, **params}).json()


def list_last_names(team, **params):
    return [item["lastName"] for item in list_voters(team, **params)["items"]]


def list_all_pages(team, **params):
    pages = [list_voters(team, **params)]
    while pages[-1]["nextCursor"]:
        pages.append(list_voters(team, **params, cursor=pages[-1]["nextCursor"]))
    return pages


def test_list_sorts_by_last_name_ignoring_case_and_accents(team):
    for last_name in ["baines", "ANDERSON", "Álvarez"]:
        team.add_voter(last_name=last_name)

    assert list_last_names(team) == ["Álvarez", "ANDERSON", "baines"]


def test_list_rows_have_no_phone_number(team):
    team.add_voter(phone_e164="+12025550143")

    [item] = list_voters(team)["items"]

    assert "2025550143" not in str(item)


def test_list_omits_other_elections(team):
    team.add_voter(election_id=team.add_election().id)

    assert list_voters(team) == {"items": [], "nextCursor": None, "totalCount": 0}


def test_pages_cover_namesakes_once(team):
    voters = team.add_voters(7)

    pages = list_all_pages(team, limit=3)

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == sorted(str(voter.id) for voter in voters)


def test_only_first_page_has_total_count(team):
    team.add_voters(5)

    assert [page["totalCount"] for page in list_all_pages(team, limit=3)] == [5, None]


def test_pages_cover_matches_beyond_the_probed_rows(team):
    team.add_voter(last_name="Abbott", is_priority=True)
    team.add_voters(2 * listing.PROBED_ROWS_PER_ITEM, last_name="Baines")
    team.add_voters(4, last_name="Young", is_priority=True)

    pages = list_all_pages(team, isPriority=True, limit=2)

    last_names = [item["lastName"] for page in pages for item in page["items"]]
    assert last_names == ["Abbott"] + ["Young"] * 4
    assert pages[0]["totalCount"] == 5


def test_malformed_cursor_returns_field_error(team):
    assert "cursor" in list_voters(team, cursor="not a cursor")["fieldErrors"]


@pytest.mark.parametrize(
    ("params", "matching_values", "other_values"),
    [
        ({"precinct": ["4-A", "4-B"]}, {"precinct": "4-B"}, {"precinct": "4-C"}),
        ({"supportLevel": [4, 5]}, {"outreach_support_level": 4}, {"imported_support_level": 3}),
        ({"supportLevel": [0]}, {}, {"imported_support_level": 3}),
        ({"isContacted": True}, {"contact_count": 1}, {}),
        ({"isContacted": False}, {}, {"contact_count": 1}),
        ({"lastResult": "refused"}, {"last_result": OutreachResult.REFUSED}, {}),
        ({"hasPhone": True}, {"phone_e164": "+12025550143"}, {}),
        ({"hasPhone": False}, {}, {"phone_e164": "+12025550143"}),
        ({"isPriority": True}, {"is_priority": True}, {}),
        ({"hasVoted": False}, {}, {"has_voted": True}),
        (
            {"supportLevel": [4, 5], "hasVoted": False},
            {"imported_support_level": 5},
            {"imported_support_level": 5, "has_voted": True},
        ),
    ],
    ids=str,
)
def test_filter_selects_matching_voter(team, params, matching_values, other_values):
    team.add_voter(last_name="Matching", **matching_values)
    team.add_voter(last_name="Other", **other_values)

    assert list_last_names(team, **params) == ["Matching"]


@pytest.mark.parametrize(
    ("claim_status", "expected_names"),
    [
        ("unclaimed", ["Unclaimed"]),
        ("claimed", ["Mine", "Stale"]),
        ("mine", ["Mine"]),
        ("stale", ["Stale"]),
    ],
)
def test_claim_status_filter(team, claim_status, expected_names):
    team.add_voter(last_name="Unclaimed")
    team.add_voter(last_name="Mine", claimed_by=team.volunteer.id)
    team.add_voter(
        last_name="Stale", claimed_by=team.manager.id, claimed_at=get_now() - timedelta(days=15)
    )

    assert list_last_names(team, claimStatus=claim_status) == expected_names


def test_do_not_contact_filter(team):
    voter = team.add_voter(last_name="Restricted")
    team.add_voter(last_name="Other")
    team.volunteer.put(f"/voters/{voter.id}/do-not-contact", json={"reason": "moved"})

    assert list_last_names(team, isDoNotContact=True) == ["Restricted"]
    assert list_last_names(team, isDoNotContact=False) == ["Other"]


def test_last_contact_before_uses_campaign_time_zone(team):
    # Midnight in New York is 04:00 UTC on this date.
    team.add_voter(last_name="Before", last_contact_at=datetime(2026, 10, 2, 3, 59, tzinfo=UTC))
    team.add_voter(last_name="After", last_contact_at=datetime(2026, 10, 2, 4, 0, tzinfo=UTC))

    assert list_last_names(team, lastContactBefore="2026-10-02") == ["Before"]


def test_precincts_have_voter_counts(team):
    team.add_voters(2, precinct="4-B")
    team.add_voter(precinct="4-A")
    team.add_voter()

    response = team.volunteer.get("/voters/precincts", params={"electionId": team.election.id})

    assert response.json() == {
        "items": [{"name": "4-A", "voterCount": 1}, {"name": "4-B", "voterCount": 2}],
        "isTruncated": False,
    }


def test_precinct_list_reports_truncation(team, monkeypatch):
    monkeypatch.setattr(listing, "MAX_PRECINCTS", 1)
    team.add_voter(precinct="4-A")
    team.add_voter(precinct="4-B")

    response = team.volunteer.get("/voters/precincts", params={"electionId": team.election.id})

    assert response.json() == {"items": [{"name": "4-A", "voterCount": 1}], "isTruncated": True}


@pytest.mark.parametrize("path", ["/voters", "/voters/precincts"])
def test_other_campaign_gets_404(builder, team, path):
    response = Team(builder).manager.get(path, params={"electionId": team.election.id})

    assert response.status_code == 404
