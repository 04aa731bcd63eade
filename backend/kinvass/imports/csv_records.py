"""Conversion of an uploaded file to CSV records."""

import csv
import re
from collections.abc import Iterator
from io import TextIOWrapper
from itertools import count
from typing import BinaryIO, TextIO

from charset_normalizer import from_bytes

from kinvass.errors import InvalidInputError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Below csv.field_size_limit(). It bounds the memory that one record can take.
MAX_RECORD_LENGTH = 100_000
NUL_IN_FIRST_LINE = re.compile(r"[^\r\n\0]*+\0")
FILE_KINDS_BY_SIGNATURE = {
    b"PK\x03\x04": "a workbook or a ZIP file",
    b"\xd0\xcf\x11\xe0": "an Excel workbook",
    b"\x1f\x8b": "a compressed file",
    b"%PDF-": "a PDF",
}
SAVE_AS_CSV_ADVICE = "Open the list in a spreadsheet app and save it as CSV UTF-8."


class InvalidFileError(InvalidInputError):
    error_code = "invalid_file"


def open_text_file(file: BinaryIO) -> TextIO:
    """Return `file` as a text stream. Refuse a binary file with a message that names its kind."""
    content = file.read()
    for signature, file_kind in FILE_KINDS_BY_SIGNATURE.items():
        if content.startswith(signature):
            raise InvalidFileError(f"This is {file_kind}, not a CSV file. {SAVE_AS_CSV_ADVICE}")

    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or NUL_IN_FIRST_LINE.match(str(match)):
        raise InvalidFileError(f"This file isn't text that Kinvass can read. {SAVE_AS_CSV_ADVICE}")
    file.seek(0)
    # Unlike utf_8, utf_8_sig removes a byte order mark.
    return TextIOWrapper(file, match.encoding.replace("utf_8", "utf_8_sig"), newline="")


def parse_records(text_file: TextIO, delimiter: str) -> Iterator[list[str]]:
    """Yield every record of `text_file`, empty ones included."""
    record_text = ""

    def generate_lines() -> Iterator[str]:
        nonlocal record_text
        while line := text_file.readline(MAX_RECORD_LENGTH + 1):
            record_text += line
            if len(record_text) > MAX_RECORD_LENGTH:
                raise InvalidFileError(
                    f"Row {row_number:,} has more than {MAX_RECORD_LENGTH:,} characters. "
                    'Check it for a quotation mark (") that is never closed.'
                )
            yield line

    reader = csv.reader(generate_lines(), delimiter=delimiter, skipinitialspace=True, strict=True)
    for row_number in count(1):
        record_text = ""
        try:
            yield next(reader)
        except StopIteration:
            return
        except csv.Error:
            yield _parse_line_with_stray_quotes(record_text, delimiter, row_number)


def _parse_line_with_stray_quotes(record_text: str, delimiter: str, row_number: int) -> list[str]:
    """Accept a value such as `"Bud" Baines`, unless the line ends inside a quoted value."""
    first_line, *other_lines = re.split(r"[\r\n]+", record_text.rstrip("\r\n"))
    [cells] = csv.reader([f"{first_line}\n"], delimiter=delimiter, skipinitialspace=True)
    if other_lines or cells[-1].endswith("\n"):
        raise InvalidFileError(
            f'Row {row_number:,} has a quotation mark (") that is never closed. '
            "Remove it and choose the file again."
        )
    return cells
