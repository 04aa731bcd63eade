import pytest

from kinvass.accounts.models import UserSession
from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.notifications.delivery import notify_users
from kinvass.notifications.models import Notification, NotificationType


def send_notification(
    team, recipients, *, title="Election moved", notification_type=NotificationType.ELECTION_UPDATE
):
    with team.builder.begin_session() as session:
        notify_users(
            session,
            user_ids=[recipient.id for recipient in recipients],
            election=team.election,
            notification_type=notification_type,
            title=title,
            body="It is now on November 9.",
            ref_id=team.election.id,
        )


def get_page(actor, **params):
    return actor.get("/notifications", params=params).json()


def get_titles(page):
    return [item["title"] for item in page["items"]]


def update_setting(actor, notification_type, *, is_enabled):
    body = {"type": notification_type, "isEnabled": is_enabled}
    return actor.patch("/notifications/settings", json=body)


def put_push_token(actor, push_token):
    return actor.put("/notifications/push-token", json={"pushToken": push_token})


def test_pages_are_sorted_newest_first(team):
    for title in ["First", "Second", "Third"]:
        send_notification(team, [team.volunteer], title=title)

    first_page = get_page(team.volunteer, limit=2)
    second_page = get_page(team.volunteer, cursor=first_page["nextCursor"])

    assert (get_titles(first_page), get_titles(second_page)) == (["Third", "Second"], ["First"])


def test_unread_count_covers_all_pages(team):
    send_notification(team, [team.volunteer])
    send_notification(team, [team.volunteer])

    assert get_page(team.volunteer, limit=1)["unreadCount"] == 2


def test_list_omits_notifications_of_other_users(team):
    send_notification(team, [team.volunteer])

    assert get_page(team.manager)["items"] == []


def test_list_omits_campaign_after_removal(team, builder):
    send_notification(team, [team.volunteer])
    [membership] = builder.find_rows(Membership, user_id=team.volunteer.id)

    builder.update_row(membership, status=MembershipStatus.REMOVED)

    page = get_page(team.volunteer)
    assert (page["items"], page["unreadCount"]) == ([], 0)


def test_removed_member_is_not_notified(team, builder):
    removed_member = team.add_member(status=MembershipStatus.REMOVED)

    send_notification(team, [removed_member])

    assert builder.find_rows(Notification, user_id=removed_member.id) == []


def test_repeated_user_id_creates_one_notification(team):
    send_notification(team, [team.volunteer, team.volunteer])

    assert get_page(team.volunteer)["totalCount"] == 1


def test_mark_read_changes_only_that_notification(team):
    send_notification(team, [team.volunteer])
    send_notification(team, [team.volunteer])
    newest_id = get_page(team.volunteer)["items"][0]["id"]

    team.volunteer.post(f"/notifications/{newest_id}/read")

    items = get_page(team.volunteer)["items"]
    assert [(bool(item["readAt"]), item["shouldAlert"]) for item in items] == [
        (True, False),
        (False, True),
    ]


def test_mark_read_returns_404_for_notification_of_another_user(team):
    send_notification(team, [team.volunteer])
    [item] = get_page(team.volunteer)["items"]

    assert team.manager.post(f"/notifications/{item['id']}/read").status_code == 404


def test_mark_all_read_changes_only_the_callers_notifications(team):
    send_notification(team, [team.volunteer, team.manager])

    team.volunteer.post("/notifications/read")

    assert get_page(team.volunteer)["unreadCount"] == 0
    assert get_page(team.manager)["unreadCount"] == 1


@pytest.mark.parametrize("muted_type", NotificationType)
def test_muting_suppresses_only_that_type(team, muted_type):
    update_setting(team.volunteer, muted_type, is_enabled=False)

    for notification_type in NotificationType:
        send_notification(team, [team.volunteer], notification_type=notification_type)

    received_types = {item["type"] for item in get_page(team.volunteer)["items"]}
    assert received_types == set(NotificationType) - {muted_type}


def test_muting_does_not_affect_other_users(team):
    update_setting(team.volunteer, "election_update", is_enabled=False)

    send_notification(team, [team.volunteer, team.manager])

    assert get_page(team.manager)["totalCount"] == 1


def test_settings_reflect_repeated_muting_and_unmuting(team):
    update_setting(team.volunteer, "task_due", is_enabled=False)
    update_setting(team.volunteer, "task_due", is_enabled=False)
    update_setting(team.volunteer, "match_found", is_enabled=False)
    update_setting(team.volunteer, "match_found", is_enabled=True)

    assert team.volunteer.get("/notifications/settings").json() == {"mutedTypes": ["task_due"]}


def test_update_setting_returns_422_for_unknown_type(team):
    assert update_setting(team.volunteer, "unknown", is_enabled=False).status_code == 422


def test_push_token_moves_to_the_latest_session_of_a_device(team, builder):
    push_token = f"token-{team.campaign.id}"
    put_push_token(team.manager, push_token)

    put_push_token(team.volunteer, push_token)

    user_sessions = builder.find_rows(UserSession, push_token=push_token)
    assert [user_session.user_id for user_session in user_sessions] == [team.volunteer.id]


def test_null_removes_the_push_token(team, builder):
    put_push_token(team.volunteer, "token").raise_for_status()

    put_push_token(team.volunteer, None)

    assert builder.find_rows(UserSession, user_id=team.volunteer.id)[0].push_token is None


@pytest.mark.parametrize("push_token", ["", "a\0b", "a" * 4097], ids=["empty", "nul", "long"])
def test_invalid_push_token_returns_422(team, push_token):
    assert put_push_token(team.volunteer, push_token).status_code == 422
