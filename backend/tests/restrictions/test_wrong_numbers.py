import pytest

from kinvass.restrictions.models import WrongNumber
from kinvass.restrictions.service import remove_entry_restrictions, report_wrong_number
from kinvass.voters.models import OutreachResult
from tests.support.builders import Team

PHONE = "+12025550143"


@pytest.fixture
def voter(team):
    return team.add_voter(external_id="A1", phone_e164=PHONE)


@pytest.fixture
def report(builder, team, voter):
    submit_report(team, voter)
    return builder.find_rows(WrongNumber, campaign_id=team.campaign.id)[0]


def submit_report(team, voter):
    entry = team.add_outreach(voter, result=OutreachResult.WRONG_NUMBER, note="A bakery")
    with team.builder.begin_session() as session:
        report_wrong_number(session, voter=voter, outreach_id=entry.id)


def list_reports(team):
    return team.manager.get("/wrong-numbers", params={"electionId": team.election.id}).json()[
        "items"
    ]


def review_report(actor, report, decision):
    return actor.post(f"/wrong-numbers/{report.id}/{decision}")


def get_phone_state(team, voter):
    body = team.manager.get(f"/voters/{voter.id}").json()
    return body["phoneE164"], body["phoneRestriction"]


def test_pending_report_restricts_number_without_clearing_it(team, voter, report):
    assert get_phone_state(team, voter) == (PHONE, "wrong_number")


def test_list_has_number_voter_and_reporter(team, voter, report):
    [item] = list_reports(team)

    assert (item["phoneE164"], item["voter"]["id"]) == (PHONE, str(voter.id))
    assert (item["reportedByName"], item["note"]) == ("Priya Nair", "A bakery")


def test_repeated_report_is_listed_once(team, voter, report):
    submit_report(team, voter)

    assert len(list_reports(team)) == 1


def test_report_without_phone_is_ignored(builder, team):
    submit_report(team, team.add_voter())

    assert builder.find_rows(WrongNumber, campaign_id=team.campaign.id) == []


def test_confirmation_clears_number_in_every_election(team, voter, report):
    later_voter = team.add_voter(
        external_id="A1", phone_e164=PHONE, election_id=team.add_election().id
    )

    review_report(team.manager, report, "confirm")

    assert get_phone_state(team, voter) == get_phone_state(team, later_voter) == (None, None)


def test_confirmation_removes_number_from_search(team, report):
    review_report(team.manager, report, "confirm")

    response = team.manager.get("/voters", params={"electionId": team.election.id, "search": PHONE})

    assert response.json()["items"] == []


def test_confirmation_keeps_housemate_number(team, report):
    housemate = team.add_voter(phone_e164=PHONE)

    review_report(team.manager, report, "confirm").raise_for_status()

    assert get_phone_state(team, housemate) == (PHONE, None)


def test_rejection_restores_number(team, voter, report):
    review_report(team.manager, report, "reject")

    assert get_phone_state(team, voter) == (PHONE, None)


def test_confirmed_report_cannot_be_rejected(team, report):
    review_report(team.manager, report, "confirm")

    assert review_report(team.manager, report, "reject").status_code == 409


def test_edit_to_other_number_removes_report_from_list(team, voter, report):
    team.manager.put(f"/voters/{voter.id}", json={"lastName": "Abbott", "phone": "202-555-0199"})

    assert list_reports(team) == []


def test_edit_can_restore_confirmed_number(team, voter, report):
    review_report(team.manager, report, "confirm")

    team.manager.put(f"/voters/{voter.id}", json={"lastName": "Abbott", "phone": PHONE})

    assert get_phone_state(team, voter) == (PHONE, None)


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(False, 0), (True, 1)])
def test_voided_entry_removes_only_pending_report(builder, report, is_confirmed, expected_count):
    builder.update_row(report, is_confirmed=is_confirmed)

    with builder.begin_session() as session:
        remove_entry_restrictions(session, outreach_id=report.outreach_id)

    assert len(builder.find_rows(WrongNumber, id=report.id)) == expected_count


@pytest.mark.parametrize("decision", ["confirm", "reject"])
def test_reviewed_report_leaves_list(team, report, decision):
    review_report(team.manager, report, decision)

    assert list_reports(team) == []


@pytest.mark.parametrize("decision", ["confirm", "reject"])
def test_review_requires_manager_of_the_campaign(builder, team, report, decision):
    assert review_report(team.volunteer, report, decision).status_code == 403
    assert review_report(Team(builder).manager, report, decision).status_code == 404
