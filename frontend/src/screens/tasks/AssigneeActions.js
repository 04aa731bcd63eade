import { useNavigation } from "@react-navigation/native";
import { api, useStartTaskMutation } from "../../api";
import { ActionButton, ButtonRow } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useLocalProgress } from "../../hooks/useLocalProgress";
import { useServerAction } from "../../hooks/useServerAction";
import { useTaskCompletion } from "../../hooks/useTaskCompletion";
import { findAssignment } from "../../utils/tasks";

/** The detail's footer for a user with an unfinished assignment. */
const AssigneeActions = ({ task }) => {
    const taskId = task.id;
    const navigation = useNavigation();
    const { user } = useCampaign();
    const { status, voterCount, completedCount } = findAssignment(useLocalProgress(task), user.id);
    const remainingCount = voterCount - completedCount;
    const isOpen = status === "open";
    const isMarkDonePrimary = !isOpen && remainingCount === 0;

    const [markDone, isCompleting] = useTaskCompletion({ taskId, remainingCount });
    const [startInBackground] = useStartTaskMutation();
    const [startTask, isStarting] = useServerAction(api.endpoints.startTask, {
        offlineMessage: "Connect to start this task",
    });

    const openWorkScreen = () => {
        if (isOpen) {
            // A failure needs no message, because the first entry also starts the task.
            startInBackground({ taskId });
        }
        navigation.navigate("TaskWork", { taskId });
    };

    return (
        <ButtonRow>
            <ActionButton
                variant={isMarkDonePrimary ? "primary" : "outlined"}
                isLoading={isCompleting}
                onPress={markDone}
            >
                Mark done
            </ActionButton>
            {remainingCount > 0 ? (
                <ActionButton onPress={openWorkScreen}>
                    {isOpen ? "Start" : "Continue"}
                </ActionButton>
            ) : null}
            {voterCount === 0 ? (
                // The button stays after a start, so that a second tap cannot reach "Mark done".
                <ActionButton
                    variant={isOpen ? "primary" : "tonal"}
                    disabled={!isOpen}
                    isLoading={isStarting}
                    onPress={() => startTask({ taskId })}
                >
                    {isOpen ? "Start" : "Started"}
                </ActionButton>
            ) : null}
        </ButtonRow>
    );
};

export default AssigneeActions;
