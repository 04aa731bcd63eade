import pytest

from kinvass.campaigns.models import Membership, MembershipStatus, Role
from kinvass.elections.models import ElectionStatus
from kinvass.matches.models import ContactMatch
from kinvass.notifications.models import Notification, NotificationType
from kinvass.outreach.models import Outreach
from kinvass.tasks.models import AssignmentStatus, TaskAssignment, TaskStatus, TaskVoter
from kinvass.tasks.queries import select_assigned_voters
from tests.support.builders import Team
from tests.support.members import join_campaign, leave_campaign, remove_member, set_role

VOLUNTEER_EXITS = {
    "leave": lambda team: leave_campaign(team, team.volunteer),
    "removal": lambda team: remove_member(team, team.volunteer),
    "account_deletion": lambda team: team.volunteer.delete("/account"),
}
MANAGER_EXITS = {
    "leave": lambda team: leave_campaign(team, team.manager),
    "demotion": lambda team: set_role(team, team.manager, "volunteer"),
    "account_deletion": lambda team: team.manager.delete("/account"),
}


@pytest.fixture(params=VOLUNTEER_EXITS)
def offboard_volunteer(request, team):
    return lambda: VOLUNTEER_EXITS[request.param](team).raise_for_status()


@pytest.mark.parametrize("status", [ElectionStatus.ACTIVE, ElectionStatus.CLOSED])
def test_offboarding_releases_claims(team, builder, offboard_volunteer, status):
    election = team.add_election(status=status)
    voter = team.add_voter(claimed_by=team.volunteer.id, election_id=election.id)

    offboard_volunteer()

    assert builder.reload_row(voter).claimed_by is None


def test_offboarding_deletes_matches(team, builder, offboard_volunteer):
    voter = team.add_voter()
    builder.insert_row(
        ContactMatch(campaign_id=team.campaign.id, user_id=team.volunteer.id, voter_id=voter.id)
    )

    offboard_volunteer()

    assert builder.find_rows(ContactMatch, user_id=team.volunteer.id) == []


def test_offboarding_deletes_notifications(team, builder, offboard_volunteer):
    builder.insert_row(
        Notification(
            user_id=team.volunteer.id,
            campaign_id=team.campaign.id,
            election_id=team.election.id,
            type=NotificationType.ELECTION_UPDATE,
            title="General election is now active",
            body="",
            ref_id=team.election.id,
        )
    )

    offboard_volunteer()

    assert builder.find_rows(Notification, user_id=team.volunteer.id) == []


def test_offboarding_keeps_outreach(team, builder, offboard_volunteer):
    entry = team.add_outreach(team.add_voter())

    offboard_volunteer()

    assert len(builder.find_rows(Outreach, id=entry.id)) == 1


def test_offboarding_of_only_assignee_leaves_task_open(team, builder, offboard_volunteer):
    task = team.add_task(assignees=[team.volunteer], status=TaskStatus.IN_PROGRESS)

    offboard_volunteer()

    assert builder.reload_row(task).status == TaskStatus.OPEN
    assert builder.find_rows(TaskAssignment, task_id=task.id) == []


def test_offboarding_of_only_unfinished_assignee_completes_task(team, builder, offboard_volunteer):
    task = team.add_task(assignees=[team.manager, team.volunteer], status=TaskStatus.IN_PROGRESS)
    builder.update_row(task.assignments[0], status=AssignmentStatus.DONE)

    offboard_volunteer()

    assert builder.reload_row(task).status == TaskStatus.DONE


def test_offboarding_keeps_finished_share_off_other_lists(team, builder, offboard_volunteer):
    task = team.add_task(assignees=[team.manager, team.volunteer], is_split=True)
    builder.update_row(task.assignments[1], status=AssignmentStatus.DONE)
    builder.insert_row(
        TaskVoter(
            task_id=task.id,
            voter_id=team.add_voter().id,
            assignee_id=team.volunteer.id,
            sort_index=0,
            door_index=0,
        )
    )

    offboard_volunteer()

    manager_voters = select_assigned_voters().where(TaskAssignment.user_id == team.manager.id)
    with builder.begin_session() as session:
        assert session.execute(manager_voters).all() == []


def test_leaving_keeps_claims_in_other_campaigns(team, builder):
    other_team = Team(builder)
    join_campaign(team.volunteer, other_team.campaign.invite_code)
    voter = other_team.add_voter(claimed_by=team.volunteer.id)

    leave_campaign(team, team.volunteer).raise_for_status()

    assert builder.reload_row(voter).claimed_by == team.volunteer.id


@pytest.mark.parametrize("exit_name", MANAGER_EXITS)
def test_last_manager_exit_returns_409(team, exit_name):
    team.add_member(role=Role.MANAGER, status=MembershipStatus.REMOVED)

    response = MANAGER_EXITS[exit_name](team)

    assert (response.status_code, response.json()["errorCode"]) == (409, "last_manager")


@pytest.mark.parametrize("exit_name", MANAGER_EXITS)
def test_manager_exit_succeeds_after_promotion(team, exit_name):
    set_role(team, team.volunteer, "manager")

    assert MANAGER_EXITS[exit_name](team).status_code == 204


def test_removed_member_can_delete_account(team, builder):
    remove_member(team, team.volunteer)

    team.volunteer.delete("/account")

    assert builder.find_rows(Membership, user_id=team.volunteer.id) == []
