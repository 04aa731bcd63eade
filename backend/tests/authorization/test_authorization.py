"""Sends each row of the route table as each caller, and with another campaign's IDs."""

import pytest

from tests.authorization.audiences import NOT_FOUND, REFUSALS_BY_AUDIENCE, Audience, Caller
from tests.authorization.route_table import ROWS, ROWS_BY_AUDIENCE
from tests.authorization.scenario import Scenario
from tests.support.builders import Builder

CASES = [
    (row, caller, REFUSALS_BY_AUDIENCE[audience].get(caller))
    for audience, rows in ROWS_BY_AUDIENCE.items()
    for row in rows
    for caller in Caller
]
REFUSED_CASES = [(row, caller, refusal) for row, caller, refusal in CASES if refusal]
ADMITTED_CASES = [(row, caller) for row, caller, refusal in CASES if not refusal]
FOREIGN_ID_CASES = [
    (row, placeholder)
    for row in ROWS
    for placeholder in row.list_id_placeholders()
    if placeholder != row.filter_placeholder
]
FILTER_ROWS = [row for row in ROWS if row.filter_placeholder]
ACCOUNT_READ_ROWS = [row for row in ROWS_BY_AUDIENCE[Audience.USERS] if row.method == "GET"]
OUTSIDERS = [Caller.NON_MEMBER, Caller.OTHER_CAMPAIGN_MANAGER, Caller.REMOVED_MEMBER]


@pytest.fixture
def scenario(builder):
    return Scenario(builder)


@pytest.fixture(scope="module")
def shared_scenario(shared_client):
    """For requests that must change nothing."""
    return Scenario(Builder(shared_client))


@pytest.fixture(scope="module")
def foreign_values(shared_client):
    return Scenario(Builder(shared_client)).values


@pytest.fixture
def send_with_foreign_id(client, shared_scenario, foreign_values):
    """Sends a row as the manager, with another campaign's value for one placeholder."""

    def send_row(row, placeholder):
        values = shared_scenario.values | {placeholder: foreign_values[placeholder]}
        return row.send_request(
            client, values=values, token=shared_scenario.sign_in(Caller.MANAGER)
        )

    return send_row


def send_as_caller(client, scenario, row, caller):
    return row.send_request(client, values=scenario.values, token=scenario.sign_in(caller))


def get_error_code(response):
    return None if response.is_success else response.json()["errorCode"]


@pytest.mark.parametrize(("row", "caller", "refusal"), REFUSED_CASES, ids=str)
def test_caller_outside_the_audience_is_refused(client, shared_scenario, row, caller, refusal):
    response = send_as_caller(client, shared_scenario, row, caller)

    assert (response.status_code, get_error_code(response)) == refusal


@pytest.mark.parametrize(("row", "caller"), ADMITTED_CASES, ids=str)
def test_caller_in_the_audience_is_admitted(client, scenario, row, caller):
    response = send_as_caller(client, scenario, row, caller)

    assert get_error_code(response) == row.admitted_error_code, response.text


@pytest.mark.parametrize(("row", "placeholder"), FOREIGN_ID_CASES, ids=str)
def test_another_campaigns_id_returns_404(send_with_foreign_id, row, placeholder):
    response = send_with_foreign_id(row, placeholder)

    assert (response.status_code, get_error_code(response)) == NOT_FOUND


@pytest.mark.parametrize("row", FILTER_ROWS, ids=str)
def test_another_campaigns_id_in_a_filter_returns_none_of_its_data(
    send_with_foreign_id, foreign_values, row
):
    foreign_ids = [str(value) for name, value in foreign_values.items() if name.endswith("_id")]

    response = send_with_foreign_id(row, row.filter_placeholder).raise_for_status()

    assert [foreign_id for foreign_id in foreign_ids if foreign_id in response.text] == []


@pytest.mark.parametrize("caller", OUTSIDERS)
@pytest.mark.parametrize("row", ACCOUNT_READ_ROWS, ids=str)
def test_account_route_returns_no_election_data_to_an_outsider(
    client, shared_scenario, row, caller
):
    response = send_as_caller(client, shared_scenario, row, caller).raise_for_status()

    assert str(shared_scenario.values["election_id"]) not in response.text
