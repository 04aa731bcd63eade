"""The demo's voters: households on 24 streets in 6 precincts."""

import json
from collections.abc import Iterator
from itertools import product
from uuid import uuid4

from faker import Faker

from dev.server.seed.campaign import DEV_DIRECTORY, Demo
from kinvass.voters.identity import build_person_key, derive_columns
from kinvass.voters.models import Voter
from kinvass.voters.phones import normalize_phone

STREETS_BY_PRECINCT = {
    "4-A": ["Alder St", "Aspen Way", "Acorn Ln", "Arbor Rd"],
    "4-B": ["Birch Ave", "Beacon St", "Briar Ct", "Bellwood Dr"],
    "4-C": ["Cedar Ct", "Canal St", "Clover Ln", "Chapel Rd"],
    "4-D": ["Dover Rd", "Dogwood Dr", "Depot St", "Dale Ave"],
    "4-E": ["Elm St", "Eastgate Rd", "Ember Ln", "Evergreen Ave"],
    "4-F": ["Fir Ln", "Foundry St", "Fairview Ave", "Fern Way"],
}
HOUSE_NUMBERS = range(1, 101)
# 555-0100 to 555-0199 are reserved for fiction in every area code.
AREA_CODES = [201, 203, *range(205, 211), *range(212, 220), *range(301, 311), *range(312, 321)]
MATCHING_CONTACT_COUNT = 14
VOTER_NAME_BY_NICKNAME = {
    "Coach Walt": "Walter Baines",
    "Aunt Bea": "Beatrice Holloway",
    "Dee from book club": "Deirdre Novak",
}

Resident = tuple[str, str, str | None]


def seed_voters(demo: Demo) -> list[Voter]:
    addresses = [
        (f"{house_number} {street}", precinct)
        for precinct, streets in STREETS_BY_PRECINCT.items()
        for street, house_number in product(streets, HOUSE_NUMBERS)
    ]
    demo.random.shuffle(addresses)

    voters: list[Voter] = []
    for (address_line, precinct), residents in zip(
        addresses, _generate_households(demo), strict=False
    ):
        for first_name, last_name, phone_e164 in residents:
            external_id = f"{48000 + len(voters):07}"
            fields = {
                "first_name": first_name,
                "last_name": last_name,
                "address_line": address_line,
                "phone_e164": phone_e164,
            }
            voter = Voter(
                id=uuid4(),
                campaign_id=demo.election.campaign_id,
                election_id=demo.election.id,
                person_key=build_person_key(external_id=external_id, **fields),
                external_id=external_id,
                city="Sampleton",
                precinct=precinct,
                is_priority=demo.random.random() < 0.06,
                has_voted=demo.random.random() < 0.08,
                **fields,
                **derive_columns(**fields),
            )
            voters.append(voter)
    demo.session.add_all(voters)
    demo.session.flush()
    return voters


def _generate_households(demo: Demo) -> Iterator[list[Resident]]:
    """The first households are people from the browser preview's address book."""
    contacts = json.loads((DEV_DIRECTORY / "fixtures" / "demo_contacts.json").read_bytes())
    for contact in contacts[:MATCHING_CONTACT_COUNT]:
        name = VOTER_NAME_BY_NICKNAME.get(contact["displayName"], contact["displayName"])
        first_name, last_name = name.split()
        yield [(first_name, last_name, normalize_phone(contact["phoneNumbers"][0], "US"))]

    faker = Faker("en_US")
    faker.seed_instance(4)
    phones = (f"+1{area_code}55501{line:02}" for line, area_code in product(range(100), AREA_CODES))
    while True:
        last_name = faker.last_name()
        yield [
            (faker.first_name(), last_name, next(phones) if demo.random.random() < 0.7 else None)
            for _ in range(demo.random.choice([1, 1, 2, 2, 3]))
        ]
