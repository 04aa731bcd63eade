import pytest

from kinvass.elections.models import ElectionStatus
from kinvass.voters.models import Voter
from kinvass.voters.phones import hash_phone

FIELDS = {
    "firstName": "Elena",
    "lastName": "Ruiz",
    "phone": "(202) 555-0143",
    "addressLine": "41 Alder St",
}
WRITE_ROUTES = [
    ("POST", "/voters"),
    ("PUT", "/voters/{voter_id}"),
    ("PATCH", "/voters/{voter_id}"),
    ("DELETE", "/voters/{voter_id}"),
]


def create_voter(team, **fields):
    return team.manager.post("/voters", json={"electionId": team.election.id, **FIELDS, **fields})


def update_voter(team, voter, **fields):
    return team.manager.put(f"/voters/{voter.id}", json=FIELDS | fields)


def test_created_voter_has_normalized_phone_and_hash(builder, team):
    voter_id = create_voter(team).json()["id"]

    [voter] = builder.find_rows(Voter, id=voter_id)
    assert (voter.phone_e164, voter.phone_hash) == ("+12025550143", hash_phone("+12025550143"))


def test_new_phone_sets_voters_added_at(builder, team):
    update_voter(team, team.add_voter())

    assert builder.reload_row(team.election).voters_added_at is not None


@pytest.mark.parametrize(
    ("field_name", "value"), [("lastName", "  "), ("phone", "555-0143"), ("city", "a" * 201)]
)
def test_invalid_value_returns_field_error(team, field_name, value):
    response = create_voter(team, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_name_with_oversized_transliteration_returns_422(team):
    assert (
        create_voter(team, lastName="\N{SMILING FACE WITH HEART-SHAPED EYES}" * 200).status_code
        == 422
    )


@pytest.mark.parametrize(("first_id", "second_id"), [("", ""), ("A1", ""), ("", "A1")])
def test_same_name_and_address_is_duplicate(team, first_id, second_id):
    create_voter(team, externalId=first_id)

    response = create_voter(team, externalId=second_id, lastName="RUIZ", addressLine="41 ALDER ST.")

    assert response.json()["errorCode"] == "duplicate_voter"


def test_voters_with_different_ids_can_share_a_name_and_address(team):
    create_voter(team, externalId="A1")

    assert create_voter(team, externalId="A2").status_code == 201


def test_duplicate_external_id_returns_field_error(team):
    team.add_voter(external_id="A1")

    assert list(create_voter(team, externalId="A1").json()["fieldErrors"]) == ["externalId"]


def test_edit_keeps_person_key(builder, team):
    [voter] = builder.find_rows(Voter, id=create_voter(team).json()["id"])

    update_voter(team, voter, lastName="Ruiz-Baines")

    edited_voter = builder.reload_row(voter)
    assert (edited_voter.last_name, edited_voter.person_key) == ("Ruiz-Baines", voter.person_key)


def test_search_finds_edited_name(team):
    update_voter(team, team.add_voter(last_name="Abbott"))

    response = team.manager.get(
        "/voters", params={"electionId": team.election.id, "search": "ruiz"}
    )

    assert response.json()["totalCount"] == 1


def test_empty_text_clears_field(team):
    voter = team.add_voter(phone_e164="+12025550143", precinct="4-A")

    body = update_voter(team, voter, phone="", precinct="").json()

    assert (body["phoneE164"], body["precinct"]) == (None, None)


@pytest.mark.parametrize(
    ("flag", "other_flag"), [("isPriority", "hasVoted"), ("hasVoted", "isPriority")]
)
def test_flag_update_keeps_other_flag(team, flag, other_flag):
    voter = team.add_voter(is_priority=True, has_voted=True)

    body = team.manager.patch(f"/voters/{voter.id}", json={flag: False}).json()

    assert (body[flag], body[other_flag]) == (False, True)


def test_manager_deletes_unused_voter(builder, team):
    voter = team.add_voter()

    team.manager.delete(f"/voters/{voter.id}")

    assert builder.find_rows(Voter, id=voter.id) == []


def test_claimed_voter_cannot_be_deleted(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)

    assert team.manager.delete(f"/voters/{voter.id}").json()["errorCode"] == "voter_in_use"


@pytest.mark.parametrize(("method", "path"), WRITE_ROUTES)
@pytest.mark.parametrize(
    ("role", "election_status", "expected_error_code"),
    [
        ("volunteer", ElectionStatus.ACTIVE, "manager_required"),
        ("manager", ElectionStatus.CLOSED, "election_closed"),
    ],
)
def test_write_is_refused(builder, team, method, path, role, election_status, expected_error_code):
    url = path.format(voter_id=team.add_voter().id)
    builder.update_row(team.election, status=election_status)

    response = getattr(team, role).send_request(
        method, url, json={"electionId": team.election.id, **FIELDS}
    )

    assert response.json()["errorCode"] == expected_error_code
