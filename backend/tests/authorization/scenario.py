from kinvass.campaigns.models import MembershipStatus, Role
from kinvass.notifications.models import Notification, NotificationType
from kinvass.restrictions.models import WrongNumber
from kinvass.voters.models import OutreachResult
from tests.authorization.audiences import Caller
from tests.support.builders import Team
from tests.support.matches import add_match


class Scenario:
    """A campaign with one resource of each kind. `values` fills the route table's placeholders."""

    def __init__(self, builder):
        self.builder = builder
        self.team = team = _create_team_with_two_managers(builder)
        self.removed_member = team.add_member(status=MembershipStatus.REMOVED)
        other_volunteer = team.add_member()

        task_voter = team.add_voter()
        task = team.add_task(assignees=[team.volunteer, team.manager], voters=[task_voter])
        claimed_voter = team.add_voter(claimed_by=other_volunteer.id, phone_e164="+12025550143")
        other_outreach = team.add_outreach(
            claimed_voter, user_id=other_volunteer.id, result=OutreachResult.WRONG_NUMBER
        )

        # Names that start with "other_" refer to `other_volunteer` and that member's resources.
        self.values = {
            "campaign_id": team.campaign.id,
            "campaign_name": team.campaign.name,
            "invite_code": team.campaign.invite_code,
            "election_id": team.election.id,
            "source_election_id": team.add_election(name="Primary").id,
            "email": team.volunteer.email,
            "member_id": team.volunteer.id,
            "removed_member_id": self.removed_member.id,
            "voter_id": team.add_voter(external_id="1001").id,
            "task_id": task.id,
            "task_voter_id": task_voter.id,
            "claimed_voter_id": team.add_voter(claimed_by=team.volunteer.id).id,
            "outreach_id": team.add_outreach(task_voter).id,
            "report_id": self._add_wrong_number(claimed_voter, other_outreach).id,
            "match_id": add_match(team, task_voter).id,
            "notification_id": self._add_notification(task).id,
            "other_member_id": other_volunteer.id,
            "other_task_id": team.add_task(assignees=[other_volunteer]).id,
            "other_claimed_voter_id": claimed_voter.id,
            "other_outreach_id": other_outreach.id,
        }

    def sign_in(self, caller):
        """Return the session token of `caller`, or None for ANONYMOUS."""
        match caller:
            case Caller.ANONYMOUS:
                return None
            case Caller.NON_MEMBER:
                return self.builder.create_actor().token
            case Caller.OTHER_CAMPAIGN_MANAGER:
                return _create_team_with_two_managers(self.builder).manager.token
            case Caller.REMOVED_MEMBER:
                return self.removed_member.token
            case Caller.VOLUNTEER:
                return self.team.volunteer.token
            case Caller.MANAGER:
                return self.team.manager.token

    def _add_wrong_number(self, voter, outreach):
        return self.builder.insert_row(
            WrongNumber(
                campaign_id=voter.campaign_id,
                person_key=voter.person_key,
                phone_e164=voter.phone_e164,
                outreach_id=outreach.id,
            )
        )

    def _add_notification(self, task):
        return self.builder.insert_row(
            Notification(
                user_id=self.team.volunteer.id,
                campaign_id=task.campaign_id,
                election_id=task.election_id,
                type=NotificationType.TASK_ASSIGNED,
                title="New task",
                body=task.title,
                ref_id=task.id,
            )
        )


def _create_team_with_two_managers(builder):
    """The last-manager rule would refuse a sole manager's requests to leave."""
    team = Team(builder)
    team.add_member(role=Role.MANAGER)
    return team
