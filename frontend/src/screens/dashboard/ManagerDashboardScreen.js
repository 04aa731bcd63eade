import { useCampaign } from "../../hooks/useCampaign";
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

const ManagerDashboardScreen = () => {
    const { campaign } = useCampaign();

    const renderElection = (counts) => {
        // A new election can reach the dashboard before it reaches the campaign list.
        const election = campaign.elections.find(({ id }) => id === counts.electionId);
        return (
            election && <ElectionOverview key={election.id} election={election} counts={counts} />
        );
    };

    return (
        <DashboardFrame subtitle="Manager">
            {({ overview }, myTasks) =>
                // The saved dashboard of a newly promoted member has no overview.
                overview && (
                    <>
                        <SetupSection setup={overview.setup} />
                        {overview.elections.map(renderElection)}
                        {overview.elections.length === 0 && <ElectionTiles />}
                        <ActivityChart days={overview.activity.days} />
                        <Leaderboard activity={overview.activity} />
                        <MyTaskSection tasks={myTasks} />
                        <FollowUpLink />
                        <PushPermissionCard />
                        <ManagerShortcuts />
                    </>
                )
            }
        </DashboardFrame>
    );
};

export default ManagerDashboardScreen;
