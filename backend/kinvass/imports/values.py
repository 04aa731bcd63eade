"""Interpretation of the cells of a CsvTable."""

import re
from collections.abc import Callable
from typing import TypeVar

from kinvass.imports.csv_records import InvalidFileError
from kinvass.imports.csv_table import CsvTable
from kinvass.restrictions.models import DoNotContactReason
from kinvass.voters.identity import normalize_text

Value = TypeVar("Value")

SUPPORT_LEVEL_LABELS = {
    1: "Strong oppose",
    2: "Lean oppose",
    3: "Unsure",
    4: "Lean support",
    5: "Strong support",
}
SUPPORT_LEVEL_PATTERNS = {
    1: re.compile(r"(\d )?strong(ly)? (oppos\w+|against)"),
    2: re.compile(r"(\d )?(lean\w*|weak) (oppos\w+|against)"),
    3: re.compile(r"(\d )?(unsure|undecided|neutral)"),
    4: re.compile(r"(\d )?(lean\w*|weak) support\w*"),
    5: re.compile(r"(\d )?strong(ly)? support\w*"),
}
# "4", "4.0" or "4 - Likely", but not "4.5" or "45".
SUPPORT_NUMBER = re.compile(r"0?([1-5])(?:[.,]0+|\W+[^\W\d]\D*)?")
DO_NOT_CONTACT_VALUES: dict[str, DoNotContactReason | None] = {
    **dict.fromkeys(["no", "n", "false", "f", "0", "0 0"]),
    **dict.fromkeys(["yes", "y", "true", "t", "1", "1 0", "x"], DoNotContactReason.ASKED),
    **dict.fromkeys(["dnc", "do not contact", "do not call"], DoNotContactReason.ASKED),
    **{reason.value: reason for reason in DoNotContactReason},
}
# What databases and spreadsheets write for an empty cell. "Null", "Na" and "Nan" are also names.
NAME_PLACEHOLDERS = frozenset(["N/A", "n/a", "#N/A", "NaN", "null", "\\N", "-", "--", "?"])
PLACEHOLDERS = NAME_PLACEHOLDERS | {"NULL", "Null", "NA", "nan", "None", "none", "NONE"}
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?[eE]\+\d+")
# "48213.0" or "48,213"
FORMATTED_INTEGER = re.compile(r"(0|[1-9]\d*)\.0+|\d{1,3}(,\d{3})+(\.0+)?")


def read_texts(
    table: CsvTable, column_indexes: list[int], placeholders: frozenset[str] = PLACEHOLDERS
) -> list[str]:
    """Return, for each row, its values at `column_indexes` joined by spaces."""
    columns = [
        _remove_column_format(["" if cell in placeholders else cell for cell in column])
        for column in table.get_columns(column_indexes)
    ]
    if len(columns) > 1:
        return [" ".join(filter(None, cells)) for cells in zip(*columns, strict=True)]
    return columns[0] if columns else [""] * len(table.row_numbers)


def read_first_usable_values(
    table: CsvTable,
    column_indexes: list[int],
    parse_cell: Callable[[int, str], Value | None],
    report_cell: Callable[[int, str], None],
) -> list[Value | None]:
    """Return, for each row, the first result of `parse_cell(row_index, cell)` that is not None.

    A row with only unusable cells is passed to `report_cell(row_number, cell)`.
    """
    values: list[Value | None] = [None] * len(table.row_numbers)
    unusable_cells: dict[int, str] = {}
    for column in table.get_columns(column_indexes):
        for row_index, cell in enumerate(column):
            if cell and values[row_index] is None:
                values[row_index] = parse_cell(row_index, cell)
                if values[row_index] is None:
                    unusable_cells.setdefault(row_index, cell)
    for row_index, cell in unusable_cells.items():
        if values[row_index] is None:
            report_cell(table.row_numbers[row_index], cell)
    return values


def read_external_ids(table: CsvTable, column_indexes: list[int]) -> list[str]:
    external_ids = read_texts(table, column_indexes)
    for row_number, external_id in zip(table.row_numbers, external_ids, strict=True):
        if "+" in external_id and ROUNDED_NUMBER.fullmatch(external_id):
            raise InvalidFileError(
                f"A spreadsheet has rounded the voter ID in row {row_number:,} to "
                f"{external_id[:20]}. Use the original file, or format that column as text."
            )
    return [remove_number_format(external_id) for external_id in external_ids]


def remove_number_format(text: str) -> str:
    """Undo the formatting that a spreadsheet applies when it takes digits for an amount."""
    if ("," in text or "." in text) and FORMATTED_INTEGER.fullmatch(text):
        return text.partition(".")[0].replace(",", "")
    return text


def parse_support_level(text: str, *, is_scale_reversed: bool) -> int | None:
    """Return the level of `text` on our scale. A known label takes precedence over a number."""
    words = normalize_text(text)
    for support_level, pattern in SUPPORT_LEVEL_PATTERNS.items():
        if pattern.fullmatch(words):
            return support_level
    match = SUPPORT_NUMBER.fullmatch(text)
    if match is None:
        return None
    return 6 - int(match[1]) if is_scale_reversed else int(match[1])


def _remove_column_format(cells: list[str]) -> list[str]:
    """Only a column of whole numbers changes: beside precinct "12.1", "12.0" is a name."""
    other_cells = (cell for cell in cells if cell and not cell.isdigit())
    if all(map(FORMATTED_INTEGER.fullmatch, other_cells)):
        return [remove_number_format(cell) for cell in cells]
    return cells
