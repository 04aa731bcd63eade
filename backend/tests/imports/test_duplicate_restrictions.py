from tests.support.imports import import_lines, list_stored_voters

HEADER = "externalId,lastName,addressLine,doNotContact"


def test_restriction_of_a_skipped_duplicate_row_is_stored(team):
    import_lines(team, HEADER, "1,Abbott,12 Alder St,yes", "1,Abbott,12 Alder St,")

    assert list_stored_voters(team)[0].do_not_contact_reason == "asked"


def test_restriction_of_a_skipped_duplicate_row_without_an_id_is_stored(team):
    import_lines(team, HEADER, "1,Abbott,12 Alder St,")

    import_lines(team, HEADER, ",Abbott,12 Alder St,yes", "1,Abbott,12 Alder St,")

    assert list_stored_voters(team)[0].do_not_contact_reason == "asked"


def test_later_duplicate_row_does_not_weaken_a_request(team):
    import_lines(team, HEADER, "1,Abbott,12 Alder St,asked", "1,Abbott,12 Alder St,moved")

    assert list_stored_voters(team)[0].do_not_contact_reason == "asked"
