from fastapi.testclient import TestClient
from sqlalchemy import event, select, text

from kinvass import database
from kinvass.access import lock_bulk_access
from kinvass.campaigns.models import Campaign
from kinvass.main import create_app
from kinvass.voters.models import Voter
from tests.support.concurrency import run_concurrently


def post_election(team, client):
    team.manager.client = client
    body = {
        "campaignId": team.campaign.id,
        "name": "Primary",
        "electionDate": "2030-06-04",
        "status": "active",
    }
    return team.manager.post("/elections", json=body)


def test_failed_commit_returns_500(team, settings):
    app = create_app(settings)

    @event.listens_for(app.state.database.session_factory, "before_commit")
    def fail_commit(session):
        raise RuntimeError("commit failed")

    response = post_election(team, TestClient(app, raise_server_exceptions=False))

    assert response.status_code == 500
    assert response.json()["errorCode"] == "server_error"


def test_lock_timeout_returns_503(team, builder, settings, monkeypatch):
    monkeypatch.setattr(database, "LOCK_TIMEOUT_MS", 50)

    with builder.begin_session() as session:
        session.execute(select(Campaign).filter_by(id=team.campaign.id).with_for_update())
        response = post_election(team, TestClient(create_app(settings)))

    assert response.status_code == 503


def test_statement_timeout_returns_503(team, builder, settings, monkeypatch):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_MS", 500)
    monkeypatch.setattr(database, "LOCK_TIMEOUT_MS", 0)
    voter = team.add_voter()
    team.volunteer.client = TestClient(create_app(settings))

    with builder.begin_session() as session:
        session.execute(select(Voter.id).filter_by(id=voter.id).with_for_update())
        response = team.volunteer.post(f"/voters/{voter.id}/claim")

    assert response.status_code == 503


def test_bulk_writer_has_a_long_statement_timeout(team, builder):
    with builder.begin_session() as session:
        lock_bulk_access(session, user_id=team.manager.id, election_id=team.election.id)

        assert session.scalar(text("SHOW statement_timeout")) == "30min"


def test_200_simultaneous_requests_all_succeed(team):
    responses = run_concurrently([lambda: team.volunteer.get("/campaigns")] * 200)

    assert {response.status_code for response in responses} == {200}
