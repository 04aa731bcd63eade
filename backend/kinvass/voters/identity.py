"""The person key and the search, sort and match columns that derive from a voter's fields."""

import re
from typing import TypedDict

from anyascii import anyascii

from kinvass.voters.phones import hash_phone

WORD = re.compile(r"[a-z0-9%_]+")


class DerivedColumns(TypedDict):
    phone_hash: bytes | None
    sort_name: str
    search_text: str


def normalize_text(text: str) -> str:
    """Return the words of `text` in lower-case ASCII: "Zoë O'Neil-Ray" gives "zoe oneil ray"."""
    ascii_text = text if text.isascii() else anyascii(text)
    return " ".join(WORD.findall(ascii_text.lower().replace("'", "")))


def build_person_key(
    *,
    external_id: str | None,
    first_name: str,
    last_name: str,
    address_line: str | None,
    phone_e164: str | None,
) -> str:
    if external_id:
        return f"id:{external_id}"
    qualifier = normalize_text(address_line) if address_line else phone_e164 or ""
    return f"name:{normalize_text(f'{last_name} {first_name}')}|{qualifier}"


def extract_sort_name(name_key: str) -> str:
    """Return the `sort_name` part of a person key that was built without an ID."""
    return name_key.removeprefix("name:").partition("|")[0]


def derive_columns(
    *, first_name: str, last_name: str, address_line: str | None, phone_e164: str | None
) -> DerivedColumns:
    sort_name = normalize_text(f"{last_name} {first_name}")
    return {
        "phone_hash": hash_phone(phone_e164) if phone_e164 else None,
        "sort_name": sort_name,
        "search_text": f" {sort_name} {normalize_text(address_line or '')} {phone_e164 or ''}",
    }
