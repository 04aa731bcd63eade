from kinvass.accounts.models import User, UserSession
from kinvass.campaigns.models import Membership, Role


def test_deletion_revokes_the_token(actor):
    assert actor.delete("/account").status_code == 204
    assert actor.get("/account").status_code == 401


def test_sign_in_fails_after_deletion(actor, sign_in):
    actor.delete("/account")

    assert sign_in(actor.email).status_code == 401


def test_deletion_removes_the_user_with_their_sessions_and_memberships(builder, team):
    team.volunteer.delete("/account")

    assert builder.find_rows(User, id=team.volunteer.id) == []
    assert builder.find_rows(UserSession, user_id=team.volunteer.id) == []
    assert builder.find_rows(Membership, user_id=team.volunteer.id) == []


def test_deletion_returns_409_for_the_last_manager(team):
    response = team.manager.delete("/account")

    assert (response.status_code, response.json()["errorCode"]) == (409, "last_manager")
    assert team.manager.get("/account").status_code == 200


def test_sole_manager_campaigns_lists_the_blocking_campaign(team):
    response = team.manager.get("/account/sole-manager-campaigns")

    assert response.json()["items"] == [{"id": str(team.campaign.id), "name": "Ward 4"}]


def test_sole_manager_campaigns_omits_a_campaign_with_a_second_manager(team):
    team.add_member(role=Role.MANAGER)

    assert team.manager.get("/account/sole-manager-campaigns").json()["items"] == []
