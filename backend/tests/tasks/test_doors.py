from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kinvass.tasks.addresses import parse_address
from kinvass.tasks.doors import Door, group_into_doors, split_doors


def group_address_lines(address_lines):
    """Return the lines of each door. Each line is its own voter ID."""
    doors = group_into_doors((line, parse_address(line, None, None)) for line in address_lines)
    return [door.voter_ids for door in doors]


def build_street(street, door_sizes):
    return [
        Door(parse_address(f"{index} {street}", None, None), [uuid4() for _ in range(door_size)])
        for index, door_size in enumerate(door_sizes, start=1)
    ]


def count_voters(door_lists):
    return [sum(len(door.voter_ids) for door in doors) for doors in door_lists]


@pytest.mark.parametrize(
    "expected_order",
    [
        pytest.param(["9 Alder St", "1 Birch Ave"], id="street"),
        pytest.param(["1 Alder St", "3 Alder St", "2 Alder St", "4 Alder St"], id="side"),
        pytest.param(["2 Alder St", "10 Alder St", "100 Alder St"], id="house number"),
        pytest.param(["2 Alder St", "2 1/2 Alder St", "2A Alder St", "4 Alder St"], id="suffix"),
        pytest.param(["2 Alder St Apt 2", "2 Alder St #10", "4 Alder St"], id="unit"),
        pytest.param(["2 Alder St 2B", "2 Alder St 10A", "4 Alder St"], id="unlabeled unit"),
        pytest.param(["4 County Rd 12", "2 County Rd 13"], id="numbered road"),
        pytest.param(["2 Alder Street", "4 ALDER ST.", "6 Alder Street"], id="spelling"),
        pytest.param(["2 Zinnia Way", ""], id="blank address"),
    ],
)
def test_doors_are_in_walking_order(expected_order):
    doors = group_address_lines(reversed(expected_order))

    assert doors == [[line] for line in expected_order]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (("41 Alder Street, Apt 2", "Cary", "27511"), ("41 ALDER ST #2", "CARY", "27511")),
        (("41 Alder St", "Cary", "27511"), ("41 Alder St", "Cary", "27511-1234")),
    ],
)
def test_spellings_of_one_address_are_one_door(first, second):
    doors = group_into_doors([(1, parse_address(*first)), (2, parse_address(*second))])

    assert [door.voter_ids for door in doors] == [[1, 2]]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        pytest.param(("41 Alder St", "Apex", None), ("41 Alder St", "Cary", None), id="city"),
        pytest.param(("41 Alder St", None, "27511"), ("41 Alder St", None, "27513"), id="ZIP"),
        pytest.param(("41 Alder St #1", None, None), ("41 Alder St #2", None, None), id="unit"),
        pytest.param((None, "Cary", "27511"), (None, "Cary", "27511"), id="null"),
        pytest.param((" - ", "Cary", "27511"), (" - ", "Cary", "27511"), id="blank"),
    ],
)
def test_different_or_blank_addresses_are_separate_doors(first, second):
    doors = group_into_doors([(1, parse_address(*first)), (2, parse_address(*second))])

    assert [door.voter_ids for door in doors] == [[1], [2]]


@given(st.lists(st.text(max_size=30), max_size=10))
def test_grouping_keeps_every_voter_for_any_address_text(address_lines):
    doors = group_address_lines(address_lines)

    assert sorted(line for door in doors for line in door) == sorted(address_lines)


def test_split_ends_a_list_at_a_nearby_street_boundary():
    doors = build_street("Alder St", [1] * 47) + build_street("Birch Ave", [1] * 53)

    assert count_voters(split_doors(doors, 2)) == [47, 53]


def test_split_divides_a_street_that_would_make_the_lists_uneven():
    doors = build_street("Alder St", [1] * 80) + build_street("Birch Ave", [1] * 20)

    assert count_voters(split_doors(doors, 2)) == [50, 50]


@given(st.lists(st.integers(1, 6), max_size=40), st.integers(1, 10))
def test_split_partitions_the_doors_in_order(door_sizes, list_count):
    doors = build_street("Alder St", door_sizes)

    door_lists = split_doors(doors, list_count)

    assert [door for door_list in door_lists for door in door_list] == doors


@given(st.lists(st.integers(1, 30), max_size=20), st.integers(1, 10))
def test_split_leaves_no_list_empty_while_there_are_enough_doors(door_sizes, list_count):
    door_lists = split_doors(build_street("Alder St", door_sizes), list_count)

    assert sum(1 for doors in door_lists if doors) == min(len(door_sizes), list_count)
