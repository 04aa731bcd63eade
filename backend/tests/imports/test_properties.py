import csv
import io

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kinvass.imports.csv_records import open_text_file, parse_records
from tests.support.builders import Team
from tests.support.imports import import_lines, list_stored_voters, upload_file

FIELDS = ["externalId", "firstName", "lastName", "addressLine", "phone", "supportLevel"]
COLUMN_MAPPING = {field: [index] for index, field in enumerate(FIELDS)}
NAMES = ["Abbott", "Muñoz", "Zoë", "O\u2019Neil", "JOSÉ", "Šimek", "Åberg", "Weiß", "Çelik", "Noël"]

# Each example builds its own campaign, so sharing `builder` is safe.
database_settings = settings(
    max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
delimiters = st.sampled_from(",;\t|")
line_endings = st.sampled_from(["\n", "\r\n", "\r"])
# Few distinct values, so that rows often collide on ID, name or address.
colliding_rows = st.lists(
    st.tuples(
        st.sampled_from(["", "7", "8", "9"]),
        st.sampled_from(["", "Zoë", "ZOE", "Al"]),
        st.sampled_from(["", "Abbott", "Cole"]),
        st.sampled_from(["", "9 Fir Ln", "12 Birch Ave"]),
        st.sampled_from(["", "2025550117", "555"]),
        st.sampled_from(["1", "5", "x"]),
    ).map(",".join),
    min_size=1,
    max_size=12,
)


@given(st.lists(st.lists(st.text(), min_size=1), min_size=1), delimiters, line_endings)
def test_quoted_cells_survive_any_dialect(records, delimiter, line_ending):
    output = io.StringIO(newline="")
    dialect = {"delimiter": delimiter, "lineterminator": line_ending, "quoting": csv.QUOTE_ALL}
    csv.writer(output, **dialect).writerows(records)
    output.seek(0)

    assert list(filter(None, parse_records(output, delimiter))) == records


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@given(st.lists(st.sampled_from(NAMES), min_size=1), delimiters, st.integers(0, 60))
def test_names_survive_the_encoding(encoding, names, delimiter, empty_cell_count):
    text = "".join(f"{name}{delimiter * empty_cell_count}\r\n" for name in ["Last name", *names])

    assert open_text_file(io.BytesIO(text.encode(encoding))).read() == text


@database_settings
@given(colliding_rows)
def test_every_row_is_imported_or_skipped(builder, lines):
    team = Team(builder)

    result = import_lines(team, ",".join(FIELDS), *lines).json()

    assert result["importedCount"] + result["skippedCount"] == len(lines)
    assert result["importedCount"] == len(list_stored_voters(team))


@database_settings
@given(colliding_rows, colliding_rows)
def test_repeated_import_creates_no_voter(builder, earlier_lines, lines):
    team = Team(builder)
    import_lines(team, ",".join(FIELDS), *earlier_lines).raise_for_status()
    import_lines(team, ",".join(FIELDS), *lines).raise_for_status()

    assert import_lines(team, ",".join(FIELDS), *lines).json()["createdCount"] == 0


@database_settings
@given(st.binary() | st.text().map(str.encode) | st.text(',"\r\n\0a1= ').map(str.encode))
def test_any_content_is_imported_or_refused_without_a_write(builder, content):
    team = Team(builder)
    content = f"{','.join(FIELDS)}\n7,Grace,".encode() + content

    response = upload_file(team.manager, team.election, content, columnMapping=COLUMN_MAPPING)

    assert response.status_code in (200, 422)
    assert len(list_stored_voters(team)) == response.json().get("createdCount", 0)
