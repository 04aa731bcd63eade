import { useNavigation } from "@react-navigation/native";
import { ActionButton } from "../../components";
import { useTaskCompletion } from "../../hooks/useTaskCompletion";

/** The footer of WorkSummary. */
const SummaryActions = ({ taskId, skippedCount, unsavedCount, onRevisitSkipped }) => {
    const navigation = useNavigation();
    const [markDone, isCompleting] = useTaskCompletion({
        taskId,
        remainingCount: skippedCount + unsavedCount,
        onSuccess: () => navigation.popTo("TaskDetail", { taskId }),
    });

    return (
        <>
            <ActionButton isLoading={isCompleting} onPress={markDone}>
                Mark done
            </ActionButton>
            {skippedCount > 0 ? (
                <ActionButton variant="outlined" onPress={onRevisitSkipped}>
                    Go back to skipped voters
                </ActionButton>
            ) : null}
        </>
    );
};

export default SummaryActions;
