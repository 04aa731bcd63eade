import json
from pathlib import Path

import pytest
from hypothesis import given, strategies

from tests.support.builders import Builder, Team

FIXTURE_PATH = Path(__file__).parents[3] / "dev/fixtures/search_cases.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def search_team(shared_client):
    return Team(Builder(shared_client))


@pytest.fixture(scope="module")
def voter_ids(search_team):
    voters = [
        search_team.add_voter(
            first_name=voter["firstName"],
            last_name=voter["lastName"],
            address_line=voter["addressLine"],
            phone_e164=voter["phoneE164"],
        )
        for voter in FIXTURE["voters"]
    ]
    return [str(voter.id) for voter in voters]


def search_voters(team, search):
    return team.volunteer.get("/voters", params={"electionId": team.election.id, "search": search})


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["search"])
def test_search_returns_expected_voters(search_team, voter_ids, case):
    items = search_voters(search_team, case["search"]).json()["items"]

    assert sorted(voter_ids.index(item["id"]) for item in items) == case["expectedIndexes"]


@given(search=strategies.text(strategies.characters(codec="utf-8", min_codepoint=1), max_size=100))
def test_search_accepts_any_text(search_team, search):
    assert search_voters(search_team, search).status_code == 200


@pytest.mark.parametrize("search", ["a" * 101, "a\0b"], ids=["too_long", "nul_character"])
def test_invalid_search_returns_field_error(search_team, search):
    response = search_voters(search_team, search)

    assert response.status_code == 422
    assert "search" in response.json()["fieldErrors"]
