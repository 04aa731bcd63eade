import { useCampaign } from "../../hooks/useCampaign";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import PushPermissionCard from "../notifications/PushPermissionCard";
import ActivityChart from "./ActivityChart";
import DashboardFrame from "./DashboardFrame";
import ElectionOverview from "./ElectionOverview";
import ElectionTiles from "./ElectionTiles";
import FollowUpLink from "./FollowUpLink";
import Leaderboard from "./Leaderboard";
import ManagerShortcuts from "./ManagerShortcuts";
import MyTaskSection from "./MyTaskSection";
import SetupSection from "./SetupSection";
import UpNextSection from "./UpNextSection";

const ManagerDashboardScreen = () => {
    const { campaign, election: selectedElection } = useCampaign();

    const renderElection = (counts) => {
        // A new election can reach the dashboard before it reaches the campaign list.
        const election = campaign.elections.find(({ id }) => id === counts.electionId);
        return (
            election && <ElectionOverview key={election.id} election={election} counts={counts} />
        );
    };

    const renderOverview = ({ setup, elections, activity }) => (
        <>
            {elections.length === 0 && <ClosedElectionNotice electionId={selectedElection?.id} />}
            <SetupSection setup={setup} />
            {elections.map(renderElection)}
            {elections.length === 0 && <ElectionTiles />}
            <ActivityChart days={activity.days} />
            <Leaderboard activity={activity} />
        </>
    );

    return (
        <DashboardFrame subtitle="Manager">
            {({ overview }, myTasks) => (
                <>
                    {/* The saved dashboard of a newly promoted member has no overview. */}
                    {overview ? renderOverview(overview) : null}
                    <UpNextSection tasks={myTasks} />
                    <FollowUpLink />
                    <MyTaskSection tasks={myTasks} />
                    <ManagerShortcuts />
                    <PushPermissionCard />
                </>
            )}
        </DashboardFrame>
    );
};

export default ManagerDashboardScreen;
