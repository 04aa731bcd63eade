"""Restrictions outlast the deletion of a voter."""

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
