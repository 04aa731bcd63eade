from datetime import datetime, time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest

from kinvass.clock import get_now, get_today
from kinvass.elections.models import ElectionStatus
from kinvass.notifications.due_tasks import MAX_REMINDER_COUNT, notify_due_tasks
from kinvass.notifications.models import Notification
from kinvass.tasks.models import AssignmentStatus, TaskStatus
from tests.support.builders import Team
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.servers import run_server_process

TIME_ZONE = "America/Los_Angeles"
DUE_DATE = get_today(TIME_ZONE) + timedelta(days=5)


def get_local_time(hour, minute=0, *, day_offset=0, time_zone=TIME_ZONE):
    day = DUE_DATE + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, minute), ZoneInfo(time_zone))


@pytest.fixture
def team(builder):
    return Team(builder, TIME_ZONE)


@pytest.fixture
def task(team):
    return team.add_task(assignees=[team.volunteer], due_date=DUE_DATE)


@pytest.fixture
def run_check_at(builder, time_machine):
    def move_clock_and_check(local_time):
        time_machine.move_to(local_time.timestamp())
        run_check(builder)

    return move_clock_and_check


def run_check(builder):
    with builder.begin_session() as session:
        notify_due_tasks(session)


def find_notified_ids(builder, task):
    return [row.user_id for row in builder.find_rows(Notification, ref_id=task.id)]


def list_reminders(actor):
    return actor.get("/notifications/reminders").json()["items"]


@pytest.mark.parametrize("time_zone", [TIME_ZONE, "Pacific/Kiritimati", "Pacific/Pago_Pago"])
@pytest.mark.parametrize(
    ("hour", "minute", "expected_count"),
    [(0, 1, 0), (8, 59, 0), (9, 0, 1), (20, 58, 1), (21, 0, 0)],
)
def test_task_notifies_only_in_the_campaigns_daytime(
    builder, run_check_at, time_zone, hour, minute, expected_count
):
    team = Team(builder, time_zone)
    task = team.add_task(assignees=[team.volunteer], due_date=DUE_DATE)

    run_check_at(get_local_time(hour, minute, time_zone=time_zone))

    assert len(find_notified_ids(builder, task)) == expected_count


@pytest.mark.parametrize("day_offset", [-1, 1])
def test_task_does_not_notify_on_other_days(builder, task, run_check_at, day_offset):
    run_check_at(get_local_time(18, day_offset=day_offset))

    assert find_notified_ids(builder, task) == []


def test_concurrent_checks_notify_each_assignee_once(team, builder, time_machine):
    assignees = [team.add_member() for _ in range(5)]
    task = team.add_task(assignees=assignees, due_date=DUE_DATE)
    time_machine.move_to(get_local_time(9).timestamp())

    run_concurrently([partial(run_check, builder)] * 6)

    assert sorted(find_notified_ids(builder, task)) == sorted(actor.id for actor in assignees)


def test_two_server_processes_notify_once(builder, settings):
    # The zone in which it is now noon. The sign of an Etc/GMT name is inverted.
    time_zone = f"Etc/GMT{get_now().hour - 12:+d}"
    team = Team(builder, time_zone)
    add_due_task = partial(team.add_task, assignees=[team.volunteer], due_date=get_today(time_zone))
    task = add_due_task()

    with run_server_process(settings):
        wait_until(lambda: find_notified_ids(builder, task))
        sentinel_task = add_due_task()
        with run_server_process(settings):
            wait_until(lambda: find_notified_ids(builder, sentinel_task))

    assert find_notified_ids(builder, task) == [team.volunteer.id]


def test_rescheduled_task_notifies_again(builder, task, run_check_at):
    run_check_at(get_local_time(9))
    builder.update_row(task, due_date=DUE_DATE + timedelta(days=1))

    run_check_at(get_local_time(9, day_offset=1))

    assert len(find_notified_ids(builder, task)) == 2


def test_finished_assignee_is_not_notified(team, builder, run_check_at):
    task = team.add_task(assignees=[team.manager, team.volunteer], due_date=DUE_DATE)
    builder.update_row(task.assignments[0], status=AssignmentStatus.DONE)

    run_check_at(get_local_time(9))

    assert find_notified_ids(builder, task) == [team.volunteer.id]


def test_cancelled_task_does_not_notify(builder, task, run_check_at):
    builder.update_row(task, status=TaskStatus.CANCELLED)

    run_check_at(get_local_time(9))

    assert find_notified_ids(builder, task) == []


def test_task_of_closed_election_does_not_notify(team, builder, task, run_check_at):
    builder.update_row(team.election, status=ElectionStatus.CLOSED)

    run_check_at(get_local_time(9))

    assert find_notified_ids(builder, task) == []


@pytest.mark.usefixtures("task")
@pytest.mark.parametrize(
    ("fetch_time", "should_alert"),
    [
        (get_local_time(20), True),
        (get_local_time(21), False),
        (get_local_time(3, day_offset=1), False),
    ],
)
def test_notification_stops_alerting_at_night(
    team, run_check_at, time_machine, fetch_time, should_alert
):
    run_check_at(get_local_time(9))

    time_machine.move_to(fetch_time.timestamp())

    [item] = team.volunteer.get("/notifications").json()["items"]
    assert item["shouldAlert"] is should_alert


@pytest.mark.usefixtures("task")
def test_reminder_triggers_at_nine_in_the_campaigns_time_zone(team):
    [reminder] = list_reminders(team.volunteer)

    assert datetime.fromisoformat(reminder["triggerAt"]) == get_local_time(9)


@pytest.mark.usefixtures("task")
def test_reminder_and_notification_have_the_same_alert_id(team, run_check_at):
    [reminder] = list_reminders(team.volunteer)

    run_check_at(get_local_time(9))

    [notification] = team.volunteer.get("/notifications").json()["items"]
    assert notification["alertId"] == reminder["alertId"]


@pytest.mark.usefixtures("task")
def test_reminders_omit_elapsed_alerts(team, time_machine):
    time_machine.move_to(get_local_time(9, 1).timestamp())

    assert list_reminders(team.volunteer) == []


@pytest.mark.usefixtures("task")
def test_reminders_omit_tasks_of_other_users(team):
    assert list_reminders(team.manager) == []


@pytest.mark.usefixtures("task")
def test_muting_due_tasks_removes_the_reminders(team):
    team.volunteer.patch("/notifications/settings", json={"type": "task_due", "isEnabled": False})

    assert list_reminders(team.volunteer) == []


def test_reminders_are_limited_to_the_nearest(team):
    tasks = [
        team.add_task(assignees=[team.volunteer], due_date=DUE_DATE + timedelta(days=day_offset))
        for day_offset in range(MAX_REMINDER_COUNT + 1)
    ]

    reminders = list_reminders(team.volunteer)

    assert [item["refId"] for item in reminders] == [str(task.id) for task in tasks[:-1]]
