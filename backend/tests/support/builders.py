"""Test data. Every test builds a campaign of its own, so tests share a database without cleanup."""

from dataclasses import dataclass
from datetime import timedelta
from functools import partialmethod
from uuid import UUID, uuid4

import httpx
from fastapi.encoders import jsonable_encoder
from passlib.hash import bcrypt
from sqlalchemy import select, update

from kinvass.accounts.models import User
from kinvass.accounts.sessions import create_session_token
from kinvass.campaigns.models import Campaign, Membership, Role
from kinvass.clock import get_now
from kinvass.elections.models import Election, ElectionStatus
from kinvass.outreach.models import Outreach, OutreachMethod
from kinvass.tasks.models import Task, TaskAssignment, TaskType, TaskVoter
from kinvass.voters.identity import derive_columns
from kinvass.voters.models import OutreachResult, Voter

PASSWORD = "correct horse"
PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)


@dataclass
class Actor:
    """A signed-in user. `json` may contain UUIDs and dates."""

    client: httpx.Client
    id: UUID
    email: str
    token: str

    def send_request(self, method, url, *, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(
            method, url, json=jsonable_encoder(json), headers=headers, **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


class Builder:
    """Reads and writes rows directly, each call in a committed transaction."""

    def __init__(self, client):
        self.client = client
        self.settings = client.app.state.settings
        self.begin_session = client.app.state.database.session_factory.begin

    def insert_rows(self, rows):
        with self.begin_session() as session:
            session.add_all(rows)
        return rows

    def insert_row(self, row):
        return self.insert_rows([row])[0]

    def update_row(self, row, **values):
        model = type(row)
        with self.begin_session() as session:
            session.execute(update(model).where(model.id == row.id).values(**values))

    def find_rows(self, model, **values):
        with self.begin_session() as session:
            return session.scalars(select(model).filter_by(**values)).all()

    def reload_row(self, row):
        return self.find_rows(type(row), id=row.id)[0]

    def create_actor(self, display_name="Sam Whitlock"):
        email = f"{uuid4().hex}@example.org"
        user = self.insert_row(
            User(email=email, display_name=display_name, password_hash=PASSWORD_HASH)
        )
        with self.begin_session() as session:
            token = create_session_token(session, user_id=user.id, settings=self.settings)
        return Actor(self.client, user.id, email, token)


class Team:
    """A campaign with an active election, a manager and a volunteer."""

    def __init__(self, builder, time_zone="America/New_York"):
        self.builder = builder
        self.manager = builder.create_actor("Dana Kim")
        body = {"name": "Ward 4", "regionCode": "US", "timeZone": time_zone}
        campaign_id = self.manager.post("/campaigns", json=body).json()["id"]
        [self.campaign] = builder.find_rows(Campaign, id=campaign_id)
        self.election = self.add_election()
        self.volunteer = self.add_member("Priya Nair")

    def add_member(self, display_name="Tom Okafor", *, role=Role.VOLUNTEER, **values):
        actor = self.builder.create_actor(display_name)
        self.builder.insert_row(
            Membership(campaign_id=self.campaign.id, user_id=actor.id, role=role, **values)
        )
        return actor

    def add_election(self, **values):
        defaults = {
            "name": "General election",
            "election_date": get_now().date() + timedelta(days=18),
            "status": ElectionStatus.ACTIVE,
        }
        return self.builder.insert_row(Election(campaign_id=self.campaign.id, **defaults | values))

    def add_voter(self, **values):
        return self.add_voters(1, **values)[0]

    def add_voters(self, voter_count, **values):
        return self.builder.insert_rows([self._build_voter(**values) for _ in range(voter_count)])

    def add_task(self, *, assignees, voters=(), **values):
        defaults = {"election_id": self.election.id, "title": "Call voters", "type": TaskType.CALLS}
        assignments = [TaskAssignment(user_id=assignee.id) for assignee in assignees]
        task = self.builder.insert_row(
            Task(campaign_id=self.campaign.id, assignments=assignments, **defaults | values)
        )
        self.builder.insert_rows(
            [
                TaskVoter(task_id=task.id, voter_id=voter.id, sort_index=index, door_index=index)
                for index, voter in enumerate(voters)
            ]
        )
        return task

    def add_outreach(self, voter, **values):
        """Insert an entry without updating the voter's counts."""
        defaults = {
            "client_id": str(uuid4()),
            "campaign_id": voter.campaign_id,
            "election_id": voter.election_id,
            "user_id": self.volunteer.id,
            "method": OutreachMethod.CALL,
            "result": OutreachResult.REACHED,
            "occurred_at": get_now(),
        }
        return self.builder.insert_row(Outreach(voter_id=voter.id, **defaults | values))

    def _build_voter(
        self, first_name="Grace", last_name="Abbott", address_line=None, phone_e164=None, **values
    ):
        fields = {
            "first_name": first_name,
            "last_name": last_name,
            "address_line": address_line,
            "phone_e164": phone_e164,
        }
        defaults = {
            "campaign_id": self.campaign.id,
            "election_id": self.election.id,
            "person_key": f"id:{values.get('external_id') or uuid4()}",
            "claimed_at": get_now() if values.get("claimed_by") else None,
        }
        return Voter(id=uuid4(), **fields, **derive_columns(**fields), **defaults | values)
