import pytest

from tests.support.imports import get_issue_rows, import_lines, list_stored_voters

pytestmark = pytest.mark.usefixtures("each_lookup_method")

HEADER = "externalId,firstName,lastName,phone"


def test_colliding_id_does_not_overwrite_a_voter_when_neither_has_an_address(team):
    import_lines(team, HEADER, "1,Grace,Abbott,2025550143")

    response = import_lines(team, HEADER, "1,Omar,Haddad,2025550178")

    assert get_issue_rows(response) == {"id_conflict": [2]}


def test_new_last_name_updates_a_voter_without_an_address(team):
    import_lines(team, HEADER, "1,Grace,Abbott,2025550143")

    import_lines(team, HEADER, "1,Grace,Haddad,2025550178")

    assert [voter.last_name for voter in list_stored_voters(team)] == ["Haddad"]
