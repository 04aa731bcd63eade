"""Statements over a campaign's memberships."""

from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, and_, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from kinvass.accounts.models import User
from kinvass.campaigns.models import Membership, MembershipStatus, Role
from kinvass.elections.models import Election, ElectionStatus
from kinvass.outreach.models import Outreach
from kinvass.tasks.models import Task, TaskAssignment
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED
from kinvass.voters.models import Voter

_OtherMembership = aliased(Membership)

IS_SOLE_MANAGER = and_(
    Membership.role == Role.MANAGER,
    Membership.status == MembershipStatus.ACTIVE,
    ~exists().where(
        _OtherMembership.campaign_id == Membership.campaign_id,
        _OtherMembership.user_id != Membership.user_id,
        _OtherMembership.role == Role.MANAGER,
        _OtherMembership.status == MembershipStatus.ACTIVE,
    ),
)


def select_members_with_counts(campaign_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the fields of MemberResponse."""
    unclosed_election_ids = select(Election.id).where(
        Election.campaign_id == campaign_id, Election.status != ElectionStatus.CLOSED
    )
    claims = _count_per_user(Voter.claimed_by, Voter.election_id.in_(unclosed_election_ids))
    entries = _count_per_user(
        Outreach.user_id, Outreach.campaign_id == campaign_id, Outreach.voided_at.is_(None)
    )
    assignments = _count_per_user(
        TaskAssignment.user_id,
        TaskAssignment.task_id == Task.id,
        Task.election_id.in_(unclosed_election_ids),
        IS_ASSIGNMENT_UNFINISHED,
    )
    return (
        select(
            Membership.user_id,
            User.display_name,
            Membership.role,
            Membership.status,
            Membership.joined_at,
            func.coalesce(claims.c.row_count, 0).label("claim_count"),
            func.coalesce(entries.c.row_count, 0).label("outreach_count"),
            func.coalesce(assignments.c.row_count, 0).label("open_task_count"),
        )
        .join_from(Membership, User)
        .outerjoin(claims, claims.c.user_id == User.id)
        .outerjoin(entries, entries.c.user_id == User.id)
        .outerjoin(assignments, assignments.c.user_id == User.id)
        .where(Membership.campaign_id == campaign_id)
        .order_by(
            Membership.status == MembershipStatus.REMOVED,
            Membership.role == Role.VOLUNTEER,
            func.lower(User.display_name),
            Membership.joined_at,
        )
    )


def _count_per_user(
    user_column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> CTE:
    # MATERIALIZED counts once. For a new campaign, PostgreSQL would otherwise count per member.
    return (
        select(user_column.label("user_id"), func.count().label("row_count"))
        .where(user_column.is_not(None), *conditions)
        .group_by(user_column)
        .cte()
        .prefix_with("MATERIALIZED")
    )
