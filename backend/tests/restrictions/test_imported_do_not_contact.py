"""An import sets a restriction under the same rules as a member does."""

from tests.support.imports import import_lines, list_stored_voters
from tests.support.outreach import post_outreach

HEADER = "externalId,lastName,phone,doNotContact"
PHONE = "+12025550143"


def test_imported_request_replaces_a_weaker_reason(team):
    import_lines(team, HEADER, f"1,Abbott,{PHONE},moved", f"2,Baines,{PHONE},")

    import_lines(team, HEADER, f"1,Abbott,{PHONE},asked")

    assert list_stored_voters(team)[1].phone_restriction == "opted_out"


def test_imported_reason_does_not_replace_a_request(team):
    import_lines(team, HEADER, "1,Abbott,,asked")

    import_lines(team, HEADER, "1,Abbott,,moved")

    assert list_stored_voters(team)[0].do_not_contact_reason == "asked"


def test_void_keeps_a_restriction_that_an_import_also_set(team):
    voter = team.add_voter(external_id="1", claimed_by=team.volunteer.id)
    entry = post_outreach(team.volunteer, voter, doNotContactReason="asked").json()
    import_lines(team, HEADER, "1,Abbott,,yes")

    team.volunteer.post(f"/outreach/{entry['id']}/void").raise_for_status()

    assert team.builder.reload_row(voter).do_not_contact_reason == "asked"


def test_number_imported_after_a_request_is_restricted_for_housemates(team):
    import_lines(team, HEADER, "1,Abbott,,asked", "2,Baines,,")

    import_lines(team, HEADER, f"1,Abbott,{PHONE},", f"2,Baines,{PHONE},")

    assert list_stored_voters(team)[1].phone_restriction == "opted_out"


def test_number_entered_after_a_request_is_restricted_for_housemates(team):
    import_lines(team, HEADER, "1,Abbott,,asked", f"2,Baines,{PHONE},")
    voter, housemate = list_stored_voters(team)

    team.manager.put(f"/voters/{voter.id}", json={"lastName": "Abbott", "phone": PHONE})

    assert team.builder.reload_row(housemate).phone_restriction == "opted_out"
