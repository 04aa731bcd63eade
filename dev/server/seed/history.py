"""The demo's claims and two weeks of outreach."""

from datetime import timedelta
from uuid import UUID, uuid4

from dev.server.seed.campaign import Demo
from kinvass.clock import get_now
from kinvass.outreach.models import Outreach, OutreachMethod
from kinvass.outreach.schemas import OutreachRequest
from kinvass.outreach.service import create_outreach
from kinvass.restrictions.models import DoNotContactReason
from kinvass.voters.models import OutreachResult, Voter

CLAIM_COUNTS = [168, 150, 141, 122, 104, 96, 81, 77, 64, 52, 40, 28]
RESULT_WEIGHTS = {
    OutreachResult.REACHED: 62,
    OutreachResult.NO_ANSWER: 33,
    OutreachResult.REFUSED: 5,
}
SUPPORT_LEVEL_WEIGHTS = [6, 9, 19, 28, 38]
NOTES = [
    "Asked about the bus route.",
    "Wants a yard sign.",
    "Worried about the library's opening hours.",
    "Needs a ride to the polls.",
    "Plans to vote early.",
]


def seed_history(demo: Demo, voters: list[Voter]) -> None:
    unclaimed_voters = demo.random.sample(voters, len(voters))
    for volunteer, claim_count in zip(demo.volunteers, CLAIM_COUNTS, strict=True):
        claimed_voters = [unclaimed_voters.pop() for _ in range(claim_count)]
        for voter in claimed_voters:
            voter.claimed_by = volunteer.id
            voter.claimed_at = get_now() - timedelta(days=demo.random.uniform(1, 16))
            if demo.random.random() < 0.85:
                _insert_first_entry(demo, voter)
        _log_special_entries(demo, volunteer.id, claimed_voters)


def build_random_entry(
    demo: Demo, *, voter_id: UUID, method: OutreachMethod, max_age_days: int
) -> OutreachRequest:
    [result] = demo.random.choices(list(RESULT_WEIGHTS), list(RESULT_WEIGHTS.values()))
    [support_level] = demo.random.choices(range(1, 6), SUPPORT_LEVEL_WEIGHTS)
    is_reached = result == OutreachResult.REACHED
    return OutreachRequest(
        client_id=str(uuid4()),
        voter_id=voter_id,
        method=method,
        result=result,
        support_level=support_level if is_reached else None,
        note=demo.random.choice(NOTES) if is_reached and demo.random.random() < 0.3 else "",
        occurred_at=get_now() - timedelta(days=demo.random.uniform(0, max_age_days)),
    )


def _insert_first_entry(demo: Demo, voter: Voter) -> None:
    """Write the rows directly: a thousand calls of the service would take most of the seed time."""
    method = OutreachMethod.CALL if voter.phone_e164 else OutreachMethod.DOOR
    entry = build_random_entry(demo, voter_id=voter.id, method=method, max_age_days=14)
    demo.session.add(
        Outreach(
            campaign_id=voter.campaign_id,
            election_id=voter.election_id,
            user_id=voter.claimed_by,
            **entry.model_dump(exclude_none=True),
        )
    )
    voter.claimed_at = voter.last_contact_at = entry.occurred_at
    voter.contact_count = 1
    voter.last_result = entry.result
    voter.outreach_support_level = entry.support_level


def _log_special_entries(demo: Demo, user_id: UUID, claimed_voters: list[Voter]) -> None:
    """Log two follow-ups, a wrong number and a do-not-contact request."""
    reached = {"result": OutreachResult.REACHED, "support_level": 4}
    special_values = [
        {**reached, "note": NOTES[0], "follow_up_date": demo.today},
        {**reached, "note": NOTES[3], "follow_up_date": demo.today + timedelta(days=3)},
        {"result": OutreachResult.WRONG_NUMBER},
        {"result": OutreachResult.REFUSED, "do_not_contact_reason": DoNotContactReason.ASKED},
    ]
    voters = [
        voter
        for voter in claimed_voters
        if voter.phone_e164 and not voter.contact_count and not voter.has_voted
    ]
    for voter, values in zip(voters, special_values, strict=False):
        body = OutreachRequest(
            client_id=str(uuid4()),
            voter_id=voter.id,
            method=OutreachMethod.CALL,
            occurred_at=get_now() - timedelta(minutes=demo.random.uniform(5, 50)),
            **values,
        )
        create_outreach(demo.session, user_id=user_id, body=body)
