"""The data rows of an uploaded file, within the import limits."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO

from kinvass.imports.csv_records import InvalidFileError, open_text_file, parse_records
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


ESCAPE = re.compile("|".join(map(re.escape, ['="', *ESCAPED_FORMULA_PREFIXES])))
# An empty row, a report's total, or the fence of a pasted code block.
IGNORED_ROW = re.compile(
    r"\s*+((grand |sub)?totals?[\W\d]*+((voters|rows|records)[\W\d]*+)?|```\s*)?", re.IGNORECASE
)

NumberedRecord = tuple[int, list[str]]


@dataclass
class CsvTable:
    """Cells are held by column, so that an unmapped field costs no work per row."""

    row_numbers: list[int]
    columns_by_index: dict[int, Sequence[str]]

    def get_columns(self, column_indexes: list[int]) -> list[Sequence[str]]:
        return [self.columns_by_index[index] for index in column_indexes]


def read_table(
    file: BinaryIO, *, layout: CsvLayout, column_indexes: list[int], issue_log: IssueLog
) -> CsvTable:
    """Return the cells at `column_indexes` of each non-empty row below the header."""
    records = _number_records(parse_records(open_text_file(file), layout.delimiter))
    header: list[str] = []
    if layout.header_row_index is not None:
        _, header = next(islice(records, layout.header_row_index, None), (0, []))

    cells_by_row_number: dict[int, list[str]] = {}
    column_count, required_column_count = len(header), max(column_indexes) + 1
    for row_index, (row_number, cells) in enumerate(_filter_data_records(records, header)):
        if row_index == MAX_ROW_COUNT:
            raise _create_row_limit_error()
        if len(cells) > len(header):
            column_count = max(column_count, len(cells))
            if header and "".join(cells[len(header) :]).strip():
                # An unquoted delimiter has moved values into other columns.
                issue_log.add_issue(
                    IssueReason.EXTRA_CELLS, row_number, _clean_cell(" ".join(cells))
                )
                continue
        cells += [""] * (required_column_count - len(cells))
        cells_by_row_number[row_number] = [cells[index] for index in column_indexes]

    if not cells_by_row_number and not issue_log.skipped_count:
        raise InvalidFileError("This file has no rows to import.")
    if column_count < required_column_count:
        raise InvalidFileError(f"This file has no column {required_column_count:,}.")
    columns = [
        _clean_column([cells[index] for cells in cells_by_row_number.values()])
        for index in range(len(column_indexes))
    ]
    return CsvTable(list(cells_by_row_number), dict(zip(column_indexes, columns, strict=True)))


def _clean_column(cells: list[str]) -> list[str]:
    # Most columns are clean, and one check of their joined text is faster than one per cell.
    text = " ".join(["", *filter(None, cells), ""])
    if text.isprintable() and "  " not in text and not ESCAPE.search(text):
        return cells
    return [_clean_cell(cell) for cell in cells]


def _clean_cell(cell: str) -> str:
    """Remove invisible characters, surplus whitespace and the escapes of spreadsheets."""
    value = " ".join(INVISIBLE_CHARACTERS.sub("", cell).split())
    if value.startswith('="') and value.endswith('"'):
        return value[2:-1].strip()
    if value.startswith(ESCAPED_FORMULA_PREFIXES):
        return value[1:].replace("\\|", "|")
    return value


def _filter_data_records(
    records: Iterator[NumberedRecord], header: list[str]
) -> Iterator[NumberedRecord]:
    for row_number, cells in records:
        # Files that were concatenated repeat their header.
        if cells != header and not IGNORED_ROW.fullmatch("".join(cells)):
            yield row_number, cells


def _number_records(records: Iterator[list[str]]) -> Iterator[NumberedRecord]:
    for row_number, cells in enumerate(records, start=1):
        if row_number > MAX_RECORD_COUNT:
            raise _create_row_limit_error()
        if len(cells) > MAX_COLUMN_COUNT:
            raise InvalidFileError(
                f"Row {row_number:,} has more than {MAX_COLUMN_COUNT:,} columns. "
                "Delete the columns that you don't need."
            )
        yield row_number, cells


def _create_row_limit_error() -> InvalidFileError:
    return InvalidFileError(
        f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
    )
