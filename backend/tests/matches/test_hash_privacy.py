import secrets
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import Text, cast, select, text

from kinvass.matches.schemas import MAX_HASHES_PER_REQUEST
from kinvass.model_base import Base
from tests.support.concurrency import wait_until
from tests.support.matches import compute_hex_hash, look_up_hashes
from tests.support.servers import run_server_process

PHONE = "+12025550143"
MATCHED_HASH = compute_hex_hash(PHONE)
UNMATCHED_HASH = secrets.token_hex(32)
SUBMITTED_HASHES = [MATCHED_HASH, UNMATCHED_HASH]
REJECTED_HASH_LISTS = [[UNMATCHED_HASH + "0"], [UNMATCHED_HASH] * (MAX_HASHES_PER_REQUEST + 1)]


def find_tables_containing(builder, hex_hash):
    """A row's text form includes every column, with binary values in hex."""
    with builder.begin_session() as session:
        return {
            table.name
            for table in Base.metadata.tables.values()
            if session.execute(
                select(table).where(cast(table.table_valued(), Text).contains(hex_hash))
            ).first()
        }


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def remote_volunteer(team, settings, log_path):
    """The volunteer, connected to a server process that logs to `log_path`."""
    with (
        log_path.open("w") as log_file,
        run_server_process(settings, log_file=log_file) as server,
        httpx.Client(base_url=server.url, timeout=30, trust_env=False) as client,
    ):
        yield replace(team.volunteer, client=client)


@pytest.fixture
def failing_hash_query(builder):
    """Make the statement that binds the hashes raise an unhandled error."""
    with builder.begin_session() as session:
        session.execute(text("ALTER TABLE voters RENAME phone_hash TO renamed_phone_hash"))
    yield
    with builder.begin_session() as session:
        session.execute(text("ALTER TABLE voters RENAME renamed_phone_hash TO phone_hash"))


def test_lookup_stores_no_submitted_hash(team, builder):
    team.add_voter(phone_e164=PHONE)

    look_up_hashes(team.volunteer, team.election, SUBMITTED_HASHES).raise_for_status()

    assert find_tables_containing(builder, UNMATCHED_HASH) == set()
    assert find_tables_containing(builder, MATCHED_HASH) == {"voters"}


def test_server_log_contains_no_submitted_hash(team, remote_volunteer, log_path):
    team.add_voter(phone_e164=PHONE)
    hash_lists = [SUBMITTED_HASHES, *REJECTED_HASH_LISTS]

    for phone_hashes in hash_lists:
        look_up_hashes(remote_volunteer, team.election, phone_hashes)
    wait_until(lambda: log_path.read_text().count("POST /matches/lookup") == len(hash_lists))

    assert UNMATCHED_HASH not in log_path.read_text()
    assert MATCHED_HASH not in log_path.read_text()


@pytest.mark.usefixtures("failing_hash_query")
def test_traceback_of_a_failed_lookup_contains_no_submitted_hash(team, remote_volunteer, log_path):
    # Printable bytes have the same form in every repr, so one search covers the bound parameter.
    digest_text = "printable-digest-of-32-bytes-abc"
    phone_hash = digest_text.encode().hex()

    look_up_hashes(remote_volunteer, team.election, [phone_hash])
    wait_until(lambda: "sqlalchemy.exc.ProgrammingError" in log_path.read_text())

    assert digest_text not in log_path.read_text()
    assert phone_hash not in log_path.read_text()


@pytest.mark.parametrize("phone_hashes", [SUBMITTED_HASHES, *REJECTED_HASH_LISTS])
def test_response_echoes_no_submitted_hash(team, phone_hashes):
    team.add_voter(phone_e164=PHONE)

    response = look_up_hashes(team.volunteer, team.election, phone_hashes)

    assert UNMATCHED_HASH not in response.text
    assert MATCHED_HASH not in response.text
