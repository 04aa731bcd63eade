"""A manager's review of reported wrong numbers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import (
    get_election_access,
    lock_manager_access,
    require_manager,
)
from kinvass.errors import ConflictError, NotFoundError
from kinvass.outreach.models import Outreach
from kinvass.pagination import fetch_page
from kinvass.restrictions.models import WrongNumber
from kinvass.restrictions.queries import build_person_condition, select_pending_wrong_numbers
from kinvass.restrictions.schemas import WrongNumberListQuery, WrongNumberPage, WrongNumberReport
from kinvass.voters.events import publish_voter_events
from kinvass.voters.identity import derive_columns
from kinvass.voters.models import Voter
from kinvass.voters.schemas import VoterSummary

SORT_COLUMNS = (WrongNumber.created_at, WrongNumber.id)


def list_wrong_numbers(
    session: Session, *, user_id: UUID, query: WrongNumberListQuery
) -> WrongNumberPage:
    require_manager(get_election_access(session, user_id=user_id, election_id=query.election_id))
    pending_reports = select_pending_wrong_numbers(query.election_id)
    page = fetch_page(session, pending_reports, sort_columns=SORT_COLUMNS, query=query)
    rows = session.execute(
        pending_reports.add_columns(Voter, Outreach)
        .join(Outreach, Outreach.id == WrongNumber.outreach_id)
        .where(WrongNumber.id.in_([report.id for report in page.items]))
        .order_by(*SORT_COLUMNS)
    )
    items = [
        WrongNumberReport(
            id=report.id,
            phone_e164=report.phone_e164,
            voter=VoterSummary.model_validate(voter),
            reported_by_name=entry.user_name,
            reported_at=entry.occurred_at,
            note=entry.note,
        )
        for report, voter, entry in rows
    ]
    return WrongNumberPage(items=items, next_cursor=page.next_cursor, total_count=page.total_count)


def confirm_wrong_number(session: Session, *, user_id: UUID, report_id: UUID) -> None:
    """Clear the number in every election. The report remains, so no import restores the number."""
    report, voters = _lock_report(session, user_id=user_id, report_id=report_id)
    report.is_confirmed = True
    for voter in voters:
        if voter.phone_e164 == report.phone_e164:
            _clear_phone(voter)
    publish_voter_events(session, campaign_id=report.campaign_id, voters=voters)


def reject_wrong_number(session: Session, *, user_id: UUID, report_id: UUID) -> None:
    report, voters = _lock_report(session, user_id=user_id, report_id=report_id)
    if report.is_confirmed:
        raise ConflictError("This number was already removed.", error_code="already_confirmed")
    session.delete(report)
    publish_voter_events(session, campaign_id=report.campaign_id, voters=voters)


def _lock_report(
    session: Session, *, user_id: UUID, report_id: UUID
) -> tuple[WrongNumber, list[Voter]]:
    """Return the report and the person's voter rows. Voiding an entry locks in the same order."""
    report = session.get(WrongNumber, report_id)
    if report is None:
        raise NotFoundError
    lock_manager_access(session, user_id=user_id, campaign_id=report.campaign_id)
    voters = session.scalars(
        select(Voter)
        .where(build_person_condition(report.campaign_id, report.person_key))
        .with_for_update(of=Voter, key_share=True)
    ).all()
    if session.get(WrongNumber, report_id, with_for_update=True, populate_existing=True) is None:
        raise NotFoundError
    return report, list(voters)


def _clear_phone(voter: Voter) -> None:
    derived_columns = derive_columns(
        first_name=voter.first_name,
        last_name=voter.last_name,
        address_line=voter.address_line,
        phone_e164=None,
    )
    voter.phone_e164 = None
    voter.phone_hash = derived_columns["phone_hash"]
    voter.search_text = derived_columns["search_text"]
