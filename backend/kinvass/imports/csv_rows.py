"""The data rows of an uploaded file, within the import limits."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO

from kinvass.imports.csv_records import InvalidFileError, decode_file, parse_records
from kinvass.imports.issues import IssueLog
from kinvass.imports.schemas import MAX_COLUMN_COUNT, CsvLayout, IssueReason

MAX_ROW_COUNT = 50_000
# A spreadsheet can save all of its 1,048,576 rows, most of them empty.
MAX_RECORD_COUNT = 1_100_000
INVISIBLE_CHARACTERS = re.compile(
    r"[\0-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
# Exports, ours included, put an apostrophe before a value that would be read as a formula.
ESCAPED_FORMULA_PREFIXES = ("'@", "'+", "'-", "'=", "'\\|", "'%")


@dataclass(slots=True)
class CsvRow:
    number: int
    cells_by_index: dict[int, str]

    def list_values(self, column_indexes: list[int]) -> list[str]:
        return [value for index in column_indexes if (value := self.cells_by_index.get(index))]

    def join_values(self, column_indexes: list[int]) -> str:
        return " ".join(self.list_values(column_indexes)) if column_indexes else ""


def read_rows(
    file: BinaryIO, *, layout: CsvLayout, column_indexes: list[int], issue_log: IssueLog
) -> list[CsvRow]:
    """Return the cells at `column_indexes` of each non-empty row below the header."""
    records = _number_records(parse_records(decode_file(file.read()), layout.delimiter))
    header: list[str] = []
    if layout.header_row_index is not None:
        _, header = next(islice(records, layout.header_row_index, None), (0, []))

    rows: list[CsvRow] = []
    column_count = len(header)
    for row_number, cells in records:
        # Files that were concatenated repeat their header.
        if cells == header or not _has_value(cells):
            continue
        if len(rows) + issue_log.skipped_count == MAX_ROW_COUNT:
            raise _create_row_limit_error()
        column_count = max(column_count, len(cells))
        if header and _has_value(cells[len(header) :]):
            # An unquoted delimiter has moved values into other columns.
            issue_log.add_issue(IssueReason.EXTRA_CELLS, row_number, clean_cell(" ".join(cells)))
            continue
        values = {index: clean_cell(cells[index]) for index in column_indexes if index < len(cells)}
        rows.append(CsvRow(row_number, values))

    if not rows and not issue_log.skipped_count:
        raise InvalidFileError("This file has no rows to import.")
    if max(column_indexes) >= column_count:
        raise InvalidFileError(f"This file has no column {max(column_indexes) + 1:,}.")
    return rows


def clean_cell(cell: str) -> str:
    """Remove invisible characters, surplus whitespace and the escapes of spreadsheets."""
    value = " ".join((cell if cell.isprintable() else INVISIBLE_CHARACTERS.sub("", cell)).split())
    if value.startswith('="') and value.endswith('"'):
        return value[2:-1].strip()
    if value.startswith(ESCAPED_FORMULA_PREFIXES):
        return value[1:].replace("\\|", "|")
    return value


def _number_records(records: Iterator[list[str]]) -> Iterator[tuple[int, list[str]]]:
    for row_number, cells in enumerate(records, start=1):
        if row_number > MAX_RECORD_COUNT:
            raise _create_row_limit_error()
        if len(cells) > MAX_COLUMN_COUNT:
            raise InvalidFileError(
                f"Row {row_number:,} has more than {MAX_COLUMN_COUNT:,} columns. "
                "Delete the columns that you don't need."
            )
        yield row_number, cells


def _has_value(cells: list[str]) -> bool:
    return bool("".join(cells).strip())


def _create_row_limit_error() -> InvalidFileError:
    return InvalidFileError(
        f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
    )
