"""Restrictions outlast the deletion of a voter."""

import pytest

from tests.support.imports import import_lines, list_stored_voters
from tests.support.outreach import post_outreach


def test_confirmed_wrong_number_survives_the_deletion_of_its_voided_entry(team):
    voter = team.add_voter(external_id="1", phone_e164="+12025550143", claimed_by=team.volunteer.id)
    entry = post_outreach(team.volunteer, voter, result="wrong_number").json()
    [report] = team.manager.get(f"/wrong-numbers?electionId={team.election.id}").json()["items"]
    team.manager.post(f"/wrong-numbers/{report['id']}/confirm")
    team.manager.post(f"/outreach/{entry['id']}/void")
    team.manager.post(f"/voters/{voter.id}/release")
    team.manager.delete(f"/voters/{voter.id}").raise_for_status()

    import_lines(team, "externalId,lastName,phone", "1,Abbott,2025550143")

    assert list_stored_voters(team)[0].phone_e164 is None


@pytest.mark.parametrize(
    ("first_id", "second_id", "expected_reason"),
    [("", "1", "asked"), ("1", "", "asked"), ("1", "2", None)],
)
def test_restriction_follows_a_deleted_voter_unless_both_ids_differ(
    team, first_id, second_id, expected_reason
):
    header = "externalId,lastName,addressLine,doNotContact"
    import_lines(team, header, f"{first_id},Abbott,12 Alder St,asked")
    body = {"electionId": team.election.id, "action": "delete", "voterFilter": {}}
    team.manager.post("/voters/bulk", json=body).raise_for_status()

    import_lines(team, header, f"{second_id},Abbott,12 Alder St,")

    assert [voter.do_not_contact_reason for voter in list_stored_voters(team)] == [expected_reason]


def test_restriction_follows_a_deleted_voter_who_is_added_by_hand(team):
    import_lines(team, "externalId,lastName,addressLine,doNotContact", "1,Abbott,12 Alder St,asked")
    team.manager.delete(f"/voters/{list_stored_voters(team)[0].id}").raise_for_status()
    body = {"electionId": team.election.id, "lastName": "Abbott", "addressLine": "12 Alder St"}

    response = team.manager.post("/voters", json=body)

    assert response.json()["doNotContactReason"] == "asked"
