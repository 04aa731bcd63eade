"""Starting an election from the voters of another."""

from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.clock import get_now
from kinvass.elections.models import Election
from kinvass.imports.statistics import analyze_election_sizes
from kinvass.voters.models import Voter

# Claims, contact counts, follow-ups and voted status start empty. History and restrictions are
# keyed by `person_key`, so they need no copy.
COPIED_COLUMNS = (
    Voter.campaign_id,
    Voter.person_key,
    Voter.external_id,
    Voter.first_name,
    Voter.last_name,
    Voter.phone_e164,
    Voter.address_line,
    Voter.city,
    Voter.postal_code,
    Voter.precinct,
    Voter.phone_hash,
    Voter.sort_name,
    Voter.search_text,
    Voter.imported_support_level,
    Voter.is_priority,
)


def copy_voters(session: Session, *, source_election_id: UUID, election: Election) -> None:
    """Insert the source election's voters that `election` lacks. Requires the campaign lock."""
    recorded_support_level = func.coalesce(
        Voter.outreach_support_level, Voter.inherited_support_level
    )
    source_rows = select(
        *COPIED_COLUMNS,
        literal(election.id).label("election_id"),
        recorded_support_level.label("inherited_support_level"),
    ).where(Voter.election_id == source_election_id)
    session.execute(
        insert(Voter)
        .from_select(source_rows.selected_columns.keys(), source_rows)
        .on_conflict_do_nothing(index_elements=[Voter.election_id, Voter.person_key])
    )
    analyze_election_sizes(session)
    election.voters_added_at = get_now()
