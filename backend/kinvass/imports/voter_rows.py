"""Conversion of CSV rows to voter fields."""

from dataclasses import dataclass
from typing import NamedTuple

import nameparser

from kinvass.imports.csv_rows import CsvRow
from kinvass.imports.issues import IssueLog
from kinvass.imports.schemas import ImportOptions, IssueReason
from kinvass.imports.values import (
    DO_NOT_CONTACT_VALUES,
    NAME_PLACEHOLDERS,
    parse_support_level,
    read_external_id,
    read_text,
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


class VoterRowParser:
    def __init__(self, *, options: ImportOptions, region_code: str, issue_log: IssueLog) -> None:
        self._mapping = options.column_mapping
        self._is_scale_reversed = options.is_support_scale_reversed
        self._region_code = region_code
        self._add_issue = issue_log.add_issue

    def parse_rows(self, csv_rows: list[CsvRow]) -> list[VoterRow]:
        """Return the last usable row of each person key."""
        rows_by_key: dict[str, VoterRow] = {}
        for row in filter(None, map(self._parse_row, csv_rows)):
            if duplicate := rows_by_key.get(row.person_key):
                self._add_issue(IssueReason.DUPLICATE, duplicate.number, duplicate.fields.full_name)
            rows_by_key[row.person_key] = row
        return list(rows_by_key.values())

    def _parse_row(self, row: CsvRow) -> VoterRow | None:
        first_name, last_name = self._read_name(row)
        if not last_name:
            self._add_issue(IssueReason.MISSING_NAME, row.number, first_name)
            return None
        fields = VoterFields(
            external_id=read_external_id(row, self._mapping.external_id) or None,
            first_name=first_name,
            last_name=last_name,
            phone_e164=self._read_phone(row),
            address_line=read_text(row, self._mapping.address_line) or None,
            city=read_text(row, self._mapping.city) or None,
            postal_code=read_text(row, self._mapping.postal_code) or None,
            precinct=read_text(row, self._mapping.precinct) or None,
            imported_support_level=self._read_support_level(row),
        )
        if long_value := _find_long_value(fields):
            self._add_issue(IssueReason.VALUE_TOO_LONG, row.number, long_value)
            return None
        person_key = fields.build_key(external_id=fields.external_id)
        return VoterRow(row.number, person_key, fields, self._read_do_not_contact_reason(row))

    def _read_name(self, row: CsvRow) -> tuple[str, str]:
        first_name = read_text(row, self._mapping.first_name, NAME_PLACEHOLDERS)
        last_name = read_text(row, self._mapping.last_name, NAME_PLACEHOLDERS)
        if last_name or not self._mapping.full_name:
            return first_name, last_name
        full_name = read_text(row, self._mapping.full_name, NAME_PLACEHOLDERS)
        if len(full_name) > MAX_VALUE_LENGTH:
            # Not worth parsing: the caller rejects it.
            return first_name, full_name
        name = nameparser.parse(full_name)
        return first_name or name.given, name.family

    def _read_phone(self, row: CsvRow) -> str | None:
        texts = row.list_values(self._mapping.phone)
        area_code = row.join_values(self._mapping.phone_area_code)
        for text in texts:
            phone_e164 = normalize_phone(text, self._region_code)
            if area_code and not phone_e164:
                phone_e164 = normalize_phone(f"{area_code} {text}", self._region_code)
            if phone_e164:
                return phone_e164
        if texts:
            self._add_issue(IssueReason.UNUSABLE_PHONE, row.number, texts[0])
        return None

    def _read_support_level(self, row: CsvRow) -> int | None:
        texts = row.list_values(self._mapping.support_level)
        for text in texts:
            if level := parse_support_level(text, is_scale_reversed=self._is_scale_reversed):
                return level
        if texts:
            self._add_issue(IssueReason.UNUSABLE_SUPPORT_LEVEL, row.number, texts[0])
        return None

    def _read_do_not_contact_reason(self, row: CsvRow) -> DoNotContactReason | None:
        for text in row.list_values(self._mapping.do_not_contact):
            words = normalize_text(text)
            if words not in DO_NOT_CONTACT_VALUES:
                self._add_issue(IssueReason.UNUSABLE_DO_NOT_CONTACT, row.number, text)
            elif reason := DO_NOT_CONTACT_VALUES[words]:
                return reason
        return None


def _find_long_value(fields: VoterFields) -> str | None:
    """Transliteration can lengthen a value, and the result must fit in an index entry."""
    for value in fields:
        if isinstance(value, str) and (
            len(value) > MAX_VALUE_LENGTH
            or (not value.isascii() and len(normalize_text(value)) > MAX_VALUE_LENGTH)
        ):
            return value
    return None
