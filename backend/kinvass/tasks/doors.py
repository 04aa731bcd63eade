"""Grouping of voters into doors in walking order, and the even split of those doors."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import accumulate
from uuid import UUID

from kinvass.tasks.addresses import Address
from kinvass.tasks.models import StreetSide

# A list may differ from an even share by this fraction in order to end where a street ends.
STREET_BOUNDARY_TOLERANCE = 0.1


@dataclass(frozen=True)
class Door:
    address: Address | None
    voter_ids: list[UUID]


def group_into_doors(voter_addresses: Iterable[tuple[UUID, Address | None]]) -> list[Door]:
    """Return doors in walking order. Each voter without an address is a separate, final door."""
    voter_ids_by_address: defaultdict[Address, list[UUID]] = defaultdict(list)
    doors_without_address = []
    for voter_id, address in voter_addresses:
        if address is None:
            doors_without_address.append(Door(None, [voter_id]))
        else:
            voter_ids_by_address[address].append(voter_id)
    addresses = sorted(voter_ids_by_address, key=_build_walking_order_key)
    doors = [Door(address, voter_ids_by_address[address]) for address in addresses]
    return doors + doors_without_address


def split_doors(doors: Sequence[Door], list_count: int) -> list[Sequence[Door]]:
    """Return `list_count` consecutive slices of `doors` with nearly equal voter counts."""
    door_lists = []
    for remaining_list_count in range(list_count, 0, -1):
        door_count = _count_doors_of_first_list(doors, remaining_list_count)
        door_lists.append(doors[:door_count])
        doors = doors[door_count:]
    return door_lists


def _build_walking_order_key(address: Address) -> tuple[str | int, ...]:
    # Zero padding sorts unit 2 before unit 10.
    padded_unit = re.sub(r"\d+", lambda digits: digits[0].zfill(9), address.unit)
    return (
        *address.street_key,
        address.street_side != StreetSide.ODD,
        address.house_number or 0,
        address.house_suffix,
        padded_unit,
        address.postal_code,
    )


def _count_doors_of_first_list(doors: Sequence[Door], list_count: int) -> int:
    if list_count == 1:
        return len(doors)
    if len(doors) <= list_count:
        return 1

    voter_totals = list(accumulate((len(door.voter_ids) for door in doors), initial=0))
    even_share = voter_totals[-1] / list_count
    # The range leaves at least one door for each later list.
    deviations = {
        index: abs(voter_totals[index] - even_share)
        for index in range(1, len(doors) - list_count + 2)
    }
    street_boundaries = [
        index
        for index, deviation in deviations.items()
        if deviation <= even_share * STREET_BOUNDARY_TOLERANCE
        and not _is_same_street(doors[index - 1].address, doors[index].address)
    ]
    return min(street_boundaries or deviations, key=lambda index: deviations[index])


def _is_same_street(first: Address | None, second: Address | None) -> bool:
    return first is not None and second is not None and first.street_key == second.street_key
