"""Interpretation of single cells."""

import re

from kinvass.imports.csv_records import InvalidFileError
from kinvass.imports.csv_rows import CsvRow
from kinvass.restrictions.models import DoNotContactReason
from kinvass.voters.identity import normalize_text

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
DECIMAL_INTEGER = re.compile(r"\d+\.0")


def read_text(
    row: CsvRow, column_indexes: list[int], placeholders: frozenset[str] = PLACEHOLDERS
) -> str:
    if not column_indexes:
        return ""
    return " ".join([text for text in row.list_values(column_indexes) if text not in placeholders])


def read_external_id(row: CsvRow, column_indexes: list[int]) -> str:
    external_id = read_text(row, column_indexes)
    if ROUNDED_NUMBER.fullmatch(external_id):
        raise InvalidFileError(
            f"A spreadsheet has rounded the voter ID in row {row.number:,} to {external_id[:20]}. "
            "Use the original file, or format that column as text before you save it."
        )
    return external_id.removesuffix(".0") if DECIMAL_INTEGER.fullmatch(external_id) else external_id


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
