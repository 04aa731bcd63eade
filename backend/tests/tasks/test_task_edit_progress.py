from tests.support.outreach import post_outreach
from tests.support.tasks import create_task, put_task


def test_edit_keeps_a_completed_voter_who_has_since_voted(team):
    completed_voter, added_voter = team.add_voters(2)
    task = create_task(team, assignees=[team.volunteer], voters=[completed_voter])
    post_outreach(team.volunteer, completed_voter, taskId=task["id"]).raise_for_status()
    team.builder.update_row(completed_voter, has_voted=True)

    edited_task = put_task(team.manager, task, voterIds=[completed_voter.id, added_voter.id]).json()

    assert (edited_task["completedCount"], edited_task["voterCount"]) == (1, 2)
