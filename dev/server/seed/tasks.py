"""The demo's tasks, one in each state."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.server.seed.campaign import Demo
from dev.server.seed.history import build_random_entry
from kinvass.outreach.models import OutreachMethod
from kinvass.outreach.service import create_outreach
from kinvass.tasks.assignments import complete_assignment
from kinvass.tasks.models import TaskType, TaskVoter
from kinvass.tasks.schemas import TaskCreateRequest
from kinvass.tasks.service import create_task
from kinvass.voters.schemas import VoterFilter

GREETING = "Hi {firstName}, I'm {volunteerName}, a neighbor volunteering with {campaignName}."
SCRIPT_BY_TASK_TYPE = {
    TaskType.CANVASS: f"{GREETING} What matters most to you in this election?",
    TaskType.CALLS: f"{GREETING} Do you have a minute? Can we count on your vote?",
    TaskType.TEXTS: f"{GREETING} Early voting is open at the library, 9 to 7 every day.",
}
METHOD_BY_TASK_TYPE = {
    TaskType.CANVASS: OutreachMethod.DOOR,
    TaskType.CALLS: OutreachMethod.CALL,
    TaskType.TEXTS: OutreachMethod.TEXT,
}


@dataclass(kw_only=True)
class DemoTask:
    title: str
    type: TaskType
    volunteer_indexes: list[int]
    due_in_days: int
    voter_filter: VoterFilter | None = None
    description: str | None = None
    completed_fraction: float = 0


DEMO_TASKS = [
    DemoTask(
        title="Knock Birch Avenue",
        type=TaskType.CANVASS,
        volunteer_indexes=[2, 4],
        due_in_days=-2,
        voter_filter=VoterFilter(search="Birch Ave"),
        completed_fraction=1,
    ),
    DemoTask(
        title="Text early voting hours",
        type=TaskType.TEXTS,
        volunteer_indexes=[1],
        due_in_days=-1,
        voter_filter=VoterFilter(search="Cedar Ct", has_phone=True),
        completed_fraction=0.75,
    ),
    DemoTask(
        title="Knock Alder Street",
        type=TaskType.CANVASS,
        volunteer_indexes=[0, 1, 3],
        due_in_days=0,
        voter_filter=VoterFilter(search="Alder St"),
        description="Meet at the library at 10.",
        completed_fraction=0.35,
    ),
    DemoTask(
        title="Call priority voters",
        type=TaskType.CALLS,
        volunteer_indexes=[0],
        due_in_days=3,
        voter_filter=VoterFilter(precinct=["4-D"], is_priority=True, has_phone=True),
    ),
    DemoTask(
        title="Farmers' market table",
        type=TaskType.EVENT,
        volunteer_indexes=[3, 5, 6, 7],
        due_in_days=8,
        description="Bring the banner and the sign-up sheets.",
    ),
]


def seed_tasks(demo: Demo) -> None:
    for demo_task in DEMO_TASKS:
        body = TaskCreateRequest(
            election_id=demo.election.id,
            title=demo_task.title,
            type=demo_task.type,
            description=demo_task.description,
            script=SCRIPT_BY_TASK_TYPE.get(demo_task.type),
            due_date=demo.today + timedelta(days=demo_task.due_in_days),
            assignee_ids=[demo.volunteers[index].id for index in demo_task.volunteer_indexes],
            voter_filter=demo_task.voter_filter,
        )
        task = create_task(demo.session, user_id=demo.manager.id, body=body)
        for user_id in body.assignee_ids:
            _log_task_progress(demo, demo_task, task_id=task.id, user_id=user_id)


def _log_task_progress(demo: Demo, demo_task: DemoTask, *, task_id: UUID, user_id: UUID) -> None:
    task_voters = demo.session.scalars(
        select(TaskVoter).filter_by(task_id=task_id).order_by(TaskVoter.sort_index)
    )
    voter_ids = [row.voter_id for row in task_voters if row.assignee_id in (None, user_id)]
    for voter_id in voter_ids[: round(len(voter_ids) * demo_task.completed_fraction)]:
        method = METHOD_BY_TASK_TYPE[demo_task.type]
        body = build_random_entry(demo, voter_id=voter_id, method=method, max_age_days=6)
        body.task_id = task_id
        create_outreach(demo.session, user_id=user_id, body=body)
    if demo_task.completed_fraction == 1:
        complete_assignment(demo.session, user_id=user_id, task_id=task_id)
