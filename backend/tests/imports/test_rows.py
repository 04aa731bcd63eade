import pytest

from kinvass.voters.phones import hash_phone
from tests.support.imports import get_issue_rows, import_lines, list_stored_voters


def test_row_without_last_name_is_skipped(team):
    response = import_lines(team, "firstName,lastName", "Grace,Abbott", "Henry,", "Noor,Ahmadi")

    assert response.json() == {
        "importedCount": 2,
        "createdCount": 2,
        "updatedCount": 0,
        "skippedCount": 1,
        "issues": [
            {
                "reason": "missing_name",
                "isSkipped": True,
                "rowCount": 1,
                "rows": [{"rowNumber": 3, "value": "Henry"}],
            }
        ],
    }


def test_empty_rows_are_ignored_but_keep_their_row_numbers(team):
    response = import_lines(team, "firstName,lastName", "", " , ", "Henry,", ",")

    assert get_issue_rows(response) == {"missing_name": [4]}


def test_repeated_header_is_ignored(team):
    import_lines(team, "lastName", "Abbott", "lastName", "Baines")

    assert [voter.last_name for voter in list_stored_voters(team)] == ["Abbott", "Baines"]


def test_last_of_duplicate_rows_wins(team):
    response = import_lines(team, "externalId,lastName", "7,Abbott", "7,Cole")

    assert get_issue_rows(response) == {"duplicate": [2]}
    assert [voter.last_name for voter in list_stored_voters(team)] == ["Cole"]


@pytest.mark.parametrize("placeholder", ["N/A", "NULL", "#N/A", "-"])
def test_placeholder_ids_do_not_make_people_duplicates(team, placeholder):
    import_lines(team, "externalId,lastName", f"{placeholder},Abbott", f"{placeholder},NULL")

    assert [voter.external_id for voter in list_stored_voters(team)] == [None, None]


def test_row_with_unquoted_delimiter_is_skipped(team):
    response = import_lines(team, "lastName,addressLine,precinct", "Abbott,12 Birch Ave, Apt 2,4")

    assert get_issue_rows(response) == {"extra_cells": [2]}


@pytest.mark.parametrize("field", ["lastName", "fullName"])
@pytest.mark.parametrize("name", ["x" * 201, "😀" * 150])
def test_row_with_overlong_value_is_skipped(team, field, name):
    response = import_lines(team, field, f"Al {name}x")

    assert response.json()["skippedCount"] == 1
    assert list_stored_voters(team) == []


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("004", "004"),
        ("  4 \u00a0 A ", "4 A"),
        ('="004"', "004"),
        ('"4\nA"', "4 A"),
        ("4\0\u200bA", "4A"),
        ("'=4", "=4"),
        ("'t Hooft", "'t Hooft"),
        (' "4, A"', "4, A"),
        ('"North" 4', "North 4"),
    ],
)
def test_cell_is_stored_as_clean_text(team, cell, expected):
    import_lines(team, "lastName,precinct", f"Abbott,{cell}")

    assert list_stored_voters(team)[0].precinct == expected


def test_phone_is_normalized_for_the_campaigns_region_and_hashed(team):
    team.builder.update_row(team.campaign, region_code="GB")

    import_lines(team, "lastName,phone", "Abbott,07700 900123")

    [voter] = list_stored_voters(team)
    assert (voter.phone_e164, voter.phone_hash) == ("+447700900123", hash_phone("+447700900123"))


def test_first_usable_phone_column_wins(team):
    column_mapping = {"lastName": [0], "phone": [1, 2, 3]}

    import_lines(team, "a,b,c,d", "Abbott,555,2025550117,2025550118", columnMapping=column_mapping)

    assert list_stored_voters(team)[0].phone_e164 == "+12025550117"


@pytest.mark.parametrize(
    ("field", "cell", "reason"),
    [
        ("phone", "555-0143", "unusable_phone"),
        ("supportLevel", "45", "unusable_support_level"),
        ("supportLevel", "4.5", "unusable_support_level"),
        ("doNotContact", "maybe", "unusable_do_not_contact"),
    ],
)
def test_unusable_value_is_a_warning(team, field, cell, reason):
    response = import_lines(team, f"lastName,{field}", f"Abbott,{cell}")

    assert response.json()["importedCount"] == 1
    assert get_issue_rows(response) == {reason: [2]}


def test_skipped_row_has_no_warning(team):
    response = import_lines(team, "externalId,lastName,phone", "7,Abbott,555", "7,Abbott,")

    assert get_issue_rows(response) == {"duplicate": [2]}


def test_issue_counts_every_row_and_lists_200(team):
    [issue] = import_lines(team, "firstName,lastName", *["Henry,"] * 201).json()["issues"]

    assert (issue["rowCount"], len(issue["rows"])) == (201, 200)


@pytest.mark.parametrize(
    ("cell", "is_reversed", "expected"),
    [
        ("4", False, 4),
        ("4", True, 2),
        ("4.0", False, 4),
        ("2 - Likely", True, 4),
        ("Undecided", False, 3),
        ("Lean oppose", True, 2),
        ("1 - Strong Support", False, 5),
    ],
)
def test_support_value_is_converted_to_our_scale(team, cell, is_reversed, expected):
    import_lines(
        team, "lastName,supportLevel", f"Abbott,{cell}", isSupportScaleReversed=is_reversed
    )

    assert list_stored_voters(team)[0].support_level == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("Y", "asked"), ("TRUE", "asked"), ("Moved", "moved"), ("deceased", "deceased"), ("0", None)],
)
def test_do_not_contact_column_sets_the_reason(team, cell, expected):
    import_lines(team, "lastName,doNotContact", f"Abbott,{cell}")

    assert list_stored_voters(team)[0].do_not_contact_reason == expected


def test_do_not_contact_restricts_the_number_for_housemates(team):
    import_lines(team, "lastName,phone,doNotContact", "Abbott,2025550117,yes", "Cole,2025550117,")

    assert list_stored_voters(team)[1].phone_restriction == "opted_out"


@pytest.mark.parametrize("line", ["Total,2025550117", '"Total voters: 1,240"', "```"])
def test_footer_is_ignored(team, line):
    result = import_lines(team, "lastName,phone", "Totaro,2025550117", line).json()

    assert (result["importedCount"], result["skippedCount"]) == (1, 0)


@pytest.mark.parametrize(
    "line", ['"48,213",Abbott,,"2,025,550,117"', "48213.0,Abbott,202.0,5550117.0"]
)
def test_number_format_is_removed_from_id_and_phone(team, line):
    import_lines(team, "externalId,lastName,phoneAreaCode,phone", line)

    [voter] = list_stored_voters(team)
    assert (voter.external_id, voter.phone_e164) == ("48213", "+12025550117")


@pytest.mark.parametrize(
    ("other_cell", "expected"), [('"1,204"', ["12", "1204"]), ("12.1", ["12.0", "12.1"])]
)
def test_number_format_is_removed_only_from_a_column_of_whole_numbers(team, other_cell, expected):
    import_lines(team, "lastName,precinct", "Abbott,12.0", f"Baines,{other_cell}")

    assert [voter.precinct for voter in list_stored_voters(team)] == expected


def test_unmapped_column_is_not_stored(team):
    import_lines(team, "lastName,party", "Abbott,Whig", columnMapping={"lastName": [0]})

    [voter] = list_stored_voters(team)
    assert "whig" not in str(vars(voter)).lower()
