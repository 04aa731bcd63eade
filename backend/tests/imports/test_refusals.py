import gzip

import pytest

from kinvass.elections.models import ElectionStatus
from kinvass.imports import service
from kinvass.imports.router import MAX_UPLOAD_SIZE
from tests.support.builders import Team
from tests.support.imports import import_lines, list_stored_voters, upload_file

FILES_BY_MESSAGE = {
    "no rows": b"name\n\n",
    "has no rows": b"",
    "a workbook or a ZIP file": b"PK\x03\x04\x14\x00",
    "an Excel workbook": b"\xd0\xcf\x11\xe0\xa1\xb1",
    "a compressed file": gzip.compress(b"name\nAbbott"),
    "a PDF": b"%PDF-1.7\n",
    "isn't text": bytes(range(256)),
    "Row 3 has a quotation mark": b'name\nAbbott\n"Baines\nCole\n',
    "Row 2 has a quotation mark": b'name\n"Baines\nCole\n"Diaz"\n',
    "Row 4 has a quotation mark": b'name\nAbbott\nBaines\n"Cole',
    "more than 50,000 rows": b"name\n" + b"Abbott\n" * 50_001,
    "more than 1,000 columns": b"name" + b",other" * 1000 + b"\nAbbott",
    "more than 100,000 characters": b"name\n" + b"Abbott " * 20_000,
}


@pytest.mark.parametrize("message", FILES_BY_MESSAGE)
def test_unreadable_file_is_refused_with_its_cause(team, message):
    content = FILES_BY_MESSAGE[message]

    response = upload_file(team.manager, team.election, content, columnMapping={"lastName": [0]})

    assert (response.status_code, response.json()["errorCode"]) == (422, "invalid_file")
    assert message in response.json()["message"]
    assert list_stored_voters(team) == []


def test_file_of_50000_rows_is_accepted(team):
    result = import_lines(team, "lastName", *["Abbott"] * 50_000).json()

    assert (result["importedCount"], result["skippedCount"]) == (1, 49_999)


def test_file_over_100_mb_is_refused(team):
    content = bytes(MAX_UPLOAD_SIZE)

    response = upload_file(team.manager, team.election, content, columnMapping={"lastName": [0]})

    assert response.status_code == 413
    assert "100 MB" in response.json()["message"]


@pytest.mark.parametrize(
    "options",
    [
        {"columnMapping": {"firstName": [0]}},
        {"columnMapping": {"lastName": [-1]}},
        {"columnMapping": {"lastName": [1]}},
        {"columnMapping": {"lastName": [0] * 21, "phone": [0] * 20}},
        {"columnMapping": None},
        {"delimiter": '"'},
        {"headerRowIndex": 5},
    ],
    ids=str,
)
def test_invalid_options_are_refused(team, options):
    assert import_lines(team, "lastName", "Abbott", **options).status_code == 422


def test_id_that_a_spreadsheet_rounded_is_refused(team):
    response = import_lines(team, "externalId,lastName", "7,Abbott", "1.23457E+11,Baines")

    assert "rounded the voter ID in row 3" in response.json()["message"]
    assert list_stored_voters(team) == []


def test_volunteer_cannot_import(team):
    assert import_lines(team, "lastName", "Abbott", actor=team.volunteer).status_code == 403


def test_election_of_another_campaign_is_not_found(team, builder):
    response = import_lines(team, "lastName", "Abbott", election=Team(builder).election)

    assert response.status_code == 404


def test_closed_election_refuses_an_import(team):
    election = team.add_election(status=ElectionStatus.CLOSED)

    assert import_lines(team, "lastName", "Abbott", election=election).status_code == 409


def test_failure_after_the_insert_writes_nothing(team, monkeypatch):
    def fail_to_publish(*arguments, **options):
        raise RuntimeError("publish failed")

    monkeypatch.setattr(service, "publish_campaign_event", fail_to_publish)

    with pytest.raises(RuntimeError):
        import_lines(team, "lastName", "Abbott")
    assert list_stored_voters(team) == []


@pytest.mark.parametrize(
    "content",
    [
        "\n".join(["name", *["Петров", "Иванов"] * 5]).encode("cp1251"),
        "name\nMuñoz\n".encode() * 50 + "Zoë\n".encode("cp1252"),
        "name\nAbbott\n".encode("utf-16-le"),
    ],
    ids=["windows-1251", "mixed encodings", "utf-16 without a byte order mark"],
)
def test_unsupported_encoding_is_refused(team, content):
    response = upload_file(team.manager, team.election, content, columnMapping={"lastName": [0]})

    assert "isn't text" in response.json()["message"]
