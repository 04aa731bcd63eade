"""Requests that create and update a Team's elections."""


def create_election(team, *, actor=None, **overrides):
    body = {
        "campaignId": team.campaign.id,
        "name": "Runoff",
        "electionDate": "2030-12-03",
        "status": "upcoming",
    }
    return (actor or team.manager).post("/elections", json=body | overrides)


def update_election(team, election, *, actor=None, **overrides):
    body = {
        "name": election.name,
        "electionDate": election.election_date,
        "status": election.status,
    }
    return (actor or team.manager).put(f"/elections/{election.id}", json=body | overrides)
