import pytest


@pytest.fixture
def voter(team):
    """A voter with a phone number, claimed by `team.volunteer`."""
    return team.add_voter(claimed_by=team.volunteer.id, phone_e164="+12025550143")
