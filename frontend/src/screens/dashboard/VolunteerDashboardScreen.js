import { useCampaign } from "../../hooks/useCampaign";
import { getCountdown } from "../../utils/countdown";
import { joinDetails } from "../../utils/text";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import NoElectionState from "../elections/NoElectionState";
import PushPermissionCard from "../notifications/PushPermissionCard";
import DashboardFrame from "./DashboardFrame";
import FindVotersCard from "./FindVotersCard";
import FollowUpLink from "./FollowUpLink";
import MyTaskSection from "./MyTaskSection";
import PersonalTiles from "./PersonalTiles";
import UpNextSection from "./UpNextSection";

const VolunteerDashboardScreen = () => {
    const { election, today } = useCampaign();
    const hasUnclosedElection = Boolean(election) && election.status !== "closed";
    const countdown = hasUnclosedElection && getCountdown(election.electionDate, today);

    return (
        <DashboardFrame
            subtitle={joinDetails([
                "Volunteer",
                countdown && `${countdown.value} ${countdown.caption}`,
            ])}
        >
            {({ personal }, myTasks) =>
                election ? (
                    <>
                        <ClosedElectionNotice electionId={election.id} />
                        {hasUnclosedElection && (
                            <UpNextSection tasks={myTasks} emptyState={<FindVotersCard />} />
                        )}
                        <PersonalTiles counts={personal} />
                        <FollowUpLink />
                        <MyTaskSection tasks={myTasks} />
                        <PushPermissionCard />
                    </>
                ) : (
                    <NoElectionState />
                )
            }
        </DashboardFrame>
    );
};

export default VolunteerDashboardScreen;
