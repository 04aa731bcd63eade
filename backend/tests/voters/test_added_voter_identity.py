"""A voter added by hand is identified as an imported row is."""

from tests.support.imports import import_lines

HEADER = "externalId,firstName,lastName,addressLine,doNotContact"


def post_voter(team, election, **fields):
    body = {"firstName": "Grace", "lastName": "Abbott", "addressLine": "12 Alder St"}
    return team.manager.post("/voters", json=body | fields | {"electionId": election.id})


def test_voter_added_without_an_id_keeps_the_restriction_of_another_election(team):
    import_lines(team, HEADER, "1,Grace,Abbott,12 Alder St,asked")

    response = post_voter(team, team.add_election())

    assert response.json()["doNotContactReason"] == "asked"


def test_id_that_a_stored_voter_gained_is_refused(team):
    import_lines(team, HEADER, ",Omar,Haddad,7 Birch Rd,")
    import_lines(team, HEADER, "1,Omar,Haddad,7 Birch Rd,")

    response = post_voter(team, team.election, externalId="1")

    assert response.status_code == 409


def test_id_of_another_person_in_another_election_is_refused(team):
    import_lines(team, HEADER, "1,Omar,Haddad,7 Birch Rd,deceased")

    response = post_voter(team, team.add_election(), externalId="1")

    assert response.status_code == 409
