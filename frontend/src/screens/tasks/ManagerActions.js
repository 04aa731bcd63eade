import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { api } from "../../api";
import { HeaderAction, OverflowMenu } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useServerAction } from "../../hooks/useServerAction";
import { electionSelected } from "../../store/campaigns/slice";
import { isTaskUnfinished } from "../../utils/tasks";
import { showSuccessToast } from "../../utils/toasts";

const CANCEL_DIALOG = {
    title: "Cancel this task?",
    message: "Volunteers can't work on it anymore. The results they logged are kept.",
    confirmLabel: "Cancel task",
    cancelLabel: "Keep task",
    isDestructive: true,
};

/** The detail's header actions: edit and cancel. */
const ManagerActions = ({ task }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const [cancelTask] = useServerAction(api.endpoints.cancelTask, {
        offlineMessage: "Connect to cancel this task",
        onSuccess: () => showSuccessToast("Task cancelled"),
    });

    const openForm = () => {
        // The form offers the voters and precincts of the selected election.
        dispatch(electionSelected(task.electionId));
        navigation.navigate("TaskForm", { taskId: task.id });
    };

    const confirmCancellation = async () => {
        if (await requestConfirmation(CANCEL_DIALOG)) {
            await cancelTask({ taskId: task.id });
        }
    };

    return (
        <>
            <HeaderAction icon="pencil-outline" label="Edit task" onPress={openForm} />
            <OverflowMenu
                items={[
                    isTaskUnfinished(task) && {
                        title: "Cancel task",
                        icon: "close-circle-outline",
                        isDestructive: true,
                        onPress: confirmCancellation,
                    },
                ]}
            />
        </>
    );
};

export default ManagerActions;
