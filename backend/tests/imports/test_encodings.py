import pytest

from tests.support.imports import list_stored_voters, upload_file

COLUMN_MAPPING = {"firstName": [0], "lastName": [1]}
ASCII_LINES = b"First,Last\n" + b"Grace,Abbott\n" * 200


@pytest.mark.parametrize("last_name", ["Muñoz", "O\u2019Neil", "Žižek", "JOÃO", "Größe"])
def test_windows_1252_name_is_imported(team, last_name):
    content = ASCII_LINES + f"Ana,{last_name}\n".encode("cp1252")

    upload_file(team.manager, team.election, content, columnMapping=COLUMN_MAPPING)

    assert list_stored_voters(team)[1].last_name.split() == last_name.split()
