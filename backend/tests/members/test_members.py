from kinvass.campaigns.models import MembershipStatus, Role
from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.tasks.models import TaskStatus
from tests.support.builders import Team
from tests.support.members import (
    get_only_campaign,
    join_campaign,
    leave_campaign,
    list_members,
    remove_member,
    restore_member,
    set_role,
)


def get_volunteer_row(team):
    return next(row for row in list_members(team) if row["userId"] == str(team.volunteer.id))


def test_list_orders_managers_then_volunteers_then_removed_members(team):
    team.add_member("Abe Removed", status=MembershipStatus.REMOVED)
    team.add_member("ben Adler")
    team.add_member("Zoe Park", role=Role.MANAGER)

    names = [row["displayName"] for row in list_members(team)]

    assert names == ["Dana Kim", "Zoe Park", "ben Adler", "Priya Nair", "Abe Removed"]


def test_list_by_volunteer_returns_403(team):
    assert team.volunteer.get(f"/campaigns/{team.campaign.id}/members").status_code == 403


def test_claim_count_excludes_closed_elections(team):
    closed_election = team.add_election(status=ElectionStatus.CLOSED)
    team.add_voters(2, claimed_by=team.volunteer.id)
    team.add_voter(claimed_by=team.volunteer.id, election_id=closed_election.id)

    assert get_volunteer_row(team)["claimCount"] == 2


def test_outreach_count_excludes_voided_entries(team):
    voter = team.add_voter()
    team.add_outreach(voter)
    team.add_outreach(voter, voided_at=get_now())

    assert get_volunteer_row(team)["outreachCount"] == 1


def test_open_task_count_excludes_cancelled_tasks(team):
    team.add_task(assignees=[team.volunteer])
    team.add_task(assignees=[team.volunteer], status=TaskStatus.CANCELLED)

    assert get_volunteer_row(team)["openTaskCount"] == 1


def test_counts_exclude_other_campaigns(team, builder):
    other_team = Team(builder)
    join_campaign(team.volunteer, other_team.campaign.invite_code)
    voter = other_team.add_voter(claimed_by=team.volunteer.id)
    other_team.add_outreach(voter, user_id=team.volunteer.id)
    other_team.add_task(assignees=[team.volunteer])

    row = get_volunteer_row(team)

    assert (row["claimCount"], row["outreachCount"], row["openTaskCount"]) == (0, 0, 0)


def test_promotion_makes_volunteer_a_manager(team):
    set_role(team, team.volunteer, "manager")

    assert get_only_campaign(team.volunteer)["role"] == "manager"


def test_volunteer_cannot_promote_self(team):
    assert set_role(team, team.volunteer, "manager", actor=team.volunteer).status_code == 403


def test_manager_can_step_down_when_another_remains(team):
    team.add_member(role=Role.MANAGER)

    set_role(team, team.manager, "volunteer")

    assert get_only_campaign(team.manager)["role"] == "volunteer"


def test_promotion_of_removed_member_returns_409(team):
    remove_member(team, team.volunteer)

    assert set_role(team, team.volunteer, "manager").status_code == 409


def test_promotion_of_non_member_returns_404(team, builder):
    assert set_role(team, builder.create_actor(), "manager").status_code == 404


def test_removal_regenerates_invite_code(team):
    remove_member(team, team.volunteer)

    assert get_only_campaign(team.manager)["inviteCode"] != team.campaign.invite_code


def test_repeated_removal_keeps_invite_code(team):
    remove_member(team, team.volunteer)
    expected_code = get_only_campaign(team.manager)["inviteCode"]

    response = remove_member(team, team.volunteer)

    assert response.status_code == 204
    assert get_only_campaign(team.manager)["inviteCode"] == expected_code


def test_removed_member_lists_campaign_as_removed(team):
    remove_member(team, team.volunteer)

    assert team.volunteer.get("/campaigns").json() == {
        "items": [],
        "removedCampaigns": [{"id": str(team.campaign.id), "name": "Ward 4"}],
    }


def test_removed_member_cannot_erase_removal_by_leaving(team):
    remove_member(team, team.volunteer)

    assert leave_campaign(team, team.volunteer).json()["errorCode"] == "member_removed"


def test_removal_of_self_returns_409(team):
    assert remove_member(team, team.manager).status_code == 409


def test_removal_by_volunteer_returns_403(team):
    assert remove_member(team, team.manager, actor=team.volunteer).status_code == 403


def test_removed_manager_is_restored_as_volunteer(team):
    other_manager = team.add_member(role=Role.MANAGER)
    remove_member(team, other_manager)

    restore_member(team, other_manager)

    assert get_only_campaign(other_manager)["role"] == "volunteer"
