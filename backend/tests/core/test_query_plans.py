"""Queries must take linear time, also in a restored database and for a new campaign."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, text

from kinvass.main import create_app
from tests.support.builders import Builder, Team
from tests.support.databases import create_temporary_database
from tests.support.query_plans import record_visited_rows

VOTER_COUNT = 5000
MEMBER_COUNT = 100
MAX_VISITED_ROWS = 40 * VOTER_COUNT
INSERT_ENTRY_PER_VOTER = text("""
    INSERT INTO outreach (
        id, client_id, campaign_id, election_id, voter_id, user_id, method, result, note,
        occurred_at, created_at
    )
    SELECT id, id, campaign_id, election_id, id, :user_id, 'call', 'reached', '', now(), now()
    FROM voters WHERE election_id = :election_id
""")
REQUESTS = {
    "working set": lambda team: team.volunteer.get("/working-set"),
    "dashboard": lambda team: team.manager.get(f"/dashboard?campaignId={team.campaign.id}"),
    "member list": lambda team: team.manager.get(f"/campaigns/{team.campaign.id}/members"),
    "task list": lambda team: team.manager.get(f"/tasks?electionId={team.election.id}"),
    "task preview": lambda team: team.manager.post(
        "/tasks/voter-preview", json={"electionId": team.election.id, "voterFilter": {}}
    ),
    "deletion preview": lambda team: team.manager.get(
        f"/voters/bulk-preview?electionId={team.election.id}&action=delete"
    ),
}


def minimize_work_mem(connection):
    """VOTER_COUNT rows then exceed work_mem, as those of a large election exceed its default."""
    connection.exec_driver_sql("SET LOCAL work_mem = '64kB'")
    connection.exec_driver_sql("SET LOCAL hash_mem_multiplier = 1")


def seed_team(builder):
    team = Team(builder)
    for _ in range(MEMBER_COUNT):
        team.add_member()
    voters = team.add_voters(VOTER_COUNT)
    team.add_task(assignees=[team.volunteer], voters=voters[: VOTER_COUNT * 4 // 5])
    with builder.begin_session() as session:
        parameters = {"user_id": team.manager.id, "election_id": team.election.id}
        session.execute(INSERT_ENTRY_PER_VOTER, parameters)
    return team


def analyze_database(builder):
    with builder.begin_session() as session:
        session.execute(text("ANALYZE"))


@pytest.fixture(scope="module", params=["missing", "outdated", "current"])
def seeded_team(request, settings):
    """The parameter is the state of the planner's statistics."""
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        event.listen(app.state.database.engine, "begin", minimize_work_mem)
        builder = Builder(TestClient(app))
        team = seed_team(builder)
        if request.param != "missing":
            analyze_database(builder)
        yield seed_team(builder) if request.param == "outdated" else team


@pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)
def test_no_query_visits_quadratically_many_rows(seeded_team, send_request):
    engine = seeded_team.builder.client.app.state.database.engine

    with record_visited_rows(engine) as row_counts:
        send_request(seeded_team).raise_for_status()

    assert max(row_counts) < MAX_VISITED_ROWS
