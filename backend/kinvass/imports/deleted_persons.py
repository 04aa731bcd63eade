"""Restrictions outlast a deleted voter, so a person who is added again must regain their key."""

from collections import defaultdict

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.elections.models import Election
from kinvass.imports.matching import RowMatch, are_ids_compatible
from kinvass.imports.stored_voters import NAME_KEY
from kinvass.restrictions.models import DeletedPerson, WrongNumber
from kinvass.voters.filters import IS_DO_NOT_CONTACT
from kinvass.voters.models import Voter

HAS_WRONG_NUMBER = exists().where(
    WrongNumber.campaign_id == Voter.campaign_id, WrongNumber.person_key == Voter.person_key
)


def record_deleted_persons(session: Session, voter_condition: ColumnElement[bool]) -> None:
    """Call this before deleting the voters that match `voter_condition`."""
    persons = select(
        Voter.campaign_id, Voter.person_key, NAME_KEY.label("name_key"), Voter.external_id
    ).where(voter_condition, or_(IS_DO_NOT_CONTACT, HAS_WRONG_NUMBER))
    statement = insert(DeletedPerson).from_select(persons.selected_columns.keys(), persons)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["campaign_id", "person_key"], set_=statement.excluded
        )
    )


def restore_person_keys(session: Session, election: Election, matches: dict[str, RowMatch]) -> None:
    """In `matches`, move each unmatched row that describes a deleted person to their key."""
    persons_by_name_key = _load_deleted_persons(session, election)
    if not persons_by_name_key:
        return
    for row in [row for row, voter in matches.values() if voter is None]:
        person_keys = [
            person.person_key
            for person in persons_by_name_key.get(row.fields.build_key(external_id=None), [])
            if are_ids_compatible(row.fields.external_id, person.external_id)
        ]
        if len(person_keys) == 1 and person_keys[0] not in matches:
            matches[person_keys[0]] = matches.pop(row.person_key)


def _load_deleted_persons(session: Session, election: Election) -> dict[str, list[DeletedPerson]]:
    is_in_election = exists().where(
        Voter.election_id == election.id, Voter.person_key == DeletedPerson.person_key
    )
    statement = select(DeletedPerson).filter_by(campaign_id=election.campaign_id)
    persons_by_name_key = defaultdict(list)
    for person in session.scalars(statement.where(~is_in_election)):
        persons_by_name_key[person.name_key].append(person)
    return persons_by_name_key
