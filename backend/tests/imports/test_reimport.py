import pytest
from sqlalchemy import select

from kinvass.restrictions.models import WrongNumber
from kinvass.voters.identity import derive_columns
from kinvass.voters.models import Voter
from tests.support.concurrency import run_concurrently
from tests.support.imports import get_issue_rows, import_lines, list_stored_voters

pytestmark = pytest.mark.usefixtures("each_lookup_method")

HEADER = "externalId,firstName,lastName,addressLine,phone,supportLevel,doNotContact"


def import_voter(team, line, **options):
    """Import `line` and return the election's only voter."""
    import_lines(team, HEADER, line, **options).raise_for_status()
    [voter] = list_stored_voters(team, options.get("election"))
    return voter


def rename_voter(team, voter, last_name):
    derived_columns = derive_columns(
        first_name=voter.first_name,
        last_name=last_name,
        address_line=voter.address_line,
        phone_e164=voter.phone_e164,
    )
    team.builder.update_row(voter, last_name=last_name, **derived_columns)


@pytest.mark.parametrize(
    "line",
    ["7,Grace,Abbott", ",Grace,Abbott,12 Birch Ave", ",Grace,Abbott,,2025550117", ",,Abbott"],
)
def test_repeated_import_creates_no_duplicate(team, line):
    import_lines(team, HEADER, line)

    result = import_lines(team, HEADER, line).json()

    assert (result["createdCount"], result["updatedCount"]) == (0, 1)
    assert len(list_stored_voters(team)) == 1


def test_concurrent_imports_create_each_voter_once(team):
    responses = run_concurrently([lambda: import_lines(team, HEADER, "7,Grace,Abbott")] * 4)

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 0, 0, 1]


def test_row_with_stored_id_updates_the_voter(team):
    import_voter(team, "7,Grace,Abbott,12 Birch Ave")

    voter = import_voter(team, "7,Grace,Abbott,9 Fir Ln")

    assert voter.address_line == "9 Fir Ln"
    assert "9 fir ln" in voter.search_text


def test_empty_cells_keep_the_stored_values(team):
    import_voter(team, "7,Grace,Abbott,12 Birch Ave,2025550117,4,moved")

    voter = import_voter(team, "7,,Abbott-Cole,,,,")

    assert (voter.first_name, voter.last_name) == ("Grace", "Abbott-Cole")
    assert (voter.address_line, voter.phone_e164) == ("12 Birch Ave", "+12025550117")
    assert (voter.support_level, voter.do_not_contact_reason) == (4, "moved")


def test_claim_and_recorded_support_are_kept(team):
    team.add_voter(external_id="7", claimed_by=team.volunteer.id, outreach_support_level=5)

    voter = import_voter(team, "7,Grace,Abbott,9 Fir Ln,,1")

    assert (voter.claimed_by, voter.support_level) == (team.volunteer.id, 5)


def test_negative_value_does_not_reverse_do_not_contact(team):
    import_voter(team, "7,Grace,Abbott,,,,yes")

    assert import_voter(team, "7,Grace,Abbott,,,,no").do_not_contact_reason == "asked"


def test_confirmed_wrong_number_does_not_return(team):
    voter = team.add_voter(external_id="7")
    team.builder.insert_row(
        WrongNumber(
            campaign_id=team.campaign.id,
            person_key=voter.person_key,
            phone_e164="+12025550117",
            outreach_id=team.add_outreach(voter).id,
            is_confirmed=True,
        )
    )

    assert import_voter(team, "7,Grace,Abbott,,2025550117").phone_e164 is None


@pytest.mark.parametrize("line", ["7,Omar,Bashir,9 Fir Ln", "7,Omar,Bashir"])
def test_id_of_another_person_is_skipped(team, line):
    import_voter(team, "7,Grace,Abbott,12 Birch Ave")

    response = import_lines(team, HEADER, line)

    assert get_issue_rows(response) == {"id_conflict": [2]}
    assert [voter.last_name for voter in list_stored_voters(team)] == ["Abbott"]


