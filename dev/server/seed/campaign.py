"""The demo campaign, its election and its members. All people in the demo are fictional."""

import json
from dataclasses import dataclass
from datetime import date, timedelta
from pathlib import Path
from random import Random

from passlib.hash import bcrypt
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.accounts.models import User
from kinvass.campaigns.models import Membership, Role
from kinvass.campaigns.schemas import CampaignCreateRequest
from kinvass.campaigns.service import create_campaign
from kinvass.clock import get_now, get_today
from kinvass.elections.models import Election, ElectionStatus

DEV_DIRECTORY = Path(__file__).parents[2]
TEST_LOGINS = json.loads((DEV_DIRECTORY / "test_logins.json").read_bytes())
TIME_ZONE = "America/New_York"
VOLUNTEER_NAMES = [
    "Priya Nair",
    "Tom Okafor",
    "Lucía Vega",
    "Sam Whitlock",
    "Ben Adler",
    "Kai Moana",
    "Nadia Rahman",
    "Owen Pruitt",
    "Mei Lin Zhao",
    "Gabe Torres",
    "Freya Dunn",
    "Isaac Mbeki",
]


@dataclass
class Demo:
    """`volunteers[0]` is the volunteer of the test login."""

    session: Session
    election: Election
    manager: User
    volunteers: list[User]
    today: date
    random: Random


def create_demo_campaign(session: Session) -> Demo:
    manager_login, volunteer_login = TEST_LOGINS["manager"], TEST_LOGINS["volunteer"]
    manager = _upsert_user(
        session, "Dana Kim", manager_login["email"], bcrypt.hash(manager_login["password"])
    )
    password_hash = bcrypt.hash(volunteer_login["password"])
    volunteers = [
        _upsert_user(
            session,
            name,
            f"volunteer{index}@example.org" if index else volunteer_login["email"],
            password_hash,
        )
        for index, name in enumerate(VOLUNTEER_NAMES)
    ]

    body = CampaignCreateRequest(name="Ward 4", region_code="US", time_zone=TIME_ZONE)
    campaign = create_campaign(session, user_id=manager.id, body=body).campaign
    joined_at = get_now() - timedelta(days=21)
    session.add_all(
        Membership(
            campaign_id=campaign.id, user_id=user.id, role=Role.VOLUNTEER, joined_at=joined_at
        )
        for user in volunteers
    )
    today = get_today(TIME_ZONE)
    election = Election(
        campaign_id=campaign.id,
        name="General election",
        election_date=today + timedelta(days=18),
        status=ElectionStatus.ACTIVE,
    )
    session.add(election)
    session.flush()
    return Demo(session, election, manager, volunteers, today, Random(4))


def _upsert_user(session: Session, display_name: str, email: str, password_hash: str) -> User:
    """The volunteers still exist when the demo is seeded again after the manager was deleted."""
    values = {"display_name": display_name, "email": email, "password_hash": password_hash}
    statement = (
        insert(User).values(values).on_conflict_do_update(index_elements=["email"], set_=values)
    )
    return session.scalars(statement.returning(User)).one()
