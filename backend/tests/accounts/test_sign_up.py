from uuid import uuid4

import pytest
from passlib.hash import bcrypt

from kinvass.accounts.models import User
from tests.support.builders import PASSWORD, PASSWORD_HASH
from tests.support.concurrency import run_concurrently


@pytest.fixture
def body():
    return {"email": f"{uuid4().hex}@example.org", "password": PASSWORD, "displayName": "Dana Kim"}


def test_sign_up_returns_a_valid_token(client, body):
    token = client.post("/auth/signup", json=body).json()["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == body["email"]


def test_sign_up_stores_a_bcrypt_hash(client, builder, body):
    client.post("/auth/signup", json=body)

    [user] = builder.find_rows(User, email=body["email"])
    assert bcrypt.verify(PASSWORD, user.password_hash)


def test_sign_up_rejects_a_taken_email_despite_case_and_spaces(client, actor, body):
    response = client.post("/auth/signup", json=body | {"email": f" {actor.email.upper()} "})

    assert response.status_code == 409
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_concurrent_sign_ups_with_one_email_create_one_account(client, body):
    responses = run_concurrently([lambda: client.post("/auth/signup", json=body)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_200_sign_ups_from_one_client_address_succeed(client, body, monkeypatch):
    # 200 bcrypt hashes at the production cost would take a minute.
    monkeypatch.setattr("kinvass.accounts.service.hash_password", lambda _: PASSWORD_HASH)
    emails = [f"{uuid4().hex}@example.org" for _ in range(200)]

    responses = [client.post("/auth/signup", json=body | {"email": email}) for email in emails]

    assert {response.status_code for response in responses} == {201}


@pytest.mark.parametrize("password", ["a" * 8, "a" * 72, "é" * 36])
def test_sign_up_accepts_a_password_at_the_length_limits(client, body, password):
    assert client.post("/auth/signup", json=body | {"password": password}).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "dana"),
        ("email", "dana@example.org\nBcc: sam@example.org"),
        ("password", "a" * 7),
        ("password", "a" * 73),
        ("password", "é" * 37),
        ("password", "correct\0horse"),
        ("displayName", "   "),
        ("displayName", "a" * 81),
    ],
)
def test_sign_up_reports_the_invalid_field(client, body, field_name, value):
    response = client.post("/auth/signup", json=body | {field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]
