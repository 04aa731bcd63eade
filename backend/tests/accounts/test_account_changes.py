from dataclasses import replace

from tests.support.builders import PASSWORD

NEW_PASSWORD = "battery staple"


def change_password(actor, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return actor.put("/account/password", json=body)


def test_update_stores_the_trimmed_name(actor):
    actor.patch("/account", json={"displayName": " Samuel Whitlock "})

    assert actor.get("/account").json()["displayName"] == "Samuel Whitlock"


def test_update_rejects_a_blank_name(actor):
    response = actor.patch("/account", json={"displayName": " "})

    assert response.json()["fieldErrors"] == {"displayName": "This is required."}


def test_password_change_replaces_the_password(actor, sign_in):
    assert change_password(actor).status_code == 204
    assert sign_in(actor.email, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_sessions(actor, sign_in):
    second_device = replace(actor, token=sign_in(actor.email).json()["token"])

    change_password(actor)

    assert second_device.get("/account").status_code == 401
    assert actor.get("/account").status_code == 200


def test_password_change_rejects_a_short_password(actor):
    response = change_password(actor, new_password="short")

    assert response.json()["fieldErrors"] == {"newPassword": "Use at least 8 characters."}


def test_wrong_current_password_returns_422_with_a_field_error(actor):
    response = change_password(actor, current_password="wrong password")

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


def test_wrong_current_password_keeps_the_session_and_the_password(actor, sign_in):
    change_password(actor, current_password="wrong password")

    assert actor.get("/account").status_code == 200
    assert sign_in(actor.email, PASSWORD).status_code == 200


def test_password_change_is_refused_after_10_wrong_passwords(actor):
    for _ in range(10):
        change_password(actor, current_password="wrong password")

    assert change_password(actor).status_code == 429
