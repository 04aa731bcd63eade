import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kinvass.voters.phones import NANP_REGION_CODES, hash_phone, normalize_phone
from tests.support.imports import FIXTURE_DIRECTORY

PHONE_CASES = json.loads((FIXTURE_DIRECTORY / "phone_cases.json").read_bytes())
SPELLINGS = ["{}{}{}", "({}) {}-{}", "{}.{}.{}", "1-{}-{}-{}", "+1 {} {} {}", "{}{}{}.0"]

region_codes = st.sampled_from(["US", "CA", "GB", "DE", "IT", "MX", "AU", "IN"])
nanp_groups = st.from_regex(r"[2-9][0-9]{2} [0-9]{3} [0-9]{4}", fullmatch=True).map(str.split)


@pytest.mark.parametrize("case", PHONE_CASES, ids=lambda case: case["input"])
def test_shared_phone_case(case):
    assert normalize_phone(case["input"], case["regionCode"]) == case["expected"]


def test_hash_is_the_sha256_of_the_e164_text():
    expected = "54af34308301e43f00650baaeb6cf4925b942201d74191b26d48292cfec907fd"

    assert hash_phone("+12025550143").hex() == expected


@given(nanp_groups.filter(lambda groups: len(set("".join(groups))) > 1), st.sampled_from(SPELLINGS))
def test_spelling_does_not_change_the_number(groups, spelling):
    assert normalize_phone(spelling.format(*groups), "US") == f"+1{''.join(groups)}"


@given(nanp_groups, st.sampled_from(SPELLINGS[:-1]), st.sampled_from(sorted(NANP_REGION_CODES)))
def test_fast_path_agrees_with_the_library(groups, spelling, region_code):
    text = spelling.format(*groups)

    # A label makes the text miss the fast path.
    assert normalize_phone(text, region_code) == normalize_phone(f"Cell: {text}", region_code)


@given(st.text() | st.text("0123456789+() -.xE", max_size=30), region_codes)
def test_any_text_gives_e164_or_none(text, region_code):
    result = normalize_phone(text, region_code)

    assert result is None or (result[0] == "+" and result[1:].isascii() and result[1:].isdigit())
