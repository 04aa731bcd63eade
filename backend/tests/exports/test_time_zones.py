from datetime import UTC, datetime

import pytest

from tests.support.builders import Team


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [("America/Indianapolis", "08:00"), ("Asia/Calcutta", "17:30")],
)
def test_export_converts_times_to_a_time_zone_alias(builder, time_zone, expected_time):
    team = Team(builder, time_zone)
    team.add_outreach(team.add_voter(), occurred_at=datetime(2026, 7, 1, 12, tzinfo=UTC))

    response = team.manager.get(f"/outreach/export?electionId={team.election.id}")

    assert f"2026-07-01 {expected_time}," in response.text


def test_time_zone_that_an_export_would_misread_is_refused(builder):
    body = {"name": "Ward 4", "regionCode": "DE", "timeZone": "CET"}

    response = builder.create_actor().post("/campaigns", json=body)

    assert "timeZone" in response.json()["fieldErrors"]
