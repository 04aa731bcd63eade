from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr

from kinvass.accounts.models import UserSession
from kinvass.accounts.sessions import authenticate_token, create_session_token, revoke_all_sessions
from kinvass.clock import get_now
from tests.support.concurrency import run_concurrently


def set_idle_time(builder, actor, idle_time):
    [user_session] = builder.find_rows(UserSession, user_id=actor.id)
    builder.update_row(user_session, last_used_at=get_now() - idle_time)
    return builder.reload_row(user_session)


@pytest.fixture
def idle_actor(builder, actor):
    """An actor whose next request writes `last_used_at`."""
    set_idle_time(builder, actor, timedelta(hours=2))
    return actor


def test_request_without_a_token_returns_401(client):
    assert client.get("/account").status_code == 401


def test_malformed_token_returns_401(actor):
    assert replace(actor, token="not.a.token").get("/account").status_code == 401


def test_token_signed_with_another_key_returns_401(builder, settings, actor):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 64)})
    with builder.begin_session() as session:
        token = create_session_token(session, user_id=actor.id, settings=other_settings)

    assert replace(actor, token=token).get("/account").status_code == 401


def test_sign_out_revokes_its_token(actor):
    actor.post("/auth/logout")

    assert actor.get("/account").json()["errorCode"] == "invalid_session"


def test_sign_out_keeps_the_other_sessions(actor, sign_in):
    second_device = replace(actor, token=sign_in(actor.email).json()["token"])

    actor.post("/auth/logout")

    assert second_device.get("/account").status_code == 200


def test_session_expires_after_30_days_without_use(builder, actor):
    set_idle_time(builder, actor, timedelta(days=30, minutes=1))

    assert actor.get("/account").status_code == 401


def test_request_extends_the_session(builder, actor):
    set_idle_time(builder, actor, timedelta(days=29))

    actor.get("/account")

    with time_machine.travel(get_now() + timedelta(days=29)):
        assert actor.get("/account").status_code == 200


def test_last_used_at_is_not_written_within_an_hour(builder, actor):
    user_session = set_idle_time(builder, actor, timedelta(minutes=50))

    actor.get("/account")

    assert builder.reload_row(user_session).last_used_at == user_session.last_used_at


def test_sign_in_deletes_expired_sessions(builder, actor, sign_in):
    expired_session = set_idle_time(builder, actor, timedelta(days=31))

    sign_in(actor.email)

    assert builder.find_rows(UserSession, id=expired_session.id) == []


def test_sign_out_does_not_wait_for_a_long_request(builder, settings, idle_actor):
    with builder.begin_session() as open_session:
        authenticate_token(open_session, token=idle_actor.token, settings=settings)
        open_session.flush()

        assert idle_actor.post("/auth/logout").status_code == 204


def test_request_does_not_wait_for_an_uncommitted_sign_out(builder, idle_actor):
    with builder.begin_session() as open_session:
        revoke_all_sessions(open_session, user_id=idle_actor.id)

        assert idle_actor.get("/account").status_code == 200


def test_requests_that_race_sign_outs_cause_no_server_error(idle_actor):
    requests = [lambda: idle_actor.get("/account"), lambda: idle_actor.post("/auth/logout")]

    responses = run_concurrently(requests * 10)

    assert {response.status_code for response in responses} <= {200, 204, 401}


def test_last_used_at_writes_do_not_exhaust_the_connection_pool(builder):
    actors = [builder.create_actor() for _ in range(40)]
    for actor in actors:
        set_idle_time(builder, actor, timedelta(hours=2))

    responses = run_concurrently([lambda actor=actor: actor.get("/account") for actor in actors])

    assert {response.status_code for response in responses} == {200}
