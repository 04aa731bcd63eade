"""Parsing of an address line into the parts that determine the walking order."""

import re
from dataclasses import dataclass

from kinvass.tasks.models import StreetSide
from kinvass.voters.identity import normalize_text

ABBREVIATIONS = {
    "avenue": "ave",
    "boulevard": "blvd",
    "circle": "cir",
    "court": "ct",
    "drive": "dr",
    "east": "e",
    "lane": "ln",
    "north": "n",
    "parkway": "pkwy",
    "place": "pl",
    "road": "rd",
    "south": "s",
    "street": "st",
    "terrace": "ter",
    "west": "w",
}
# Matches "23", "23A", "23-B" and "23 1/2".
HOUSE_NUMBER = re.compile(r"\s*(\d{1,9})([a-z]|-\w+| \d/\d)?[\s,]+", re.ASCII | re.IGNORECASE)
UNIT_LABEL = re.compile(r" (?:apt|apartment|bldg|fl|flat|floor|lot|rm|ste|suite|trlr|unit)\b")
# Matches the "4b" of "alder st 4b", but not the "12" of "county rd 12".
UNLABELED_UNIT = re.compile(
    r"(.+(?<!county)(?<!state) (?:ave|blvd|cir|ct|dr|ln|pkwy|pl|rd|st|ter|way)) ([a-z]?\d+[a-z]?)"
)


@dataclass(frozen=True)
class Address:
    """Equal addresses are one door."""

    city: str
    postal_code: str
    street: str
    house_number: int | None
    house_suffix: str
    unit: str

    @property
    def street_key(self) -> tuple[str, str]:
        return (self.city or self.postal_code, self.street)

    @property
    def street_side(self) -> StreetSide | None:
        if self.house_number is None:
            return None
        return StreetSide.ODD if self.house_number % 2 else StreetSide.EVEN


def parse_address(
    address_line: str | None, city: str | None, postal_code: str | None
) -> Address | None:
    """Return None for a blank `address_line`."""
    if not address_line or not normalize_text(address_line):
        return None
    number_match = HOUSE_NUMBER.match(address_line)
    street, unit = _split_street_and_unit(address_line[number_match.end() if number_match else 0 :])
    return Address(
        city=normalize_text(city or ""),
        # A ZIP+4 extension is often present for only some residents of an address.
        postal_code=normalize_text(re.sub(r"(?<=^\d{5})-?\d{4}$", "", postal_code or "")),
        street=street,
        house_number=int(number_match[1]) if number_match else None,
        house_suffix=normalize_text(number_match[2] or "") if number_match else "",
        unit=unit,
    )


def _split_street_and_unit(text: str) -> tuple[str, str]:
    words = normalize_text(text.replace("#", " unit ")).split()
    normalized_text = " ".join(ABBREVIATIONS.get(word, word) for word in words)
    if unit_match := UNLABELED_UNIT.fullmatch(normalized_text):
        return unit_match[1], unit_match[2]
    street, *unit_parts = UNIT_LABEL.split(normalized_text)
    return street, "".join(unit_parts).strip()
