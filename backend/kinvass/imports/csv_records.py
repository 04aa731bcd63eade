"""Conversion of an uploaded file to CSV records."""

import codecs
import csv
import re
from collections.abc import Iterator
from io import TextIOWrapper
from itertools import count
from typing import BinaryIO, TextIO

from charset_normalizer import from_bytes

from kinvass.errors import InvalidInputError

CHUNK_SIZE = 256 * 1024
# Below csv.field_size_limit(). It bounds the memory that one record can take.
MAX_RECORD_LENGTH = 100_000
NUL_IN_FIRST_LINE = re.compile(r"[^\r\n\0]*+\0")
NON_ASCII_RUN = re.compile(rb"[\x80-\xff]+")
OTHER_ENCODING_SEQUENCE = re.compile(
    rb"""
    [\xc3-\xc5][\x80-\xbf] | \xe2\x80 | \xef\xbb\xbf  # UTF-8
    | [a-z][\x87\x8a\x8e\x9f] | [a-z][\x96\x97][a-z]  # Mac Roman
    | [a-z][\x82\x84\xa1\xa2\xa4]  # MS-DOS code pages 437 and 850
    """,
    re.VERBOSE,
)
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
    """Decode `file` as it is read. As one string, it could take four times its size in memory."""
    encoding = _detect_encoding(file)
    file.seek(0)
    return TextIOWrapper(file, encoding, newline="")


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


def _detect_encoding(file: BinaryIO) -> str:
    head = file.read(CHUNK_SIZE)
    for signature, file_kind in FILE_KINDS_BY_SIGNATURE.items():
        if head.startswith(signature):
            raise InvalidFileError(f"This is {file_kind}, not a CSV file. {SAVE_AS_CSV_ADVICE}")

    is_utf_16 = head.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    unicode_encoding = "utf_16" if is_utf_16 else "utf_8_sig"
    if not NUL_IN_FIRST_LINE.match(head.decode(unicode_encoding, errors="replace")):
        if _is_decodable(file, unicode_encoding):
            return unicode_encoding
        if not is_utf_16 and _is_windows_1252(file):
            return "cp1252"
    raise InvalidFileError(f"This file isn't text that Kinvass can read. {SAVE_AS_CSV_ADVICE}")


def _is_windows_1252(file: BinaryIO) -> bool:
    """Nearly any bytes decode as Windows-1252, so the decoded text must also be plausible."""
    sample = next(chunk for chunk in _read_chunks(file) if not chunk.isascii())
    if len(OTHER_ENCODING_SEQUENCE.findall(sample)) >= len(NON_ASCII_RUN.findall(sample)) / 2:
        return False
    is_plausible = from_bytes(sample, cp_isolation=["cp1252"]).best() is not None
    return is_plausible and _is_decodable(file, "cp1252")


def _is_decodable(file: BinaryIO, encoding: str) -> bool:
    try:
        for _ in codecs.iterdecode(_read_chunks(file), encoding):
            pass
    except UnicodeDecodeError:
        return False
    return True


def _read_chunks(file: BinaryIO) -> Iterator[bytes]:
    file.seek(0)
    while chunk := file.read(CHUNK_SIZE):
        yield chunk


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
