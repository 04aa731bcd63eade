"""Writes to a row that another transaction is deleting."""

from sqlalchemy import delete

from kinvass.accounts.models import UserSession
from kinvass.notifications.models import Notification
from tests.support.tasks import create_task
from tests.support.transactions import send_during_transaction


def test_push_token_sent_during_sign_out_is_ignored(team):
    volunteer = team.volunteer

    response = send_during_transaction(
        team.builder,
        write=lambda session: session.execute(delete(UserSession).filter_by(user_id=volunteer.id)),
        send_request=lambda: volunteer.put("/notifications/push-token", json={"pushToken": "a1"}),
    )

    assert response.status_code == 204


def test_notification_read_during_its_deletion_returns_404(team):
    create_task(team, assignees=[team.volunteer])
    [notification] = team.builder.find_rows(Notification, user_id=team.volunteer.id)

    response = send_during_transaction(
        team.builder,
        write=lambda session: session.execute(delete(Notification).filter_by(id=notification.id)),
        send_request=lambda: team.volunteer.post(f"/notifications/{notification.id}/read"),
    )

    assert response.status_code == 404
