import pytest

from tests.support.builders import PASSWORD


@pytest.fixture
def actor(builder):
    return builder.create_actor()


@pytest.fixture
def sign_in(client):
    def send_credentials(email, password=PASSWORD):
        return client.post("/auth/login", json={"email": email, "password": password})

    return send_credentials
