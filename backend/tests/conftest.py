import secrets

import hypothesis
import pytest
from fastapi.testclient import TestClient

from kinvass.config import Settings
from kinvass.main import create_app
from kinvass.rate_limits import RateLimiter
from tests.support.builders import Builder, Team
from tests.support.databases import create_temporary_database
from tests.support.servers import LOOPBACK_ADDRESS, find_free_port

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key=secrets.token_hex(32),
            smtp_url=f"smtp://{LOOPBACK_ADDRESS}:{find_free_port()}",
            mail_from="Kinvass <kinvass@example.org>",
            rate_limit_storage_url="memory://",
        )


@pytest.fixture(scope="session")
def shared_client(settings):
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def client(shared_client, settings):
    """An anonymous client with unused rate limits."""
    shared_client.app.state.rate_limiter = RateLimiter(settings.rate_limit_storage_url)
    return shared_client


@pytest.fixture
def builder(client):
    return Builder(client)


@pytest.fixture
def team(builder):
    return Team(builder)
