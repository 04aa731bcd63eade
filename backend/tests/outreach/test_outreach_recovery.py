from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

import httpx

from kinvass.outreach.models import Outreach
from tests.support.concurrency import wait_until
from tests.support.outreach import post_outreach
from tests.support.servers import LOOPBACK_ADDRESS, find_free_port, run_server_process

DEVICE_COUNT = 6
ENTRIES_PER_DEVICE = 30
VOTER_COUNT = 10


def attempt_entry(actor, voter, client_id):
    try:
        return post_outreach(actor, voter, clientId=client_id).is_success
    except httpx.TransportError:
        return False


def send_queue(actor, voters):
    """Repeat each entry until it is confirmed, as the app's sender does."""
    for index in range(ENTRIES_PER_DEVICE):
        attempt = partial(attempt_entry, actor, voters[index % VOTER_COUNT], f"client-{index}")
        wait_until(attempt, timeout_seconds=90)


def test_queues_are_stored_exactly_once_when_server_is_killed(settings, builder, team):
    voters = team.add_voters(VOTER_COUNT)
    members = [team.add_member() for _ in range(DEVICE_COUNT)]
    team.add_task(assignees=members, voters=voters)
    expected_count = DEVICE_COUNT * ENTRIES_PER_DEVICE
    port = find_free_port()

    def count_entries():
        return len(builder.find_rows(Outreach, campaign_id=team.campaign.id))

    with (
        httpx.Client(base_url=f"http://{LOOPBACK_ADDRESS}:{port}", trust_env=False) as client,
        ThreadPoolExecutor(DEVICE_COUNT) as executor,
    ):
        # Leaving this block kills the process while requests are in flight.
        with run_server_process(settings, port=port):
            actors = [replace(member, client=client) for member in members]
            futures = [executor.submit(send_queue, actor, voters) for actor in actors]
            wait_until(lambda: count_entries() >= DEVICE_COUNT)
        assert count_entries() < expected_count
        with run_server_process(settings, port=port):
            for future in futures:
                future.result()

    assert count_entries() == expected_count
    contact_counts = {builder.reload_row(voter).contact_count for voter in voters}
    assert contact_counts == {expected_count // VOTER_COUNT}
