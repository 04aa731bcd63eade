"""Matching of phone hashes against an election's voters.

A phone hash can be reversed by enumeration, so submitted hashes are never stored, logged or echoed.
"""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import ColumnElement, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, lock_election_access, require_unclosed_election
from kinvass.clock import get_now
from kinvass.matches.models import ContactMatch
from kinvass.matches.schemas import MatchLookupRequest, MatchLookupResponse
from kinvass.matches.service import publish_match_event
from kinvass.notifications.delivery import notify_users
from kinvass.notifications.models import NotificationType
from kinvass.rate_limits import RateLimiter, RateLimitRule
from kinvass.voters.filters import IS_CONTACTABLE
from kinvass.voters.models import Voter

MAX_HASHES_PER_DAY = 100_000
DAILY_HASH_RULE = RateLimitRule(
    name="phone_hashes",
    limit=RateLimitItemPerDay(MAX_HASHES_PER_DAY),
    message=f"You can check {MAX_HASHES_PER_DAY:,} phone numbers a day. Try again tomorrow.",
)


def look_up_matches(
    session: Session, *, user_id: UUID, body: MatchLookupRequest, rate_limiter: RateLimiter
) -> MatchLookupResponse:
    """Suggest each contactable voter with one of the hashes. Existing matches keep their status."""
    access = lock_election_access(session, user_id=user_id, election_id=body.election_id)
    require_unclosed_election(access.election)
    rate_limiter.consume_quota(DAILY_HASH_RULE, user_id, cost=len(body.phone_hashes))

    phone_hashes = [bytes.fromhex(phone_hash) for phone_hash in body.phone_hashes]
    voter_ids_by_hash = _find_voter_ids(session, access=access, phone_hashes=set(phone_hashes))
    matched_ids = [voter_id for voter_ids in voter_ids_by_hash.values() for voter_id in voter_ids]
    new_match_count = _insert_suggestions(session, access=access, voter_ids=matched_ids)
    if new_match_count > 0:
        publish_match_event(session, user_id=user_id, campaign_id=access.campaign.id)
        if body.should_notify:
            _notify_of_new_matches(session, access=access, match_count=new_match_count)
    return MatchLookupResponse(
        voter_ids=[voter_ids_by_hash.get(phone_hash, []) for phone_hash in phone_hashes]
    )


def _find_voter_ids(
    session: Session, *, access: ElectionAccess, phone_hashes: set[bytes]
) -> dict[bytes, list[UUID]]:
    # Lookups in sorted order share their index pages.
    submitted_hash = func.decode(_unnest_texts(map(bytes.hex, sorted(phone_hashes))), "hex")
    hashes = select(submitted_hash.label("phone_hash")).subquery()
    # OFFSET 0 forces an index lookup per hash. Otherwise PostgreSQL may hash the whole election.
    voters = (
        select(Voter.phone_hash, Voter.id, Voter.election_id)
        .where(Voter.phone_hash == hashes.c.phone_hash)
        .offset(0)
        .lateral()
    )
    rows = session.execute(
        select(voters.c.phone_hash, voters.c.id).join_from(
            hashes, voters, voters.c.election_id == access.election.id
        )
    ).all()
    voter_ids_by_hash = defaultdict(list)
    for phone_hash, voter_id in rows:
        voter_ids_by_hash[phone_hash].append(voter_id)
    return voter_ids_by_hash


def _insert_suggestions(session: Session, *, access: ElectionAccess, voter_ids: list[UUID]) -> int:
    """Return the number of matches that did not exist yet."""
    suggestions = (
        select(
            func.gen_random_uuid(),
            Voter.campaign_id,
            literal(access.user_id),
            Voter.id,
            literal(get_now()),
        )
        .where(Voter.id == _unnest_texts(sorted(map(str, voter_ids))).cast(Uuid))
        .where(IS_CONTACTABLE)
        # FOR KEY SHARE skips a concurrently deleted voter, which would violate the foreign key.
        .with_for_update(of=Voter, read=True, key_share=True)
    )
    statement = (
        insert(ContactMatch)
        .from_select(["id", "campaign_id", "user_id", "voter_id", "created_at"], suggestions)
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )
    return session.connection().execute(statement).rowcount


def _unnest_texts(texts: Iterable[str]) -> ColumnElement[str]:
    """Return a column of `texts`. psycopg sends one string much faster than an array."""
    return func.unnest(func.string_to_array(",".join(texts), ",")).column_valued()


def _notify_of_new_matches(session: Session, *, access: ElectionAccess, match_count: int) -> None:
    notify_users(
        session,
        user_ids=[access.user_id],
        election=access.election,
        notification_type=NotificationType.MATCH_FOUND,
        title="New contact match" if match_count == 1 else f"{match_count:,} new contact matches",
        body=f"See who you know on the voter list for {access.election.name}.",
        ref_id=access.election.id,
    )
