"""Phone normalization. The app implements the same steps; both run phone_cases.json."""

import hashlib
import re

import phonenumbers

SPREADSHEET_DECIMAL_SUFFIX = re.compile(r"^\s*(\d+)\.0+\s*$")
SEPARATORS = re.compile(r"[\s().\-/\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\ufeff]")
DIGIT_RUN = re.compile(r"\+?\d+")
SCIENTIFIC_NOTATION = re.compile(r"\d[eE]\+\d")
NANP_COUNTRY_CODE = 1
NANP_NATIONAL_NUMBER = re.compile(r"[2-9]\d{9}")
NANP_REGION_CODES = frozenset(phonenumbers.region_codes_for_country_code(NANP_COUNTRY_CODE))
NANP_NUMBER = re.compile(r"(?:\+?1 ?)?\(?([2-9][0-9]{2})\)?[ .-]?([0-9]{3})[ .-]?([0-9]{4})")


def normalize_phone(text: str, region_code: str) -> str | None:
    """Return the first number in `text` as E.164, or None if it is not a possible number."""
    # The usual North American spellings need no metadata, and the library is much slower.
    if region_code in NANP_REGION_CODES and (match := NANP_NUMBER.fullmatch(text)):
        national_number = "".join(match.groups())
        return None if _is_repeated_digit(national_number) else f"+1{national_number}"
    return _normalize_with_metadata(text, region_code)


def hash_phone(phone_e164: str) -> bytes:
    return hashlib.sha256(phone_e164.encode()).digest()


def _normalize_with_metadata(text: str, region_code: str) -> str | None:
    compact_text = SEPARATORS.sub("", SPREADSHEET_DECIMAL_SUFFIX.sub(r"\1", text))
    digit_run = DIGIT_RUN.search(compact_text)
    if digit_run is None or SCIENTIFIC_NOTATION.search(compact_text):
        return None
    try:
        number = phonenumbers.parse(digit_run.group(), region_code)
    except phonenumbers.NumberParseException:
        return None

    # Validity depends on the metadata version, which differs between the app and the server.
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    national_number = phonenumbers.national_significant_number(number)
    if _is_repeated_digit(national_number):
        return None
    if number.country_code == NANP_COUNTRY_CODE and not NANP_NATIONAL_NUMBER.fullmatch(
        national_number
    ):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _is_repeated_digit(national_number: str) -> bool:
    return not national_number.strip(national_number[0])
