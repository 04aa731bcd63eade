import { Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import NoElectionState from "../elections/NoElectionState";
import ManagerTaskList from "./ManagerTaskList";
import VolunteerTaskList from "./VolunteerTaskList";

const TaskListScreen = () => {
    const { election, isManager } = useCampaign();

    if (!election) {
        return (
            <Screen
                isScrollable={false}
                header={<ScreenHeader title={isManager ? "Tasks" : "My tasks"} />}
            >
                <NoElectionState />
            </Screen>
        );
    }
    return isManager ? (
        <ManagerTaskList key={election.id} />
    ) : (
        <VolunteerTaskList key={election.id} />
    );
};

export default TaskListScreen;
