"""Access checks that start from a voter ID."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, get_election_access, lock_election_access
from kinvass.errors import NotFoundError
from kinvass.voters.models import Voter

HAS_VOTER_ID = Voter.id == bindparam("voter_id")
SELECT_VOTER = select(Voter).where(HAS_VOTER_ID).execution_options(populate_existing=True)
SELECT_ELECTION_ID = select(Voter.election_id).where(HAS_VOTER_ID)
LOCK_VOTER = select(Voter.id).where(HAS_VOTER_ID).with_for_update(key_share=True)


def get_voter_access(
    session: Session, *, user_id: UUID, voter_id: UUID
) -> tuple[ElectionAccess, Voter]:
    voter = load_voter(session, voter_id=voter_id)
    return get_election_access(session, user_id=user_id, election_id=voter.election_id), voter


def lock_voter_access(
    session: Session, *, user_id: UUID, voter_id: UUID
) -> tuple[ElectionAccess, Voter]:
    election_id = get_voter_election_id(session, voter_id=voter_id)
    access = lock_election_access(session, user_id=user_id, election_id=election_id)
    return access, lock_voter(session, voter_id=voter_id)


def get_voter_election_id(session: Session, *, voter_id: UUID) -> UUID:
    election_id = session.scalar(SELECT_ELECTION_ID, {"voter_id": voter_id})
    if election_id is None:
        raise NotFoundError
    return election_id


def lock_voter(session: Session, *, voter_id: UUID) -> Voter:
    # A separate statement, so that the voter's subqueries read the state after the lock wait.
    lock_voter_row(session, voter_id=voter_id)
    return load_voter(session, voter_id=voter_id)


def lock_voter_row(session: Session, *, voter_id: UUID) -> None:
    if session.scalar(LOCK_VOTER, {"voter_id": voter_id}) is None:
        raise NotFoundError


def load_voter(session: Session, *, voter_id: UUID) -> Voter:
    """Return the current row, also if the session already holds an older copy."""
    voter = session.scalar(SELECT_VOTER, {"voter_id": voter_id})
    if voter is None:
        raise NotFoundError
    return voter
