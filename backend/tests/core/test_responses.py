from kinvass.middleware import MEGABYTE

CAMPAIGN_BODY = {"name": "Ward 4", "regionCode": "US", "timeZone": "America/New_York"}


def test_health_returns_200(client):
    assert client.get("/health").status_code == 200


def test_response_forbids_caching(team):
    assert team.volunteer.get("/campaigns").headers["Cache-Control"] == "no-store"


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/unknown").json().keys() == {"errorCode", "message", "fieldErrors"}


def test_body_over_1_mb_is_refused_with_the_limit(team):
    response = team.manager.post("/campaigns", json=CAMPAIGN_BODY | {"name": "x" * MEGABYTE})

    assert response.status_code == 413
    assert response.json()["message"] == "That's too large to send. The limit is 1 MB."


def test_chunked_body_over_1_mb_is_refused(team):
    response = team.manager.post("/campaigns", content=iter([b" " * MEGABYTE, b"{}"]))

    assert response.json()["errorCode"] == "body_too_large"


def test_validation_error_names_the_field(team):
    response = team.manager.post("/campaigns", json=CAMPAIGN_BODY | {"name": "x" * 81})

    assert response.json()["fieldErrors"] == {"name": "Use at most 80 characters."}


def test_nul_character_is_a_field_error(team):
    response = team.manager.post("/campaigns", json=CAMPAIGN_BODY | {"name": "Ward\0"})

    assert response.json()["fieldErrors"].keys() == {"name"}
