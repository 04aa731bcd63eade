import pytest

from kinvass.elections.models import ElectionStatus
from kinvass.restrictions.models import DoNotContactReason
from kinvass.restrictions.service import remove_entry_restrictions, set_do_not_contact
from tests.support.builders import Team

PHONE = "+12025550143"


def mark_do_not_contact(team, voter, reason):
    return team.volunteer.put(f"/voters/{voter.id}/do-not-contact", json={"reason": reason})


def get_field(team, voter, field_name):
    return team.manager.get(f"/voters/{voter.id}").json()[field_name]


def add_restricting_entry(team, voter):
    reason = DoNotContactReason.ASKED
    entry = team.add_outreach(voter, do_not_contact_reason=reason)
    with team.builder.begin_session() as session:
        set_do_not_contact(session, voter=voter, reason=reason, outreach_id=entry.id)
    return entry


def withdraw_entry(team, entry):
    with team.builder.begin_session() as session:
        remove_entry_restrictions(session, outreach_id=entry.id)


def test_any_member_can_set_do_not_contact(team):
    voter = team.add_voter(claimed_by=team.manager.id)

    mark_do_not_contact(team, voter, "moved")

    assert get_field(team, voter, "doNotContactReason") == "moved"


def test_restriction_follows_person_from_closed_election(builder, team):
    builder.update_row(team.election, status=ElectionStatus.CLOSED)
    mark_do_not_contact(team, team.add_voter(external_id="A1"), "deceased")

    later_voter = team.add_voter(external_id="A1", election_id=team.add_election().id)

    assert get_field(team, later_voter, "doNotContactReason") == "deceased"


def test_restriction_does_not_reach_other_campaign(builder, team):
    other_team = Team(builder)
    other_voter = other_team.add_voter(external_id="A1", phone_e164=PHONE)

    mark_do_not_contact(team, team.add_voter(external_id="A1", phone_e164=PHONE), "asked")

    assert get_field(other_team, other_voter, "doNotContactReason") is None
    assert get_field(other_team, other_voter, "phoneRestriction") is None


@pytest.mark.parametrize(
    ("reasons", "expected_restriction"),
    [
        (["asked"], "opted_out"),
        (["moved"], None),
        (["deceased"], None),
        (["moved", "asked"], "opted_out"),
        (["asked", "moved"], "opted_out"),
    ],
)
def test_only_asked_restricts_shared_number(team, reasons, expected_restriction):
    voter, housemate = team.add_voters(2, phone_e164=PHONE)

    for reason in reasons:
        mark_do_not_contact(team, voter, reason)

    assert get_field(team, housemate, "phoneRestriction") == expected_restriction


def test_manager_reverses_restriction(team):
    voter = team.add_voter()
    mark_do_not_contact(team, voter, "asked").raise_for_status()

    team.manager.delete(f"/voters/{voter.id}/do-not-contact")

    assert get_field(team, voter, "doNotContactReason") is None


def test_volunteer_cannot_reverse_restriction(team):
    voter = team.add_voter()
    mark_do_not_contact(team, voter, "asked")

    assert team.volunteer.delete(f"/voters/{voter.id}/do-not-contact").status_code == 403


def test_voided_entry_removes_its_restriction(team):
    voter = team.add_voter()

    withdraw_entry(team, add_restricting_entry(team, voter))

    assert get_field(team, voter, "doNotContactReason") is None


@pytest.mark.parametrize("voided_index", [0, 1])
def test_voided_entry_keeps_restriction_of_other_entry(team, voided_index):
    voter = team.add_voter()
    entries = [add_restricting_entry(team, voter) for _ in range(2)]

    withdraw_entry(team, entries[voided_index])

    assert get_field(team, voter, "doNotContactReason") == "asked"


def test_voided_entry_keeps_restriction_that_was_also_set_directly(team):
    voter = team.add_voter()
    entry = add_restricting_entry(team, voter)
    mark_do_not_contact(team, voter, "asked")

    withdraw_entry(team, entry)

    assert get_field(team, voter, "doNotContactReason") == "asked"
