from kinvass.elections.models import ElectionStatus
from tests.support.outreach import post_outreach


def void_entry(actor, entry):
    return actor.post(f"/outreach/{entry['id']}/void")


def test_void_recomputes_voter_from_remaining_entries(builder, team, voter):
    post_outreach(team.volunteer, voter, supportLevel=4, followUpDate="2030-01-15")
    entry = post_outreach(team.volunteer, voter, result="refused", supportLevel=1).json()

    void_entry(team.volunteer, entry)

    voter = builder.reload_row(voter)
    assert (voter.contact_count, voter.support_level, voter.last_result) == (1, 4, "reached")
    assert str(voter.follow_up_date) == "2030-01-15"


def test_void_of_only_entry_restores_imported_support(builder, team):
    voter = team.add_voter(claimed_by=team.volunteer.id, imported_support_level=3)
    entry = post_outreach(team.volunteer, voter, supportLevel=5).json()

    void_entry(team.volunteer, entry)

    voter = builder.reload_row(voter)
    assert (voter.contact_count, voter.support_level, voter.last_contact_at) == (0, 3, None)


def test_void_survives_replay(builder, team, voter):
    void_entry(team.volunteer, post_outreach(team.volunteer, voter, clientId="client-1").json())

    replayed_entry = post_outreach(team.volunteer, voter, clientId="client-1").json()

    assert replayed_entry["voidedAt"] is not None
    assert builder.reload_row(voter).contact_count == 0


def test_void_removes_restrictions_of_entry(builder, team, voter):
    fields = {"result": "wrong_number", "doNotContactReason": "moved"}
    entry = post_outreach(team.volunteer, voter, **fields).json()

    void_entry(team.volunteer, entry)

    voter = builder.reload_row(voter)
    assert (voter.do_not_contact_reason, voter.phone_restriction) == (None, None)


def test_manager_can_void_volunteers_entry(team, voter):
    entry = post_outreach(team.volunteer, voter).json()

    assert void_entry(team.manager, entry).status_code == 200


def test_volunteer_cannot_void_another_members_entry(team, voter):
    entry = post_outreach(team.volunteer, voter).json()

    assert void_entry(team.add_member(), entry).status_code == 403


def test_void_in_closed_election_is_refused(builder, team, voter):
    entry = post_outreach(team.volunteer, voter).json()
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert void_entry(team.manager, entry).json()["errorCode"] == "election_closed"
