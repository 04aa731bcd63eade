from datetime import timedelta

import pytest
import time_machine

from kinvass.clock import get_now
from kinvass.tasks.models import TaskStatus
from kinvass.voters.details import DETAIL_READ_RULE
from tests.support.builders import Team


def get_voter(actor, voter):
    return actor.get(f"/voters/{voter.id}")


def consume_reads(actor, read_count):
    actor.client.app.state.rate_limiter.consume_quota(DETAIL_READ_RULE, actor.id, cost=read_count)


def test_detail_has_phone_number(team):
    voter = team.add_voter(phone_e164="+12025550143")

    assert get_voter(team.volunteer, voter).json()["phoneE164"] == "+12025550143"


def test_detail_returns_404_to_other_campaign(builder, team):
    assert get_voter(Team(builder).manager, team.add_voter()).status_code == 404


def test_assigned_task_id_is_set_only_for_the_assignee(team):
    voter = team.add_voter()
    task = team.add_task(assignees=[team.volunteer], voters=[voter])

    assert get_voter(team.volunteer, voter).json()["assignedTaskId"] == str(task.id)
    assert get_voter(team.manager, voter).json()["assignedTaskId"] is None


def test_assigned_task_id_ignores_cancelled_task(team):
    voter = team.add_voter()
    team.add_task(assignees=[team.volunteer], voters=[voter], status=TaskStatus.CANCELLED)

    assert get_voter(team.volunteer, voter).json()["assignedTaskId"] is None


def test_read_2001_is_refused_with_the_limit(team):
    voter = team.add_voter()
    consume_reads(team.volunteer, 1999)

    responses = [get_voter(team.volunteer, voter) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]
    assert "2,000" in responses[1].json()["message"]


def test_read_limit_resets_after_a_day(team):
    consume_reads(team.volunteer, 2000)

    with time_machine.travel(get_now() + timedelta(days=1, seconds=1)):
        assert get_voter(team.volunteer, team.add_voter()).status_code == 200


@pytest.mark.parametrize("action", ["claim", "release"])
def test_read_limit_covers_actions_that_return_the_phone(team, action):
    consume_reads(team.volunteer, 2000)

    assert team.volunteer.post(f"/voters/{team.add_voter().id}/{action}").status_code == 429


def test_read_limit_exempts_working_set(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    consume_reads(team.volunteer, 2000)

    assert get_voter(team.volunteer, voter).status_code == 200


def test_read_limit_exempts_managers(team):
    consume_reads(team.manager, 2000)

    assert get_voter(team.manager, team.add_voter()).status_code == 200
