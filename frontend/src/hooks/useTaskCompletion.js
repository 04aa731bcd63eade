import { api } from "../api";
import { formatQuantity } from "../utils/text";
import { showSuccessToast } from "../utils/toasts";
import { useConfirmation } from "./useConfirmation";
import { useServerAction } from "./useServerAction";
import { useServices } from "./useServices";

/** Returns the "Mark done" action, which asks first if voters remain, and whether it is running. */
export const useTaskCompletion = ({ taskId, remainingCount, onSuccess }) => {
    const { haptics } = useServices();
    const requestConfirmation = useConfirmation();
    const [completeTask, isCompleting] = useServerAction(api.endpoints.completeTask, {
        offlineMessage: "Connect to mark this task done",
        onSuccess: () => {
            haptics.signalSuccess();
            showSuccessToast("Marked done. Thank you!");
            onSuccess?.();
        },
    });

    const markDone = async () => {
        const isConfirmed =
            remainingCount <= 0 ||
            (await requestConfirmation({
                title: "Finish early?",
                message: `You have ${formatQuantity(remainingCount, "voter")} left. Once you're done, you can't record more results for this task.`,
                confirmLabel: "Finish task",
                cancelLabel: "Keep going",
            }));
        if (isConfirmed) {
            await completeTask({ taskId });
        }
    };

    return [markDone, isCompleting];
};
