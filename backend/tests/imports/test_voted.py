import pytest

from kinvass.elections.models import ElectionStatus
from tests.support.imports import get_issue_rows, import_lines, list_stored_voters

pytestmark = pytest.mark.usefixtures("each_lookup_method")


def import_voted_ids(team, *lines, **options):
    return import_lines(team, "externalId,county", *lines, url="/voters/import-voted", **options)


def list_voted_ids(team, election=None):
    return [voter.external_id for voter in list_stored_voters(team, election) if voter.has_voted]


def test_only_listed_voters_are_marked(team):
    team.add_voter(external_id="7")
    team.add_voter(external_id="8")

    result = import_voted_ids(team, "7").json()

    assert (result["markedCount"], result["skippedCount"]) == (1, 0)
    assert list_voted_ids(team) == ["7"]


def test_voter_who_was_marked_is_counted_separately(team):
    team.add_voter(external_id="7", has_voted=True)

    result = import_voted_ids(team, "7").json()

    assert (result["markedCount"], result["alreadyMarkedCount"]) == (0, 1)


def test_unusable_rows_are_reported(team):
    team.add_voter(external_id="7")

    response = import_voted_ids(team, "7", "7", "8", ",Wake")

    assert get_issue_rows(response) == {"duplicate": [3], "unknown_id": [4], "missing_id": [5]}


@pytest.mark.parametrize("listed_id", ["48213", "48213.0", "000048213"])
def test_id_that_a_spreadsheet_reformatted_matches(team, listed_id):
    team.add_voter(external_id="0048213")

    import_voted_ids(team, listed_id)

    assert list_voted_ids(team) == ["0048213"]


def test_stored_ids_that_differ_only_in_zeros_match_exactly(team):
    team.add_voter(external_id="07")
    team.add_voter(external_id="7")

    import_voted_ids(team, "7")

    assert list_voted_ids(team) == ["7"]


def test_other_elections_are_not_changed(team):
    election = team.add_election()
    team.add_voter(external_id="7")
    team.add_voter(external_id="7", election_id=election.id)

    import_voted_ids(team, "7").raise_for_status()

    assert list_voted_ids(team, election) == []


def test_volunteer_cannot_import(team):
    assert import_voted_ids(team, "7", actor=team.volunteer).status_code == 403


def test_closed_election_refuses_the_file(team):
    election = team.add_election(status=ElectionStatus.CLOSED)

    assert import_voted_ids(team, "7", election=election).status_code == 409
