import psycopg
import pytest

from kinvass.events.publisher import EVENT_CHANNEL
from kinvass.events.schemas import EventEnvelope
from tests.support.imports import import_lines


@pytest.mark.parametrize("url", ["/voters/import", "/voters/import-voted"])
def test_import_publishes_one_event_for_all_rows(team, settings, url):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        import_lines(team, "externalId,lastName", "7,Abbott", "8,Baines", url=url)
        [notification] = connection.notifies(timeout=1)

    event = EventEnvelope.model_validate_json(notification.payload).event
    assert (event.topic, event.campaign_id) == ("imports", team.campaign.id)
