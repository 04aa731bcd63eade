import Toast from "react-native-toast-message";
import { useDispatch } from "react-redux";
import { useServices } from "../../hooks/useServices";
import { enqueueOutreach, undoEntries } from "../../store/outreachQueue/thunks";
import { getTaskMethod } from "../../utils/tasks";
import { showErrorToast, showInfoToast } from "../../utils/toasts";
import { formatVoterName } from "../../utils/voters";

export const UNDO_WINDOW_MS = 5000;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const describeVoters = ([firstVoter, ...otherVoters]) =>
    formatVoterName(firstVoter) + (otherVoters.length > 0 ? ` +${otherVoters.length}` : "");

/**
 * Returns a function that queues one entry per voter and offers Undo. It calls `onWithdrawn` if the
 * entries could not be stored or were undone.
 */
export const useResultRecorder = (task) => {
    const dispatch = useDispatch();
    const { haptics } = useServices();

    const undoResult = async (clientIds, onWithdrawn) => {
        if (await dispatch(undoEntries(clientIds))) {
            onWithdrawn();
        } else {
            showInfoToast("It's too late to undo. You can correct it in the voter's history.");
        }
    };

    const recordResult = async ({ voters, outcome, onWithdrawn, onRetry }) => {
        const { result, supportLevel, label } = outcome;
        const fields = { taskId: task.id, method: getTaskMethod(task), result, supportLevel };
        // A new entry reruns selectors over the whole working set, so the next voter is drawn first.
        await yieldToEventLoop();
        try {
            const drafts = voters.map((voter) => ({ voter, ...fields }));
            const clientIds = await dispatch(enqueueOutreach(drafts, { holdMs: UNDO_WINDOW_MS }));
            haptics.signalSuccess();
            Toast.show({
                type: "success",
                text1: `Saved: ${describeVoters(voters)}, ${label.toLowerCase()}`,
                visibilityTime: UNDO_WINDOW_MS,
                props: {
                    actionLabel: "Undo",
                    onPressAction: () => undoResult(clientIds, onWithdrawn),
                },
            });
        } catch (error) {
            onWithdrawn();
            showErrorToast(error, onRetry);
        }
    };

    return recordResult;
};
