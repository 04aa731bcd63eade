import psycopg
import pytest

from kinvass.events.publisher import EVENT_CHANNEL
from kinvass.events.schemas import EventEnvelope

EVENT_TIMEOUT_SECONDS = 10


@pytest.fixture
def wait_for_recipients(settings):
    """Return a function that gives the volunteers whom the next event about a voter addresses."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")

        def receive_recipients(voter):
            messages = connection.notifies(timeout=EVENT_TIMEOUT_SECONDS)
            envelopes = (EventEnvelope.model_validate_json(item.payload) for item in messages)
            return next(item.user_ids for item in envelopes if item.event.ids == [voter.id])

        yield receive_recipients


def test_release_event_addresses_former_holder(team, wait_for_recipients):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    team.manager.post(f"/voters/{voter.id}/release")

    assert wait_for_recipients(voter) == [team.volunteer.id]


def test_opt_out_event_addresses_holder_of_housemate(team, wait_for_recipients):
    voter = team.add_voter(phone_e164="+12025550143")
    housemate = team.add_voter(phone_e164="+12025550143", claimed_by=team.volunteer.id)

    team.manager.put(f"/voters/{voter.id}/do-not-contact", json={"reason": "asked"})

    assert wait_for_recipients(housemate) == [team.volunteer.id]
