"""Conversion of CSV rows to voter fields."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from typing import Any, NamedTuple

import nameparser

from kinvass.imports.csv_table import CsvTable
from kinvass.imports.issues import IssueLog
from kinvass.imports.schemas import ColumnMapping, ImportOptions, IssueReason
from kinvass.imports.values import (
    DO_NOT_CONTACT_VALUES,
    NAME_PLACEHOLDERS,
    parse_support_level,
    read_external_ids,
    read_first_usable_values,
    read_texts,
    remove_number_format,
)
from kinvass.restrictions.models import DoNotContactReason
from kinvass.voters.identity import build_person_key, normalize_text
from kinvass.voters.phones import normalize_phone

MAX_VALUE_LENGTH = 200


class VoterFields(NamedTuple):
    """The columns of Voter that a file sets."""

    external_id: str | None
    first_name: str
    last_name: str
    phone_e164: str | None
    address_line: str | None
    city: str | None
    postal_code: str | None
    precinct: str | None
    imported_support_level: int | None

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    def build_key(self, *, external_id: str | None) -> str:
        return build_person_key(
            external_id=external_id,
            first_name=self.first_name,
            last_name=self.last_name,
            address_line=self.address_line,
            phone_e164=self.phone_e164,
        )


@dataclass(slots=True)
class VoterRow:
    number: int
    person_key: str
    fields: VoterFields
    do_not_contact_reason: DoNotContactReason | None


def parse_voter_rows(
    table: CsvTable, *, options: ImportOptions, region_code: str, issue_log: IssueLog
) -> list[VoterRow]:
    """Return the last usable row of each person key."""
    all_fields = _read_fields(table, options, region_code, issue_log)
    reasons = _read_do_not_contact_reasons(table, options.column_mapping.do_not_contact, issue_log)

    rows_by_key: dict[str, VoterRow] = {}
    for row_number, fields, reason in zip(table.row_numbers, all_fields, reasons, strict=True):
        if row_number in issue_log.skipped_row_numbers:
            continue
        if not fields.last_name:
            issue_log.add_issue(IssueReason.MISSING_NAME, row_number, fields.first_name)
            continue
        person_key = fields.build_key(external_id=fields.external_id)
        row = VoterRow(row_number, person_key, fields, reason)
        if duplicate := rows_by_key.get(person_key):
            skip_duplicate_row(duplicate, kept_row=row, issue_log=issue_log)
        rows_by_key[person_key] = row
    return list(rows_by_key.values())


def skip_duplicate_row(duplicate: VoterRow, *, kept_row: VoterRow, issue_log: IssueLog) -> None:
    """Report `duplicate`, and move its restriction to `kept_row` unless that would weaken it."""
    issue_log.add_issue(IssueReason.DUPLICATE, duplicate.number, duplicate.fields.full_name)
    reason = duplicate.do_not_contact_reason
    if reason == DoNotContactReason.ASKED or kept_row.do_not_contact_reason is None:
        kept_row.do_not_contact_reason = reason


def _read_fields(
    table: CsvTable, options: ImportOptions, region_code: str, issue_log: IssueLog
) -> Iterator[VoterFields]:
    mapping = options.column_mapping

    def prepare_optional_texts(texts: list[str]) -> list[str | None]:
        _report_long_values(table, texts, issue_log)
        return [text or None for text in texts]

    first_names, last_names = _read_names(table, mapping)
    _report_long_values(table, first_names, issue_log)
    _report_long_values(table, last_names, issue_log)
    columns_by_field: dict[str, list[Any]] = {
        "external_id": prepare_optional_texts(read_external_ids(table, mapping.external_id)),
        "first_name": first_names,
        "last_name": last_names,
        "phone_e164": _read_phones(table, mapping, region_code, issue_log),
        "address_line": prepare_optional_texts(read_texts(table, mapping.address_line)),
        "city": prepare_optional_texts(read_texts(table, mapping.city)),
        "postal_code": prepare_optional_texts(read_texts(table, mapping.postal_code)),
        "precinct": prepare_optional_texts(read_texts(table, mapping.precinct)),
        "imported_support_level": _read_support_levels(table, options, issue_log),
    }
    return map(VoterFields, *(columns_by_field[name] for name in VoterFields._fields))


def _read_names(table: CsvTable, mapping: ColumnMapping) -> tuple[list[str], list[str]]:
    first_names = read_texts(table, mapping.first_name, NAME_PLACEHOLDERS)
    last_names = read_texts(table, mapping.last_name, NAME_PLACEHOLDERS)
    for index, full_name in enumerate(read_texts(table, mapping.full_name, NAME_PLACEHOLDERS)):
        if last_names[index] or not full_name:
            continue
        if len(full_name) > MAX_VALUE_LENGTH:
            # Left unparsed, to be reported as too long.
            last_names[index] = full_name
        else:
            name = nameparser.parse(full_name)
            first_names[index], last_names[index] = first_names[index] or name.given, name.family
    return first_names, last_names


def _read_phones(
    table: CsvTable, mapping: ColumnMapping, region_code: str, issue_log: IssueLog
) -> list[str | None]:
    area_codes = read_texts(table, mapping.phone_area_code)

    def parse_cell(row_index: int, cell: str) -> str | None:
        phone_e164 = normalize_phone(remove_number_format(cell), region_code)
        if phone_e164 or not area_codes[row_index]:
            return phone_e164
        parts = map(remove_number_format, [area_codes[row_index], cell])
        return normalize_phone(" ".join(parts), region_code)

    report_cell = partial(issue_log.add_issue, IssueReason.UNUSABLE_PHONE)
    return read_first_usable_values(table, mapping.phone, parse_cell, report_cell)


def _read_support_levels(
    table: CsvTable, options: ImportOptions, issue_log: IssueLog
) -> list[int | None]:
    def parse_cell(_: int, cell: str) -> int | None:
        return parse_support_level(cell, is_scale_reversed=options.is_support_scale_reversed)

    column_indexes = options.column_mapping.support_level
    report_cell = partial(issue_log.add_issue, IssueReason.UNUSABLE_SUPPORT_LEVEL)
    return read_first_usable_values(table, column_indexes, parse_cell, report_cell)


def _read_do_not_contact_reasons(
    table: CsvTable, column_indexes: list[int], issue_log: IssueLog
) -> list[DoNotContactReason | None]:
    reasons: list[DoNotContactReason | None] = [None] * len(table.row_numbers)
    for column_index in column_indexes:
        for row_index, cell in enumerate(read_texts(table, [column_index])):
            words = normalize_text(cell)
            reasons[row_index] = reasons[row_index] or DO_NOT_CONTACT_VALUES.get(words)
            if cell and words not in DO_NOT_CONTACT_VALUES:
                row_number = table.row_numbers[row_index]
                issue_log.add_issue(IssueReason.UNUSABLE_DO_NOT_CONTACT, row_number, cell)
    return reasons


def _report_long_values(table: CsvTable, texts: list[str], issue_log: IssueLog) -> None:
    for row_number, text in zip(table.row_numbers, texts, strict=True):
        # Transliteration can lengthen a value, and its result must fit in an index entry.
        is_too_long = len(text) > MAX_VALUE_LENGTH or (
            not text.isascii() and len(normalize_text(text)) > MAX_VALUE_LENGTH
        )
        if is_too_long:
            issue_log.add_issue(IssueReason.VALUE_TOO_LONG, row_number, text)
