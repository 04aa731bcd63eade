import pytest

from kinvass.clock import get_now
from kinvass.elections.models import Election, ElectionStatus
from kinvass.restrictions.models import DoNotContact, DoNotContactReason
from kinvass.voters.models import Voter
from tests.support.builders import Team
from tests.support.elections import create_election, update_election
from tests.support.outreach import post_outreach


def copy_election(team, source_election_id=None, **overrides):
    """Create an election from the voters of another, and return the new voter rows."""
    response = create_election(
        team, sourceElectionId=source_election_id or team.election.id, **overrides
    )
    return team.builder.find_rows(Voter, election_id=response.json()["id"])


def test_copy_keeps_identity_and_priority(team):
    voter = team.add_voter(
        external_id="007",
        address_line="41 Alder St",
        phone_e164="+12025550143",
        city="Salem",
        postal_code="01970",
        precinct="4-A",
        is_priority=True,
    )

    [copied_voter] = copy_election(team)

    differing_names = {
        column.name
        for column in Voter.__table__.columns
        if getattr(copied_voter, column.name) != getattr(voter, column.name)
    }
    assert differing_names == {"id", "election_id"}


@pytest.mark.parametrize(
    ("column_name", "source_value", "expected_value"),
    [
        ("has_voted", True, False),
        ("contact_count", 3, 0),
        ("last_contact_at", get_now(), None),
        ("follow_up_date", get_now().date(), None),
    ],
)
def test_copy_resets_state_of_the_source_election(team, column_name, source_value, expected_value):
    team.add_voter(**{column_name: source_value})

    [copied_voter] = copy_election(team)

    assert getattr(copied_voter, column_name) == expected_value


def test_copy_is_unclaimed(team):
    team.add_voter(claimed_by=team.volunteer.id)

    [copied_voter] = copy_election(team)

    assert copied_voter.claimed_by is None


def test_recorded_support_survives_two_copies(team):
    team.add_voter(outreach_support_level=5, imported_support_level=2)

    [first_copy] = copy_election(team)
    [second_copy] = copy_election(team, first_copy.election_id, name="Special election")

    assert second_copy.support_level == 5


def test_imported_support_stays_replaceable_by_import(team):
    team.add_voter(imported_support_level=2)

    [copied_voter] = copy_election(team)

    assert (copied_voter.imported_support_level, copied_voter.inherited_support_level) == (2, None)


def test_do_not_contact_applies_to_copy(team, builder):
    voter = team.add_voter()
    reason = DoNotContactReason.MOVED
    builder.insert_row(
        DoNotContact(campaign_id=team.campaign.id, person_key=voter.person_key, reason=reason)
    )

    [copied_voter] = copy_election(team)

    assert copied_voter.do_not_contact_reason == reason


def test_outreach_to_copy_keeps_figures_of_source_voter(team, builder):
    voter = team.add_voter()
    [copied_voter] = copy_election(team)
    team.volunteer.post(f"/voters/{copied_voter.id}/claim")

    post_outreach(team.volunteer, copied_voter, supportLevel=5).raise_for_status()

    source_voter = builder.reload_row(voter)
    assert (source_voter.contact_count, source_voter.support_level) == (0, None)


def test_do_not_contact_on_copy_keeps_task_total_of_closed_election(team):
    task = team.add_task(assignees=[team.volunteer], voters=[team.add_voter()])
    update_election(team, team.election, status="closed")
    [copied_voter] = copy_election(team)

    url = f"/voters/{copied_voter.id}/do-not-contact"
    team.volunteer.put(url, json={"reason": "moved"}).raise_for_status()

    assert team.manager.get(f"/tasks/{task.id}").json()["voterCount"] == 1


def test_history_is_visible_on_copy(team):
    entry = team.add_outreach(team.add_voter())

    [copied_voter] = copy_election(team)

    history = team.manager.get("/outreach", params={"voterId": str(copied_voter.id)}).json()
    assert [row["id"] for row in history["items"]] == [str(entry.id)]


def test_copy_reads_closed_election(team, builder):
    team.add_voters(3)
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert len(copy_election(team)) == 3


def test_copy_marks_voters_as_added(team):
    team.add_voter()

    response = create_election(team, sourceElectionId=team.election.id)

    assert response.json()["votersAddedAt"] is not None


def test_copy_into_existing_election_adds_only_missing_voters(team, builder):
    election = team.add_election(name="Runoff")
    shared_voter = team.add_voter(last_name="Abbott")
    team.add_voter(last_name="Baker")
    team.add_voter(last_name="Ames", person_key=shared_voter.person_key, election_id=election.id)

    update_election(team, election, sourceElectionId=team.election.id)

    voters = builder.find_rows(Voter, election_id=election.id)
    assert sorted(voter.last_name for voter in voters) == ["Ames", "Baker"]


def test_copy_from_another_campaign_creates_nothing(team, builder):
    response = create_election(team, sourceElectionId=Team(builder).election.id)

    assert response.status_code == 404
    assert len(builder.find_rows(Election, campaign_id=team.campaign.id)) == 1


def test_copy_into_closed_election_returns_409(team):
    response = create_election(team, status="closed", sourceElectionId=team.election.id)

    assert response.json()["errorCode"] == "election_closed"
