import { useNavigation } from "@react-navigation/native";
import { NoticeBanner } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useMyTasks } from "../../hooks/useMyTasks";
import { formatQuantity } from "../../utils/text";

/** Links to the user's unfinished tasks that the selected election's list omits. */
const OtherElectionTasksNotice = () => {
    const navigation = useNavigation();
    const { election } = useCampaign();
    const { data: tasks = [] } = useMyTasks();
    const taskCount = tasks.filter(({ electionId }) => electionId !== election.id).length;

    return taskCount > 0 ? (
        <NoticeBanner
            tone="primary"
            icon="clipboard-check-outline"
            message={`You have ${formatQuantity(taskCount, "open task")} outside this election.`}
            actionLabel="See all"
            onPressAction={() => navigation.navigate("MyOpenTasks")}
        />
    ) : null;
};

export default OtherElectionTasksNotice;
