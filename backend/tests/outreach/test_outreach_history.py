from datetime import datetime, timedelta

from kinvass.clock import get_now
from tests.support.builders import Team


def list_notes(actor, **params):
    return [entry["note"] for entry in actor.get("/outreach", params=params).json()["items"]]


def test_history_is_paged_newest_first(team, voter):
    for age_days in (2, 0, 1):
        occurred_at = get_now() - timedelta(days=age_days)
        team.add_outreach(voter, note=str(age_days), occurred_at=occurred_at)

    page = team.volunteer.get("/outreach", params={"voterId": voter.id, "limit": 2}).json()

    assert [entry["note"] for entry in page["items"]] == ["0", "1"]
    assert list_notes(team.volunteer, voterId=voter.id, cursor=page["nextCursor"]) == ["2"]


def test_history_omits_voided_entries(team, voter):
    team.add_outreach(voter, voided_at=get_now())

    assert list_notes(team.volunteer, voterId=voter.id) == []


def test_history_follows_person_across_elections(team, voter):
    team.add_outreach(voter, note="primary")
    later_voter = team.add_voter(election_id=team.add_election().id, person_key=voter.person_key)

    assert list_notes(team.volunteer, voterId=later_voter.id) == ["primary"]


def test_history_excludes_same_person_key_in_another_campaign(builder, team, voter):
    other_team = Team(builder)
    other_team.add_outreach(other_team.add_voter(person_key=voter.person_key))

    assert list_notes(team.volunteer, voterId=voter.id) == []


def test_entry_without_user_names_deleted_volunteer(team, voter):
    team.add_outreach(voter, user_id=None)

    [entry] = team.manager.get("/outreach", params={"voterId": voter.id}).json()["items"]

    assert entry["userName"] == "Deleted volunteer"


def test_activity_is_filtered_by_user(team, voter):
    team.add_outreach(voter, note="own")
    team.add_outreach(voter, note="other", user_id=team.manager.id)

    notes = list_notes(team.volunteer, campaignId=team.campaign.id, userId=team.volunteer.id)

    assert notes == ["own"]


def test_since_starts_at_midnight_in_campaign_time_zone(team, voter):
    for timestamp in ("2026-06-01T23:59:00-04:00", "2026-06-02T00:00:00-04:00"):
        team.add_outreach(voter, note=timestamp, occurred_at=datetime.fromisoformat(timestamp))

    notes = list_notes(team.manager, campaignId=team.campaign.id, since="2026-06-02")

    assert notes == ["2026-06-02T00:00:00-04:00"]


def test_volunteer_cannot_list_campaign_activity(team):
    response = team.volunteer.get("/outreach", params={"campaignId": team.campaign.id})

    assert response.status_code == 403


def test_list_without_voter_or_campaign_returns_422(team):
    assert team.manager.get("/outreach").status_code == 422
