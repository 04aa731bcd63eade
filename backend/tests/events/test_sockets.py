"""Two server processes: requests go to the first, and WebSockets to the second."""

import json
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import delete, func, select, text
from websockets.exceptions import ConnectionClosed

from kinvass.accounts.models import UserSession
from kinvass.accounts.sessions import create_session_token
from kinvass.clock import get_now
from kinvass.events.listener import LISTENER_APPLICATION_NAME
from kinvass.events.publisher import EVENT_CHANNEL, publish_campaign_event, publish_user_event
from kinvass.events.router import INVALID_SESSION_CLOSE_CODE
from kinvass.events.schemas import EventTopic
from tests.support.builders import Team
from tests.support.servers import run_server_process
from tests.support.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_events_until,
    receive_message,
)

SENTINEL_TOPIC = EventTopic.ACCOUNTS


@pytest.fixture(scope="module")
def request_client(settings):
    with (
        run_server_process(settings) as server,
        httpx.Client(base_url=server.url, timeout=30) as client,
    ):
        yield client


@pytest.fixture(scope="module")
def socket_server(settings):
    with run_server_process(settings) as server:
        yield server


@pytest.fixture
def team(builder, request_client):
    builder.client = request_client
    return Team(builder)


def post_outreach(actor, voter):
    body = {
        "clientId": str(uuid4()),
        "voterId": voter.id,
        "method": "call",
        "result": "reached",
        "occurredAt": get_now(),
    }
    actor.post("/outreach", json=body).raise_for_status()


def publish_import_event(team, **options):
    with team.builder.begin_session() as session:
        publish_campaign_event(
            session, campaign_id=team.campaign.id, topic=EventTopic.IMPORTS, **options
        )


def drain_events(builder, socket, actor):
    """Return all events published so far. They arrive no later than a sentinel published now."""
    with builder.begin_session() as session:
        publish_user_event(session, user_id=actor.id, topic=SENTINEL_TOPIC)
    return receive_events_until(socket, SENTINEL_TOPIC)


def receive_close_code(socket):
    try:
        while True:
            receive_message(socket)
    except ConnectionClosed as closure:
        return closure.rcvd.code


def terminate_listeners(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :application_name"
        ),
        {"application_name": LISTENER_APPLICATION_NAME},
    )


def test_outreach_posted_to_one_process_reaches_manager_on_the_other(team, socket_server):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    with open_authenticated_socket(socket_server, team.manager) as socket:
        post_outreach(team.volunteer, voter)
        events = receive_events_until(socket, "outreach")

    assert events["outreach"] == {
        "topic": "outreach",
        "campaignId": str(team.campaign.id),
        "ids": [str(voter.id)],
        "isOwn": False,
    }


def test_dashboard_of_the_other_process_has_changed_when_event_arrives(team, socket_server):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    def get_contacted_count():
        with httpx.Client(base_url=socket_server.url, timeout=30) as client:
            manager = replace(team.manager, client=client)
            dashboard = manager.get(f"/dashboard?campaignId={team.campaign.id}").json()
        return dashboard["overview"]["elections"][0]["contactedCount"]

    with open_authenticated_socket(socket_server, team.manager) as socket:
        initial_count = get_contacted_count()
        post_outreach(team.volunteer, voter)
        receive_events_until(socket, "outreach")

    assert (initial_count, get_contacted_count()) == (0, 1)


def test_event_is_marked_as_own_for_the_session_that_caused_it(team, socket_server):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        post_outreach(team.volunteer, voter)

        assert receive_events_until(socket, "outreach")["outreach"]["isOwn"] is True


def test_volunteer_receives_no_event_about_unrelated_outreach(team, builder, socket_server):
    other_volunteer = team.add_member()
    voter = team.add_voter(claimed_by=other_volunteer.id)

    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        post_outreach(other_volunteer, voter)

        assert "outreach" not in drain_events(builder, socket, team.volunteer)


def test_manager_receives_no_event_of_another_campaign(team, builder, socket_server):
    other_team = Team(builder)

    with open_authenticated_socket(socket_server, team.manager) as socket:
        publish_import_event(other_team)

        assert "imports" not in drain_events(builder, socket, team.manager)


