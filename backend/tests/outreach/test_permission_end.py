"""The time at which a permission to log outreach ends."""

from datetime import timedelta

import time_machine

from kinvass.clock import get_now
from tests.support.outreach import post_outreach
from tests.support.tasks import create_task, put_task


def test_task_edit_does_not_renew_the_grace_period_of_a_finished_assignment(team):
    voter = team.add_voter()
    task = create_task(team, assignees=[team.volunteer], voters=[voter])
    team.volunteer.post(f"/tasks/{task['id']}/done").raise_for_status()

    with time_machine.travel(get_now() + timedelta(days=20)):
        put_task(team.manager, task, voterIds=[voter.id]).raise_for_status()
        response = post_outreach(team.volunteer, voter, occurredAt=get_now() - timedelta(days=1))

    assert response.status_code == 403


def test_entry_in_transit_during_the_release_of_its_claim_is_accepted(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    sent_at = get_now()
    team.volunteer.post(f"/voters/{voter.id}/release").raise_for_status()

    response = post_outreach(team.volunteer, voter, occurredAt=sent_at, sentAt=sent_at)

    assert response.status_code == 201


def test_slow_device_clock_does_not_permit_an_entry_made_after_the_release(team):
    voter = team.add_voter(claimed_by=team.volunteer.id)
    device_time = get_now() - timedelta(hours=1)
    team.volunteer.post(f"/voters/{voter.id}/release").raise_for_status()

    with time_machine.travel(get_now() + timedelta(minutes=5)):
        response = post_outreach(team.volunteer, voter, occurredAt=device_time, sentAt=device_time)

    assert response.status_code == 403
