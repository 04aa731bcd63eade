"""Requests and queries about a Team's members."""

from kinvass.campaigns.models import Membership, MembershipStatus, Role


def join_campaign(actor, invite_code):
    return actor.post("/campaigns/join", json={"inviteCode": invite_code})


def leave_campaign(team, actor):
    return actor.post(f"/campaigns/{team.campaign.id}/leave")


def set_role(team, member, role, *, actor=None):
    url = f"/campaigns/{team.campaign.id}/members/{member.id}/role"
    return (actor or team.manager).put(url, json={"role": role})


def remove_member(team, member, *, actor=None):
    return (actor or team.manager).post(f"/campaigns/{team.campaign.id}/members/{member.id}/remove")


def restore_member(team, member):
    return team.manager.post(f"/campaigns/{team.campaign.id}/members/{member.id}/restore")


def list_members(team):
    return team.manager.get(f"/campaigns/{team.campaign.id}/members").json()["items"]


def get_only_campaign(actor):
    [campaign] = actor.get("/campaigns").json()["items"]
    return campaign


def list_manager_ids(team):
    memberships = team.builder.find_rows(
        Membership, campaign_id=team.campaign.id, role=Role.MANAGER, status=MembershipStatus.ACTIVE
    )
    return [membership.user_id for membership in memberships]
