"""Voter search. The app implements the same rules offline; both run search_cases.json."""

import re

from sqlalchemy import ColumnElement, and_, or_, true

from kinvass.voters.identity import normalize_text
from kinvass.voters.models import Voter
from kinvass.voters.phones import hash_phone, normalize_phone

# Leading zeros are a trunk or international prefix, which an E.164 number does not have.
PHONE_FRAGMENT = re.compile(r"0*(\d{4,})|(\d{3})")


def build_search_condition(search: str, region_code: str) -> ColumnElement[bool]:
    """Match voters by the starts of the words of their name and address, or by their phone."""
    words = normalize_text(search).split()
    if not words:
        return true()

    alternatives = [and_(*map(_build_word_condition, sorted(set(words))))]
    if fragment := PHONE_FRAGMENT.fullmatch("".join(words)):
        digits = fragment.group(1) or fragment.group(2)
        # `search_text` ends with the number, which has its only "+".
        alternatives.append(Voter.search_text.like(f"%+%{digits}%"))
    if phone_e164 := normalize_phone(search, region_code):
        alternatives.append(Voter.phone_hash == hash_phone(phone_e164))
    return or_(*alternatives)


def _build_word_condition(word: str) -> ColumnElement[bool]:
    # A space precedes each word of `search_text`. "%" and "_" also match inside a word.
    substring = f" {word}" if word[0].isalnum() else word
    return Voter.search_text.contains(substring, autoescape=True)
