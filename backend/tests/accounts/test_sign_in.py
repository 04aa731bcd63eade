from collections import Counter
from datetime import timedelta
from unittest import mock

import bcrypt
import pytest
import time_machine
from fastapi.testclient import TestClient

from kinvass.accounts.credentials import PASSWORD_CONTEXT, hash_password
from kinvass.accounts.models import User
from kinvass.clock import get_now
from tests.support.builders import PASSWORD
from tests.support.concurrency import run_concurrently

UNKNOWN_EMAIL = "unknown@example.org"
WRONG_PASSWORD = "wrong password"
# The algorithm and cost of a bcrypt hash, such as "$2b$12$".
COST_PREFIX_LENGTH = 7


@pytest.fixture
def sign_in_from_address(client):
    def send_credentials(client_address, email, password=PASSWORD):
        remote_client = TestClient(client.app, client=(client_address, 50000))
        return remote_client.post("/auth/login", json={"email": email, "password": password})

    return send_credentials


@pytest.fixture
def rate_limited_actor(actor, sign_in):
    for _ in range(10):
        assert sign_in(actor.email, WRONG_PASSWORD).status_code == 401
    return actor


def test_sign_in_ignores_case_and_spaces_in_the_email(sign_in, actor):
    assert sign_in(f" {actor.email.upper()} ").json()["user"]["id"] == str(actor.id)


def test_wrong_password_returns_401_with_a_field_error(sign_in, actor):
    response = sign_in(actor.email, WRONG_PASSWORD)

    assert response.status_code == 401
    assert response.json()["fieldErrors"] == {"password": "That e-mail and password don't match."}


def test_unknown_email_returns_the_same_response_as_a_wrong_password(sign_in, actor):
    assert sign_in(UNKNOWN_EMAIL).json() == sign_in(actor.email, WRONG_PASSWORD).json()


def test_unknown_email_computes_a_hash_at_the_cost_of_a_stored_one(sign_in):
    expected_prefix = hash_password(PASSWORD)[:COST_PREFIX_LENGTH]

    with mock.patch.object(bcrypt, "hashpw", wraps=bcrypt.hashpw) as hashpw:
        sign_in(UNKNOWN_EMAIL)

    _, salt = hashpw.call_args.args
    assert salt.decode().startswith(expected_prefix)


def test_password_above_72_bytes_is_rejected_instead_of_truncated(sign_in, actor):
    assert sign_in(actor.email, "a" * 73).status_code == 422


def test_correct_password_is_refused_after_10_failures(sign_in, rate_limited_actor):
    response = sign_in(rate_limited_actor.email)

    assert response.status_code == 429
    assert "10 wrong passwords in 15 minutes" in response.json()["message"]


def test_client_limit_expires_after_15_minutes(sign_in, rate_limited_actor):
    with time_machine.travel(get_now() + timedelta(minutes=15)):
        assert sign_in(rate_limited_actor.email).status_code == 200


def test_client_limit_does_not_affect_another_address(sign_in_from_address, rate_limited_actor):
    assert sign_in_from_address("192.0.2.1", rate_limited_actor.email).status_code == 200


@pytest.mark.usefixtures("rate_limited_actor")
def test_client_limit_does_not_affect_another_account(sign_in, builder):
    assert sign_in(builder.create_actor().email).status_code == 200


def test_successful_sign_ins_are_not_limited(sign_in, actor):
    responses = run_concurrently([lambda: sign_in(actor.email)] * 20)

    assert Counter(response.status_code for response in responses) == {200: 20}


def test_only_10_of_40_concurrent_guesses_are_verified(sign_in, builder, actor):
    # With 9 rounds, a verification is slow enough for the attempts to overlap.
    password_hash = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(rounds=9)).decode()
    [user] = builder.find_rows(User, id=actor.id)
    builder.update_row(user, password_hash=password_hash)

    with mock.patch.object(PASSWORD_CONTEXT, "verify", wraps=PASSWORD_CONTEXT.verify) as verify:
        responses = run_concurrently([lambda: sign_in(actor.email, WRONG_PASSWORD)] * 40)

    assert verify.call_count == 10
    assert Counter(response.status_code for response in responses) == {401: 10, 429: 30}


def test_client_limit_applies_to_an_unknown_email(sign_in):
    status_codes = [sign_in(UNKNOWN_EMAIL).status_code for _ in range(11)]

    assert status_codes == [401] * 10 + [429]


def test_account_is_refused_after_100_failures_from_any_addresses(sign_in_from_address, actor):
    status_codes = [
        sign_in_from_address(f"192.0.2.{index}", actor.email, WRONG_PASSWORD).status_code
        for index in range(101)
    ]

    assert status_codes == [401] * 100 + [429]
