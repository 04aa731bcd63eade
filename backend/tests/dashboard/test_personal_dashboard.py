from datetime import UTC, datetime

from kinvass.elections.models import ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.tasks.models import TaskStatus
from tests.support.builders import Team


def get_dashboard(team):
    return team.volunteer.get("/dashboard", params={"campaignId": str(team.campaign.id)}).json()


def test_volunteer_gets_no_manager_overview(team):
    assert get_dashboard(team)["overview"] is None


def test_open_task_count_includes_only_own_workable_tasks(team):
    closed_election = team.add_election(status=ElectionStatus.CLOSED)
    team.add_task(assignees=[team.volunteer])
    team.add_task(assignees=[team.manager])
    team.add_task(assignees=[team.volunteer], status=TaskStatus.CANCELLED)
    team.add_task(assignees=[team.volunteer], election_id=closed_election.id)

    assert get_dashboard(team)["personal"]["openTaskCount"] == 1


def test_claim_count_includes_only_own_claims(team):
    team.add_voters(2, claimed_by=team.volunteer.id)
    team.add_voter(claimed_by=team.manager.id)

    assert get_dashboard(team)["personal"]["claimCountByElectionId"] == {str(team.election.id): 2}


def test_match_count_includes_only_suggestions(team, builder):
    for status in MatchStatus:
        builder.insert_row(
            ContactMatch(
                campaign_id=team.campaign.id,
                user_id=team.volunteer.id,
                voter_id=team.add_voter().id,
                status=status,
            )
        )

    counts = get_dashboard(team)["personal"]["suggestedMatchCountByElectionId"]

    assert counts == {str(team.election.id): 1}


def test_week_starts_on_monday_in_the_campaign_time_zone(builder, time_machine):
    time_machine.move_to(datetime(2030, 10, 9, 12, tzinfo=UTC))
    team = Team(builder, time_zone="America/Los_Angeles")
    sunday_night = datetime(2030, 10, 7, 6, 59, tzinfo=UTC)
    monday_midnight = datetime(2030, 10, 7, 7, 0, tzinfo=UTC)
    team.add_outreach(team.add_voter(), occurred_at=sunday_night)
    team.add_outreach(team.add_voter(), occurred_at=monday_midnight)

    assert get_dashboard(team)["personal"]["weekOutreachCount"] == 1
