"""Schemathesis sends valid and invalid requests to every route of the OpenAPI document.

For a longer run, set FUZZ_EXAMPLE_COUNT, the number of random requests per route.
"""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error

from kinvass.main import create_unconfigured_app
from tests.authorization.route_table import CAMPAIGN, IMPORT_FORM
from tests.authorization.scenario import Scenario
from tests.support.builders import PASSWORD
from tests.support.servers import run_server_process

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# Any other ID field has the same name in `Scenario.values`.
SCENARIO_KEYS_BY_FIELD = {
    "assignee_id": "member_id",
    "assignee_ids": "member_id",
    "from_user_id": "member_id",
    "to_user_id": "other_member_id",
    "user_id": "member_id",
    "voter_id": "task_voter_id",
    "voter_ids": "voter_id",
}

schema = schemathesis.openapi.from_dict(
    create_unconfigured_app().openapi(),
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"with-security-parameters": False},
            "phases": {"coverage": {"enabled": False}},
        }
    ),
)


@pytest.fixture(scope="module")
def server(settings):
    # With log_file=None, pytest shows the server's traceback beside a failure.
    with run_server_process(settings, log_file=None) as server_process:
        yield server_process


@pytest.fixture
def scenario(builder):
    return Scenario(builder)


def substitute_stored_ids(value, scenario, field_name=""):
    """Replace each well-formed random ID, which would only ever produce a 404."""
    if isinstance(value, dict):
        return {key: substitute_stored_ids(item, scenario, key) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_stored_ids(item, scenario, field_name) for item in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        key = to_snake(field_name)
        return str(scenario.values.get(SCENARIO_KEYS_BY_FIELD.get(key, key), value))
    return value


def substitute_valid_texts(body, scenario):
    """Replace the fields whose format the OpenAPI document does not describe."""
    valid_texts = {
        "email": scenario.team.volunteer.email,
        "currentPassword": PASSWORD,
        "inviteCode": scenario.team.campaign.invite_code,
        "regionCode": CAMPAIGN["regionCode"],
        "timeZone": CAMPAIGN["timeZone"],
        "importOptions": IMPORT_FORM["importOptions"],
    }
    return {name: valid_texts.get(name, value) for name, value in body.items()}


def choose_caller(case, team):
    """A manager may use every route, except on the volunteer's own matches and notifications."""
    return team.volunteer if case.path.startswith(("/matches", "/notifications")) else team.manager


@schema.given(uses_valid_texts=st.booleans())
@schema.parametrize()
@hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, server, scenario, uses_valid_texts):
    case.path_parameters = substitute_stored_ids(case.path_parameters, scenario)
    case.query = substitute_stored_ids(case.query, scenario)
    case.body = substitute_stored_ids(case.body, scenario)
    if uses_valid_texts and isinstance(case.body, dict):
        case.body = substitute_valid_texts(case.body, scenario)
    headers = {"Authorization": f"Bearer {choose_caller(case, scenario.team).token}"}

    case.call_and_validate(base_url=server.url, headers=headers, checks=[not_a_server_error])
