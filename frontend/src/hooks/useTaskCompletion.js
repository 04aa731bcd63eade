import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { api } from "../api";
import { selectIsOnline } from "../store/device/slice";
import { holdEnded } from "../store/outreachQueue/slice";
import { flushOutreachQueue } from "../store/outreachQueue/thunks";
import { formatQuantity } from "../utils/text";
import { showSuccessToast } from "../utils/toasts";
import { useConfirmation } from "./useConfirmation";
import { useServerAction } from "./useServerAction";
import { useServices } from "./useServices";

/** Returns the "Mark done" action, which asks first if voters remain, and whether it is running. */
export const useTaskCompletion = ({ taskId, remainingCount, onSuccess }) => {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const [isFlushing, setIsFlushing] = useState(false);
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

    // Network latency could otherwise date the last entry after the assignment's end, and the
    // server would refuse it.
    const sendQueuedEntries = async () => {
        setIsFlushing(true);
        dispatch(holdEnded());
        await dispatch(flushOutreachQueue());
        setIsFlushing(false);
    };

    const markDone = async () => {
        const isConfirmed =
            remainingCount <= 0 ||
            (await requestConfirmation({
                title: "Finish early?",
                message: `You have ${formatQuantity(remainingCount, "voter")} left. Once you're done, you can't record more results for this task.`,
                confirmLabel: "Finish task",
                cancelLabel: "Keep going",
            }));
        if (!isConfirmed) {
            return;
        }
        if (isOnline) {
            await sendQueuedEntries();
        }
        await completeTask({ taskId });
    };

    return [markDone, isFlushing || isCompleting];
};
