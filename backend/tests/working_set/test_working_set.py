from datetime import date, timedelta

import pytest

from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.tasks.models import TaskStatus
from kinvass.working_set.queries import MAX_TASK_VOTERS, is_in_working_set
from tests.support.outreach import post_outreach


def get_page(team, **params):
    return team.volunteer.get("/working-set", params=params).raise_for_status().json()


def list_items(team, **params):
    return get_page(team, **params)["items"]


def add_claimed_voter(team):
    return team.add_voter(claimed_by=team.volunteer.id)


def add_follow_up_voter(team):
    return team.add_voter(follow_up_user_id=team.volunteer.id, follow_up_date=date(2030, 1, 15))


def add_task_voter(team, **task_values):
    voter = team.add_voter()
    team.add_task(assignees=[team.volunteer], voters=[voter], **task_values)
    return voter


def add_matched_voter(team, status=MatchStatus.SUGGESTED):
    voter = team.add_voter()
    owner = {"campaign_id": team.campaign.id, "user_id": team.volunteer.id}
    team.builder.insert_row(ContactMatch(voter_id=voter.id, status=status, **owner))
    return voter


parametrize_sources = pytest.mark.parametrize(
    "add_voter", [add_claimed_voter, add_follow_up_voter, add_task_voter, add_matched_voter]
)


@parametrize_sources
def test_working_set_holds_only_own_voters(team, add_voter):
    voter = add_voter(team)
    other_voter = team.add_voter(claimed_by=team.manager.id)
    team.add_task(assignees=[team.manager], voters=[other_voter])

    assert [item["id"] for item in list_items(team)] == [str(voter.id)]


@parametrize_sources
def test_is_in_working_set_is_true_for_owner_only(builder, team, add_voter):
    voter = add_voter(team)

    with builder.begin_session() as session:
        assert is_in_working_set(session, user_id=team.volunteer.id, voter=voter)
        assert not is_in_working_set(session, user_id=team.manager.id, voter=voter)


@parametrize_sources
def test_closed_election_is_excluded(builder, team, add_voter):
    add_voter(team)
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    assert list_items(team) == []


@parametrize_sources
def test_removed_member_has_empty_working_set(builder, team, add_voter):
    add_voter(team)
    [membership] = builder.find_rows(Membership, user_id=team.volunteer.id)
    builder.update_row(membership, status=MembershipStatus.REMOVED)

    assert list_items(team) == []


def test_cancelled_task_is_excluded(team):
    add_task_voter(team, status=TaskStatus.CANCELLED)

    assert list_items(team) == []


def test_dismissed_match_is_excluded(team):
    add_matched_voter(team, MatchStatus.DISMISSED)

    assert list_items(team) == []


def test_voter_has_match_status(team):
    add_matched_voter(team)

    assert list_items(team)[0]["matchStatus"] == "suggested"


def test_voter_has_latest_unvoided_entry(team):
    voter = add_claimed_voter(team)
    team.add_outreach(voter, note="oldest", occurred_at=get_now() - timedelta(days=2))
    team.add_outreach(voter, note="latest", occurred_at=get_now() - timedelta(days=1))
    team.add_outreach(voter, note="voided", voided_at=get_now())

    assert list_items(team)[0]["latestEntry"]["note"] == "latest"


def test_another_members_follow_up_is_omitted(builder, team):
    voter = add_claimed_voter(team)
    builder.update_row(voter, follow_up_user_id=team.manager.id, follow_up_date=date(2030, 1, 15))

    assert "followUpDate" not in list_items(team)[0]


def test_slot_is_completed_only_by_entry_of_its_task(team):
    voter = add_task_voter(team)
    completed_task = team.add_task(assignees=[team.volunteer], voters=[voter])
    team.add_outreach(voter, task_id=completed_task.id)

    [item] = list_items(team)

    completed_task_ids = [slot["taskId"] for slot in item["taskSlots"] if slot["isCompleted"]]
    assert (len(item["taskSlots"]), completed_task_ids) == (2, [str(completed_task.id)])


def test_pages_hold_each_voter_once(team):
    voters = team.add_voters(3, claimed_by=team.volunteer.id)

    first_page = get_page(team, limit=2)
    items = first_page["items"] + list_items(team, cursor=first_page["nextCursor"])

    assert [item["id"] for item in items] == sorted(str(voter.id) for voter in voters)


def test_voter_id_filter_returns_only_requested_voters_of_working_set(team):
    requested_voter, _ = team.add_voters(2, claimed_by=team.volunteer.id)

    items = list_items(team, voterId=[requested_voter.id, team.add_voter().id])

    assert [item["id"] for item in items] == [str(requested_voter.id)]


def test_storage_rank_orders_claims_matches_and_nearest_due_date(team):
    undated_voter = add_task_voter(team)
    later_voter = add_task_voter(team, due_date=date(2030, 1, 2))
    earlier_voter = add_task_voter(team, due_date=date(2030, 1, 1))
    own_voters = [add_claimed_voter(team), add_matched_voter(team)]

    items = sorted(list_items(team), key=lambda item: item["storageRank"])

    expected_voters = [*own_voters, earlier_voter, later_voter, undated_voter]
    assert [item["id"] for item in items] == [str(voter.id) for voter in expected_voters]


def test_task_voters_above_limit_are_omitted_and_counted(team):
    later_voter = add_task_voter(team, due_date=date(2030, 1, 2))
    voters = team.add_voters(MAX_TASK_VOTERS)
    team.add_task(assignees=[team.volunteer], voters=voters, due_date=date(2030, 1, 1))

    page = get_page(team, limit=1)

    assert (page["totalCount"], page["omittedVoterCount"]) == (MAX_TASK_VOTERS, 1)
    assert list_items(team, voterId=later_voter.id) == []


def test_known_version_skips_download_after_own_entry(team):
    voter = add_task_voter(team)
    version = get_page(team)["version"]
    post_outreach(team.volunteer, voter, supportLevel=4).raise_for_status()

    page = get_page(team, knownVersion=version)

    assert (page["isUnchanged"], page["items"]) == (True, [])


def test_version_changes_when_a_manager_voids_own_entry(team):
    entry = post_outreach(team.volunteer, add_task_voter(team)).json()
    version = get_page(team)["version"]

    team.manager.post(f"/outreach/{entry['id']}/void").raise_for_status()

    assert not get_page(team, knownVersion=version)["isUnchanged"]


CHANGES = {
    "new task": lambda team, _: add_task_voter(team),
    "voted": lambda team, voter: team.builder.update_row(voter, has_voted=True),
    "new phone": lambda team, voter: team.builder.update_row(voter, phone_e164="+12025550199"),
    "other's entry": lambda team, voter: team.add_outreach(voter, user_id=team.manager.id),
    "do not contact": lambda team, voter: team.manager.put(
        f"/voters/{voter.id}/do-not-contact", json={"reason": "asked"}
    ),
}


@pytest.mark.parametrize("apply_change", CHANGES.values(), ids=CHANGES)
def test_version_changes_with_working_set(team, apply_change):
    voter = add_task_voter(team)
    version = get_page(team)["version"]

    apply_change(team, voter)

    assert not get_page(team, knownVersion=version)["isUnchanged"]