def test_event_reaches_the_last_of_1000_addressed_volunteers(team, socket_server):
    volunteer_ids = [*(uuid4() for _ in range(999)), team.volunteer.id]

    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        voter_ids = [uuid4() for _ in range(90)]
        publish_import_event(team, volunteer_ids=volunteer_ids, ids=voter_ids)
        # An event for a single user is due at once, and the delayed one is merged into it.
        publish_import_event(team, volunteer_ids=[team.volunteer.id], ids=voter_ids[:1])

        assert len(receive_events_until(socket, "imports")["imports"]["ids"]) == 90


def test_rolled_back_transaction_publishes_nothing(team, builder, socket_server):
    with open_authenticated_socket(socket_server, team.manager) as socket:
        with builder.begin_session() as session:
            publish_campaign_event(session, campaign_id=team.campaign.id, topic=EventTopic.IMPORTS)
            session.rollback()

        assert "imports" not in drain_events(builder, socket, team.manager)


def test_open_socket_receives_events_of_a_newly_joined_campaign(team, builder, socket_server):
    actor = builder.create_actor()

    with open_authenticated_socket(socket_server, actor) as socket:
        actor.post("/campaigns/join", json={"inviteCode": team.campaign.invite_code})
        receive_events_until(socket, "campaigns")
        publish_import_event(team)

        assert "imports" in drain_events(builder, socket, actor)


def test_removed_member_receives_no_further_campaign_events(team, builder, socket_server):
    member_url = f"/campaigns/{team.campaign.id}/members/{team.volunteer.id}"

    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        team.manager.post(f"{member_url}/remove").raise_for_status()
        publish_import_event(team)
        publish_import_event(team, volunteer_ids=[team.volunteer.id])

        assert set(drain_events(builder, socket, team.volunteer)) == {"campaigns", SENTINEL_TOPIC}


def test_socket_closes_on_sign_out(team, socket_server):
    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        team.volunteer.post("/auth/logout")

        assert receive_close_code(socket) == INVALID_SESSION_CLOSE_CODE


def test_sign_out_keeps_the_socket_of_another_session_open(team, builder, settings, socket_server):
    with builder.begin_session() as session:
        token = create_session_token(session, user_id=team.volunteer.id, settings=settings)

    with open_authenticated_socket(socket_server, replace(team.volunteer, token=token)) as socket:
        team.volunteer.post("/auth/logout").raise_for_status()
        publish_import_event(team)

        assert "imports" in receive_events_until(socket, "imports")


def test_socket_closes_on_invalid_token(socket_server):
    with open_socket(socket_server) as socket:
        socket.send(json.dumps({"token": "invalid"}))

        assert receive_close_code(socket) == INVALID_SESSION_CLOSE_CODE


@pytest.mark.parametrize("message", ["not JSON", "{}", '{"token": 1}', b"binary"])
def test_socket_closes_on_malformed_first_message(socket_server, message):
    with open_socket(socket_server) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 1008


def test_listener_ignores_an_invalid_payload(team, builder, socket_server):
    with open_authenticated_socket(socket_server, team.manager) as socket:
        with builder.begin_session() as session:
            session.execute(select(func.pg_notify(EVENT_CHANNEL, "{}")))
        publish_import_event(team)

        assert "imports" in drain_events(builder, socket, team.manager)


def test_listener_recovers_from_dropped_connection_and_requests_refetch(
    team, builder, socket_server
):
    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        with builder.begin_session() as session:
            terminate_listeners(session)

        assert receive_message(socket) == {"type": "ready"}
        publish_import_event(team)
        assert "imports" in drain_events(builder, socket, team.volunteer)


def test_socket_closes_if_sign_out_event_was_lost_with_the_listener(team, builder, socket_server):
    with open_authenticated_socket(socket_server, team.volunteer) as socket:
        with builder.begin_session() as session:
            session.execute(delete(UserSession).filter_by(user_id=team.volunteer.id))
        with builder.begin_session() as session:
            terminate_listeners(session)

        assert receive_close_code(socket) == INVALID_SESSION_CLOSE_CODE
