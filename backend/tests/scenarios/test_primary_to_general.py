from uuid import uuid4

from kinvass.elections.models import Election
from tests.support.imports import import_lines, list_stored_voters

VOTER_FILE = [
    "externalId,lastName,supportLevel",
    "1,Persuaded,2",
    "2,Restricted,5",
    "3,Voted,5",
    "4,Dissuaded,5",
    "5,Uncontacted,4",
    "6,Unrated,",
]


def log_conversation(actor, voter, **values):
    actor.post(f"/voters/{voter.id}/claim").raise_for_status()
    body = {"clientId": str(uuid4()), "voterId": voter.id, "method": "door", "result": "reached"}
    actor.post("/outreach", json=body | values).raise_for_status()


def run_primary(team):
    import_lines(team, *VOTER_FILE).raise_for_status()
    voters = {voter.last_name: voter for voter in list_stored_voters(team)}
    log_conversation(team.volunteer, voters["Persuaded"], supportLevel=5)
    log_conversation(team.volunteer, voters["Dissuaded"], supportLevel=1)
    log_conversation(team.volunteer, voters["Restricted"], doNotContactReason="asked")
    body = {"name": "Primary", "electionDate": "2030-06-04", "status": "closed"}
    team.manager.put(f"/elections/{team.election.id}", json=body).raise_for_status()


def start_general_election(team):
    body = {
        "campaignId": team.campaign.id,
        "name": "General",
        "electionDate": "2030-11-05",
        "status": "active",
        "sourceElectionId": team.election.id,
    }
    election_id = team.manager.post("/elections", json=body).json()["id"]
    return team.builder.find_rows(Election, id=election_id)[0]


def test_turnout_task_has_the_contactable_supporters_who_have_not_voted(team):
    run_primary(team)
    general = start_general_election(team)
    import_lines(team, *VOTER_FILE, election=general).raise_for_status()
    import_lines(
        team, "externalId", "3", election=general, url="/voters/import-voted"
    ).raise_for_status()

    body = {
        "electionId": general.id,
        "title": "Get out the vote",
        "type": "canvass",
        "assigneeIds": [team.volunteer.id],
        "voterFilter": {"supportLevel": [4, 5], "hasVoted": False},
    }
    task = team.manager.post("/tasks", json=body).json()

    items = team.volunteer.get(f"/tasks/{task['id']}/voters").json()["items"]
    assert sorted(item["voter"]["lastName"] for item in items) == ["Persuaded", "Uncontacted"]
