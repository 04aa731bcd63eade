import pytest
from sqlalchemy import text

from kinvass.imports.statistics import LARGE_IMPORT_ROW_COUNT
from tests.support.imports import import_lines


def test_planner_knows_the_size_of_the_election_after_a_large_import(team):
    lines = [f"{index},Abbott" for index in range(LARGE_IMPORT_ROW_COUNT)]

    import_lines(team, "externalId,lastName", *lines)

    query = f"SELECT * FROM voters WHERE election_id = '{team.election.id}'"
    with team.builder.begin_session() as session:
        [plan] = session.scalar(text(f"EXPLAIN (FORMAT JSON) {query}"))
    assert plan["Plan"]["Plan Rows"] == pytest.approx(LARGE_IMPORT_ROW_COUNT, rel=0.3)
