import csv
import io
from datetime import UTC, date, datetime

import pytest

from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.exports import csv_stream
from tests.support.builders import Team
from tests.support.imports import import_lines, list_stored_voters, upload_file
from tests.support.matches import add_match

EXPORT_URLS = ["/voters/export", "/outreach/export"]
IMPORT_HEADER = (
    "externalId,firstName,lastName,phone,addressLine,city,postalCode,precinct,"
    "supportLevel,doNotContact"
)
COLUMN_MAPPING = {field: [index] for index, field in enumerate(IMPORT_HEADER.split(","))}


def request_export(team, url="/voters/export", *, actor=None, **params):
    return (actor or team.manager).get(url, params={"electionId": str(team.election.id), **params})


def read_export(team, url="/voters/export", **params):
    content = request_export(team, url, **params).raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def import_varied_voters(team):
    import_lines(
        team,
        IMPORT_HEADER,
        '007,Zoë,O\'Neil,2025550117,"9 ""Fir"" Ln, Apt 2",Salem,01970,004,2,moved',
        ",=1+1,@Cole|x,+447700900123,,,,-4,,",
    ).raise_for_status()


def test_voter_export_applies_the_filter(team):
    team.add_voter(last_name="Abbott", precinct="4")
    team.add_voter(last_name="Baines", precinct="5")
    team.add_voter(last_name="Cole", precinct="6")

    rows = read_export(team, precinct=["4", "6"])

    assert [row["Last name"] for row in rows] == ["Abbott", "Cole"]


def test_voter_export_has_the_campaigns_work(team):
    team.add_voter(outreach_support_level=4, claimed_by=team.volunteer.id, has_voted=True)

    [row] = read_export(team)

    expected = {"Support level": "4 - Lean support", "Claimed by": "Priya Nair", "Voted": "yes"}
    assert expected.items() <= row.items()


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_export_starts_with_a_byte_order_mark(team, url):
    assert request_export(team, url).content.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_formulas_are_neutralized(team, url):
    team.add_outreach(team.add_voter(last_name="=1+1"))

    assert read_export(team, url)[0]["Last name"] == "'=1+1"


@pytest.mark.parametrize("url", EXPORT_URLS)
@pytest.mark.parametrize("row_count", [4, 5])
def test_batches_cover_rows_with_equal_sort_values_once(team, monkeypatch, url, row_count):
    monkeypatch.setattr(csv_stream, "BATCH_SIZE", 2)
    external_ids, occurred_at = [str(index) for index in range(row_count)], get_now()
    for external_id in external_ids:
        team.add_outreach(team.add_voter(external_id=external_id), occurred_at=occurred_at)

    assert sorted(row["Voter ID"] for row in read_export(team, url)) == external_ids


def test_voter_export_imports_into_another_campaign_unchanged(team, builder):
    import_varied_voters(team)
    content, other_team = request_export(team).content, Team(builder)

    upload_file(other_team.manager, other_team.election, content, columnMapping=COLUMN_MAPPING)

    assert len(list_stored_voters(other_team)) == 2
    assert request_export(other_team).content == content


def test_voter_export_imports_into_its_own_election_unchanged(team):
    import_varied_voters(team)
    content = request_export(team).content

    response = upload_file(team.manager, team.election, content, columnMapping=COLUMN_MAPPING)

    assert (response.json()["updatedCount"], response.json()["issues"]) == (2, [])
    assert request_export(team).content == content


def test_exported_outreach_support_does_not_become_imported_support(team):
    team.add_voter(external_id="7", outreach_support_level=4)
    content = request_export(team).content

    upload_file(team.manager, team.election, content, columnMapping=COLUMN_MAPPING)

    assert [voter.imported_support_level for voter in list_stored_voters(team)] == [None]


def test_outreach_export_describes_an_entry_in_the_campaigns_time_zone(team):
    team.add_outreach(
        team.add_voter(external_id="7"),
        user_id=None,
        occurred_at=datetime(2027, 10, 15, 2, 30, tzinfo=UTC),
        result="left_message",
        follow_up_date=date(2027, 10, 20),
        note='Said "later",\nthen left',
    )

    [row] = read_export(team, "/outreach/export")

    expected = {
        "Time": "2027-10-14 22:30",
        "Volunteer": "Deleted volunteer",
        "Result": "left message",
        "Follow-up date": "2027-10-20",
        "Note": 'Said "later",\nthen left',
    }
    assert expected.items() <= row.items()


def test_outreach_export_omits_voided_entries(team):
    team.add_outreach(team.add_voter(), voided_at=get_now())

    assert read_export(team, "/outreach/export") == []


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_export_omits_other_elections(team, url):
    team.add_outreach(team.add_voter(election_id=team.add_election().id))

    assert read_export(team, url) == []


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_closed_election_can_be_exported(team, url):
    team.builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert request_export(team, url).status_code == 200


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_volunteer_cannot_export(team, url):
    assert request_export(team, url, actor=team.volunteer).status_code == 403


@pytest.mark.parametrize("url", EXPORT_URLS)
def test_contact_match_does_not_change_the_export(team, url):
    voter = team.add_voter()
    team.add_outreach(voter)
    expected_rows = read_export(team, url)

    add_match(team, voter)

    assert read_export(team, url) == expected_rows
