"""The columns and rows of each export."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func
from sqlalchemy.orm import Session

from kinvass.access import get_election_access, require_manager
from kinvass.exports.csv_stream import CsvExport
from kinvass.exports.schemas import VoterExportQuery
from kinvass.imports.values import SUPPORT_LEVEL_LABELS
from kinvass.outreach.models import Outreach
from kinvass.voters.filters import build_voter_condition
from kinvass.voters.models import Voter


def build_voter_export(session: Session, *, user_id: UUID, query: VoterExportQuery) -> CsvExport:
    access = get_election_access(session, user_id=user_id, election_id=query.election_id)
    require_manager(access)
    return CsvExport(
        columns_by_header={
            "Voter ID": Voter.external_id,
            "First name": Voter.first_name,
            "Last name": Voter.last_name,
            "Phone": Voter.phone_e164,
            "Address": Voter.address_line,
            "City": Voter.city,
            "Postal code": Voter.postal_code,
            "Precinct": Voter.precinct,
            "Support level": _format_support_level(Voter.support_level),
            "Do not contact": _format_enum(Voter.do_not_contact_reason),
            "Calling restriction": _format_enum(Voter.phone_restriction),
            "Priority": _format_boolean(Voter.is_priority),
            "Voted": _format_boolean(Voter.has_voted),
            "Claimed by": Voter.claimed_by_name,
            "Times contacted": Voter.contact_count,
            "Last contacted": _format_time(Voter.last_contact_at, access.campaign.time_zone),
            "Last result": _format_enum(Voter.last_result),
        },
        condition=build_voter_condition(access, query),
        sort_columns=[Voter.sort_name, Voter.id],
    )


def build_outreach_export(session: Session, *, user_id: UUID, election_id: UUID) -> CsvExport:
    access = get_election_access(session, user_id=user_id, election_id=election_id)
    require_manager(access)
    return CsvExport(
        columns_by_header={
            "Time": _format_time(Outreach.occurred_at, access.campaign.time_zone),
            "Volunteer": Outreach.user_name,
            "Voter ID": Voter.external_id,
            "First name": Voter.first_name,
            "Last name": Voter.last_name,
            "Address": Voter.address_line,
            "Precinct": Voter.precinct,
            "Method": _format_enum(Outreach.method),
            "Result": _format_enum(Outreach.result),
            "Support level": _format_support_level(Outreach.support_level),
            "Follow-up date": Outreach.follow_up_date,
            "Do not contact": _format_enum(Outreach.do_not_contact_reason),
            "Note": Outreach.note,
        },
        condition=and_(
            Outreach.campaign_id == access.campaign.id,
            Outreach.election_id == election_id,
            Outreach.voided_at.is_(None),
            Outreach.voter_id == Voter.id,
        ),
        sort_columns=[Outreach.occurred_at, Outreach.id],
    )


def _format_support_level(column: SQLColumnExpression[int | None]) -> ColumnElement[str]:
    texts = {level: f"{level} - {label}" for level, label in SUPPORT_LEVEL_LABELS.items()}
    return case(texts, value=column)


def _format_enum(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.replace(column, "_", " ")


def _format_boolean(column: SQLColumnExpression[bool]) -> ColumnElement[str]:
    return case((column.is_(True), "yes"), else_="no")


def _format_time(column: SQLColumnExpression[Any], time_zone: str) -> ColumnElement[str]:
    return func.to_char(func.timezone(time_zone, column), "YYYY-MM-DD HH24:MI")
