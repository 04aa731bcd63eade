import re
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from kinvass.accounts.models import PasswordReset
from kinvass.clock import get_now
from tests.support.builders import PASSWORD
from tests.support.concurrency import run_concurrently
from tests.support.smtp import run_smtp_listener

NEW_PASSWORD = "battery staple"
UNKNOWN_EMAIL = "unknown@example.org"
# "0" is not in the alphabet of reset codes.
WRONG_CODE = "00000000"


@pytest.fixture
def messages(settings):
    with run_smtp_listener(settings.smtp_url.port) as received_messages:
        yield received_messages


@pytest.fixture
def reset_code(client, actor, messages):
    request_code(client, actor.email)
    return re.search(r"\b[A-Z2-9]{8}\b", messages[0].get_content()).group()


def request_code(client, email):
    return client.post("/auth/reset-request", json={"email": email})


def submit_code(actor, reset_code, password=NEW_PASSWORD):
    body = {"email": actor.email, "resetCode": reset_code, "password": password}
    return actor.client.post("/auth/reset", json=body)


def test_reset_request_sends_one_message_to_the_account(client, actor, messages):
    request_code(client, actor.email.upper())

    assert [message["To"] for message in messages] == [actor.email]


def test_reset_request_for_an_unknown_email_returns_204_and_sends_nothing(client, messages):
    assert request_code(client, UNKNOWN_EMAIL).status_code == 204
    assert messages == []


def test_reset_request_returns_204_and_logs_an_error_when_smtp_is_down(client, actor, caplog):
    assert request_code(client, actor.email).status_code == 204
    assert "Mail delivery failed" in caplog.text


def test_concurrent_reset_requests_are_limited_to_5(client, actor, messages):
    responses = run_concurrently([lambda: request_code(client, actor.email)] * 12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
    assert len(messages) == 5


def test_reset_request_limit_applies_to_an_unknown_email(client):
    status_codes = [request_code(client, UNKNOWN_EMAIL).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_reset_code_is_not_stored_in_plain_text(builder, actor, reset_code):
    [password_reset] = builder.find_rows(PasswordReset, user_id=actor.id)

    assert reset_code not in password_reset.code_hash.upper()


def test_reset_replaces_the_password(actor, reset_code, sign_in):
    submit_code(actor, reset_code)

    assert sign_in(actor.email, NEW_PASSWORD).status_code == 200
    assert sign_in(actor.email, PASSWORD).status_code == 401


def test_reset_revokes_the_existing_tokens(actor, reset_code):
    submit_code(actor, reset_code)

    assert actor.get("/account").status_code == 401


def test_reset_returns_a_valid_token_while_sign_in_is_rate_limited(actor, reset_code, sign_in):
    for _ in range(10):
        sign_in(actor.email, "wrong password")

    token = submit_code(actor, reset_code).json()["token"]

    assert replace(actor, token=token).get("/account").status_code == 200


def test_reset_code_ignores_case_and_spaces(actor, reset_code):
    assert submit_code(actor, f" {reset_code[:4]} {reset_code[4:]}".lower()).status_code == 200


def test_reset_code_succeeds_once_under_concurrent_use(actor, reset_code):
    responses = run_concurrently([lambda: submit_code(actor, reset_code)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 422)])
def test_reset_code_expires_after_15_minutes(actor, reset_code, elapsed_minutes, expected_status):
    with time_machine.travel(get_now() + timedelta(minutes=elapsed_minutes)):
        assert submit_code(actor, reset_code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_reset_code_allows_5_attempts(actor, reset_code, failure_count, expected_status):
    for _ in range(failure_count):
        submit_code(actor, WRONG_CODE)

    assert submit_code(actor, reset_code).status_code == expected_status


@pytest.mark.usefixtures("reset_code")
def test_attempt_limit_holds_under_concurrent_attempts(builder, actor):
    run_concurrently([lambda: submit_code(actor, WRONG_CODE)] * 20)

    [password_reset] = builder.find_rows(PasswordReset, user_id=actor.id)
    assert password_reset.failed_attempt_count == 5


def test_new_reset_request_invalidates_the_previous_code(client, actor, reset_code):
    request_code(client, actor.email)

    assert submit_code(actor, reset_code).status_code == 422


def test_password_change_invalidates_the_reset_code(actor, reset_code):
    actor.put("/account/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert submit_code(actor, reset_code).status_code == 422


def test_reset_code_is_rejected_for_another_account(builder, reset_code):
    response = submit_code(builder.create_actor(), reset_code)

    assert list(response.json()["fieldErrors"]) == ["resetCode"]


@pytest.mark.usefixtures("reset_code")
def test_unknown_email_returns_the_same_response_as_a_wrong_code(actor):
    unknown_actor = replace(actor, email=UNKNOWN_EMAIL)

    assert submit_code(unknown_actor, WRONG_CODE).json() == submit_code(actor, WRONG_CODE).json()


def test_invalid_password_does_not_consume_the_reset_code(actor, reset_code):
    submit_code(actor, reset_code, password="short")

    assert submit_code(actor, reset_code).status_code == 200
