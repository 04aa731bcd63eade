"""Rows that find their voter although neither the ID nor the name and address are equal."""

import pytest

from tests.support.imports import import_lines, list_stored_voters
from tests.support.outreach import post_outreach

pytestmark = pytest.mark.usefixtures("each_lookup_method")


def test_row_that_gains_an_id_finds_a_voter_whose_address_was_edited(team):
    import_lines(team, "lastName,addressLine", "Abbott,12 Aldr St")
    [voter] = list_stored_voters(team)
    body = {"lastName": "Abbott", "addressLine": "12 Alder St"}
    team.manager.put(f"/voters/{voter.id}", json=body).raise_for_status()

    import_lines(team, "externalId,lastName,addressLine", "1,Abbott,12 Aldr St")

    assert [row.id for row in list_stored_voters(team)] == [voter.id]


def test_row_that_gains_an_id_does_not_restore_a_confirmed_wrong_number(team):
    import_lines(team, "lastName,phone", "Abbott,2025550143")
    [voter] = list_stored_voters(team)
    team.volunteer.post(f"/voters/{voter.id}/claim")
    post_outreach(team.volunteer, voter, result="wrong_number")
    [report] = team.manager.get(f"/wrong-numbers?electionId={team.election.id}").json()["items"]
    team.manager.post(f"/wrong-numbers/{report['id']}/confirm").raise_for_status()

    import_lines(team, "externalId,lastName,phone", "1,Abbott,2025550143")

    assert [row.phone_e164 for row in list_stored_voters(team)] == [None]


def test_id_without_leading_zeros_finds_its_voter_in_a_file_without_addresses(team):
    import_lines(team, "externalId,lastName,addressLine", "0042,Abbott,12 Alder St")

    import_lines(team, "externalId,lastName,doNotContact", "42,Abbott,yes")

    assert [row.do_not_contact_reason for row in list_stored_voters(team)] == ["asked"]


def test_id_without_leading_zeros_does_not_match_another_name(team):
    import_lines(team, "externalId,lastName,addressLine", "0042,Abbott,12 Alder St")

    import_lines(team, "externalId,lastName,addressLine", "42,Baines,12 Alder St")

    assert [row.last_name for row in list_stored_voters(team)] == ["Abbott", "Baines"]
