"""Lookup of the stored voters to which the rows of a file can refer."""

from collections.abc import Collection, Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    case,
    exists,
    false,
    func,
    or_,
    select,
)
from sqlalchemy.orm import Session

from kinvass.elections.models import Election
from kinvass.imports.voter_rows import VoterFields, VoterRow
from kinvass.voters.identity import extract_sort_name
from kinvass.voters.models import Voter

MAX_INDEX_LOOKUP_COUNT = 100
# `search_text` is " <sort_name> <normalized address> <phone_e164>", and only a phone has a "+".
NORMALIZED_ADDRESS = func.btrim(
    func.substr(func.split_part(Voter.search_text, "+", 1), func.length(Voter.sort_name) + 2)
)
# The result of `build_person_key` for the voter's current values, without an ID.
NAME_KEY = func.concat(
    "name:",
    Voter.sort_name,
    "|",
    case((Voter.address_line != "", NORMALIZED_ADDRESS), else_=Voter.phone_e164),
)


class StoredVoter(NamedTuple):
    person_key: str
    is_in_election: bool
    support_level: int | None
    fields: VoterFields


def match_any_text(
    column: SQLColumnExpression[str | None], texts: Collection[str]
) -> ColumnElement[bool]:
    """Return `column IN texts` for up to 50,000 `texts` without line breaks."""
    if len(texts) <= MAX_INDEX_LOOKUP_COUNT:
        return column.in_(texts) if texts else false()
    # psycopg sends one string much faster than an array. IS TRUE makes PostgreSQL hash the values
    # instead of planning a join, which is quadratic when the election has no statistics yet.
    return column.in_(select(func.unnest(func.string_to_array("\n".join(texts), "\n")))).is_(True)


def match_unpadded_ids(external_ids: Iterable[str]) -> ColumnElement[bool]:
    """Match the voters who have one of `external_ids`, ignoring leading zeros."""
    unpadded_ids = [external_id.lstrip("0") for external_id in external_ids]
    return match_any_text(func.ltrim(Voter.external_id, "0"), unpadded_ids)


def load_stored_voters(
    session: Session, *, election: Election, rows: list[VoterRow]
) -> list[StoredVoter]:
    """Return the voters, of any election of the campaign, whom one of `rows` can describe."""
    election_ids = session.scalars(
        select(Election.id).where(Election.campaign_id == election.campaign_id)
    ).all()
    is_in_campaign = Voter.election_id.in_(election_ids)
    if not session.scalar(select(exists().where(is_in_campaign))):
        return []

    voters = _fetch_voters(session, _select_by_key(election.id, [row.person_key for row in rows]))
    matched_keys = {voter.person_key for voter in voters}
    unmatched_rows = [row for row in rows if row.person_key not in matched_keys]
    if unmatched_rows:
        is_candidate = _build_candidate_condition(unmatched_rows)
        statement = _select_voters(election.id).where(is_in_campaign, is_candidate).distinct()
        voters += _fetch_voters(session, statement)
    # A person who was found in another election can be in this one under an edited name.
    other_keys = {voter.person_key for voter in voters if not voter.is_in_election}
    if other_keys:
        voters += _fetch_voters(session, _select_by_key(election.id, other_keys))
    return voters


def lock_stored_voters(
    session: Session, *, election_id: UUID, person_keys: Collection[str]
) -> list[StoredVoter]:
    statement = _select_by_key(election_id, person_keys).order_by(Voter.id)
    return _fetch_voters(session, statement.with_for_update(key_share=True))


def _build_candidate_condition(rows: list[VoterRow]) -> ColumnElement[bool]:
    name_keys = [row.fields.build_key(external_id=None) for row in rows]
    # NAME_KEY implies this condition, which has an index and is cheaper in a scan.
    has_name = match_any_text(Voter.sort_name, {extract_sort_name(key) for key in name_keys})
    external_ids = filter(None, [row.fields.external_id for row in rows])
    return or_(
        match_any_text(Voter.person_key, {*name_keys, *(row.person_key for row in rows)}),
        match_unpadded_ids(external_ids),
        has_name & match_any_text(NAME_KEY, name_keys),
    )


def _select_voters(election_id: UUID) -> Select[*tuple[Any, ...]]:
    field_columns = [getattr(Voter, name) for name in VoterFields._fields]
    return select(
        Voter.person_key, Voter.election_id == election_id, Voter.support_level, *field_columns
    )


def _select_by_key(election_id: UUID, person_keys: Collection[str]) -> Select[*tuple[Any, ...]]:
    return _select_voters(election_id).where(
        Voter.election_id == election_id, match_any_text(Voter.person_key, person_keys)
    )


def _fetch_voters(session: Session, statement: Select[*tuple[Any, ...]]) -> list[StoredVoter]:
    return [
        StoredVoter(person_key, is_in_election, support_level, VoterFields(*values))
        for person_key, is_in_election, support_level, *values in session.execute(statement).all()
    ]
