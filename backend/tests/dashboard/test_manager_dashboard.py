from datetime import UTC, date, datetime, timedelta

import pytest

from kinvass.campaigns.models import MembershipStatus
from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.tasks.models import TaskStatus
from tests.support.builders import Team

LOS_ANGELES_EVENING = datetime(2030, 10, 12, 1, 0, tzinfo=UTC)


def get_overview(team):
    response = team.manager.get("/dashboard", params={"campaignId": str(team.campaign.id)})
    return response.json()["overview"]


@pytest.fixture
def team_with_voters(team):
    stale_time = get_now() - timedelta(days=15)
    team.add_voters(1, claimed_by=team.volunteer.id, claimed_at=stale_time)
    team.add_voters(2, claimed_by=team.volunteer.id, imported_support_level=2)
    team.add_voters(4, contact_count=2, outreach_support_level=4)
    team.add_voters(8, imported_support_level=5, has_voted=True)
    return team


@pytest.mark.parametrize(
    ("field_name", "voter_filter", "expected_count"),
    [
        ("voterCount", {}, 15),
        ("claimedCount", {"claimStatus": "claimed"}, 3),
        ("staleClaimCount", {"claimStatus": "stale"}, 1),
        ("contactedCount", {"isContacted": True}, 4),
        ("votedCount", {"hasVoted": True}, 8),
        ("supporterCount", {"supportLevel": [4, 5]}, 12),
        ("unvotedSupporterCount", {"supportLevel": [4, 5], "hasVoted": False}, 4),
    ],
)
def test_voter_count_equals_the_total_of_its_list(
    team_with_voters, field_name, voter_filter, expected_count
):
    team = team_with_voters

    page = team.manager.get("/voters", params={"electionId": str(team.election.id), **voter_filter})

    [counts] = get_overview(team)["elections"]
    assert counts[field_name] == page.json()["totalCount"] == expected_count


def test_support_breakdown_omits_unrated_voters(team_with_voters):
    [counts] = get_overview(team_with_voters)["elections"]

    assert counts["voterCountBySupportLevel"] == {"2": 2, "4": 4, "5": 8}


def test_open_task_count_includes_tasks_in_progress(team):
    for status in TaskStatus:
        team.add_task(assignees=[team.volunteer], status=status)

    [counts] = get_overview(team)["elections"]

    assert (counts["openTaskCount"], counts["doneTaskCount"]) == (2, 1)


def test_overdue_count_uses_the_campaign_time_zone(builder, time_machine):
    time_machine.move_to(LOS_ANGELES_EVENING)
    team = Team(builder, time_zone="America/Los_Angeles")
    team.add_task(assignees=[], due_date=date(2030, 10, 10))
    team.add_task(assignees=[], due_date=date(2030, 10, 11))

    [counts] = get_overview(team)["elections"]

    assert counts["overdueTaskCount"] == 1


def test_overview_lists_each_active_election_only(team):
    runoff = team.add_election(name="Runoff")
    team.add_election(status=ElectionStatus.UPCOMING)
    team.add_election(status=ElectionStatus.CLOSED)

    election_ids = {counts["electionId"] for counts in get_overview(team)["elections"]}

    assert election_ids == {str(team.election.id), str(runoff.id)}


def test_overview_lists_upcoming_elections_when_none_is_active(team, builder):
    builder.update_row(team.election, status=ElectionStatus.UPCOMING)

    assert len(get_overview(team)["elections"]) == 1


def test_daily_counts_use_the_campaign_time_zone(builder, time_machine):
    time_machine.move_to(LOS_ANGELES_EVENING)
    team = Team(builder, time_zone="America/Los_Angeles")
    voter = team.add_voter()
    for age_days in (0, 0, 6, 7):
        team.add_outreach(voter, occurred_at=get_now() - timedelta(days=age_days))

    days = get_overview(team)["activity"]["days"]

    assert days[-1]["day"] == "2030-10-11"
    assert [day["outreachCount"] for day in days] == [1, 0, 0, 0, 0, 0, 2]


def test_leaderboard_ranks_members_by_entry_count(team):
    voter = team.add_voter()
    for actor in (team.manager, team.volunteer, team.volunteer):
        team.add_outreach(voter, user_id=actor.id)

    rows = get_overview(team)["activity"]["leaderboard"]

    assert [(row["displayName"], row["outreachCount"]) for row in rows] == [
        ("Priya Nair", 2),
        ("Dana Kim", 1),
    ]


def test_leaderboard_omits_voided_entries(team):
    team.add_outreach(team.add_voter(), voided_at=get_now())

    assert get_overview(team)["activity"]["leaderboard"] == []


def test_leaderboard_omits_removed_members(team):
    removed_member = team.add_member(status=MembershipStatus.REMOVED)
    team.add_outreach(team.add_voter(), user_id=removed_member.id)

    assert get_overview(team)["activity"]["leaderboard"] == []


def test_setup_reports_the_completed_steps(team):
    team.add_voter()

    assert get_overview(team)["setup"] == {
        "hasVoters": True,
        "hasOtherMembers": True,
        "hasTasks": False,
    }