def test_row_that_gains_an_id_keeps_its_person_key(team):
    original = import_voter(team, ",Zoë,O'Neil,12 Birch Ave.,2025550117")

    voter = import_voter(team, "7,ZOE,ONEIL,12 BIRCH AVE")

    assert (voter.external_id, voter.person_key) == ("7", original.person_key)


def test_gained_id_finds_the_voter_after_a_move(team):
    import_voter(team, ",Grace,Abbott,12 Birch Ave")
    import_voter(team, "7,Grace,Abbott,12 Birch Ave")

    assert import_voter(team, "7,Grace,Abbott,9 Fir Ln").address_line == "9 Fir Ln"


@pytest.mark.parametrize("external_id", ["", "7"])
def test_row_that_lost_its_id_or_its_zeros_keeps_the_stored_id(team, external_id):
    import_voter(team, "007,Grace,Abbott,12 Birch Ave")

    assert import_voter(team, f"{external_id},Grace,Abbott,12 Birch Ave").external_id == "007"


def test_relatives_who_gain_ids_become_two_voters(team):
    import_voter(team, ",Walter,Baines,9 Fir Ln")

    import_lines(team, HEADER, "7,Walter,Baines,9 Fir Ln", "8,Walter,Baines,9 Fir Ln")

    assert {voter.external_id for voter in list_stored_voters(team)} == {"7", "8"}


def test_row_without_id_that_matches_two_voters_is_skipped(team):
    import_lines(team, HEADER, "7,Walter,Baines,9 Fir Ln", "8,Walter,Baines,9 Fir Ln")

    response = import_lines(team, HEADER, ",Walter,Baines,9 Fir Ln")

    assert get_issue_rows(response) == {"ambiguous_match": [2]}


def test_last_row_wins_when_id_and_name_find_the_same_voter(team):
    import_voter(team, "7,Grace,Abbott,9 Fir Ln")

    response = import_lines(team, HEADER, ",Grace,Abbott,9 Fir Ln,,2", "7,Grace,Abbott,,,4")

    assert get_issue_rows(response) == {"duplicate": [2]}
    assert [voter.support_level for voter in list_stored_voters(team)] == [4]


@pytest.mark.parametrize("last_name", ["Abbott", "Cole"])
def test_edited_voter_is_found_by_either_name(team, last_name):
    original = import_voter(team, ",Grace,Abbott,12 Birch Ave")
    rename_voter(team, original, "Cole")

    assert import_voter(team, f",Grace,{last_name},12 Birch Ave").id == original.id


def test_do_not_contact_follows_a_person_who_gains_an_id_in_a_new_election(team):
    import_voter(team, ",Grace,Abbott,12 Birch Ave,,,yes")

    voter = import_voter(team, "7,Grace,Abbott,12 Birch Ave", election=team.add_election())

    assert voter.do_not_contact_reason == "asked"


def test_person_found_in_another_election_is_not_created_twice(team):
    import_voter(team, "7,Grace,Abbott,12 Birch Ave", election=team.add_election())
    original = import_voter(team, "7,Grace,Cole,12 Birch Ave")

    assert import_voter(team, ",Grace,Abbott,12 Birch Ave").id == original.id


def test_unchanged_voter_is_not_locked(team):
    voter = import_voter(team, "7,Grace,Abbott")

    with team.builder.begin_session() as session:
        session.execute(select(Voter.id).filter_by(id=voter.id).with_for_update())
        response = import_lines(team, HEADER, "7,Grace,Abbott")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("line", "is_sync_needed"),
    [("8,Omar,Bashir", True), ("7,Grace,Abbott,,2025550117", True), ("7,Grace,Cole", False)],
)
def test_only_new_voters_and_phones_set_voters_added_at(team, line, is_sync_needed):
    team.add_voter(external_id="7")

    import_lines(team, HEADER, line)

    assert bool(team.builder.reload_row(team.election).voters_added_at) == is_sync_needed
