import { useDispatch } from "react-redux";
import { useDeferredRefetch } from "../../hooks/useDeferredRefetch";
import { useServices } from "../../hooks/useServices";
import { enqueueOutreach, undoEntries } from "../../store/outreachQueue/thunks";
import { yieldToEventLoop } from "../../utils/eventLoop";
import { getTaskMethod } from "../../utils/tasks";
import { showActionToast, showErrorToast, showInfoToast } from "../../utils/toasts";
import { formatVoterName } from "../../utils/voters";

export const UNDO_WINDOW_MS = 5000;

const describeVoters = ([firstVoter, ...otherVoters]) =>
    formatVoterName(firstVoter) + (otherVoters.length > 0 ? ` +${otherVoters.length}` : "");

/**
 * Returns a function that queues one entry per voter and offers Undo. It calls `onWithdrawn` if the
 * entries could not be stored or were undone.
 */
export const useResultRecorder = (task) => {
    const dispatch = useDispatch();
    const { haptics } = useServices();
    useDeferredRefetch();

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
            showActionToast(`Saved: ${describeVoters(voters)}, ${label.toLowerCase()}`, {
                actionLabel: "Undo",
                onPressAction: () => undoResult(clientIds, onWithdrawn),
                visibilityTime: UNDO_WINDOW_MS,
            });
        } catch (error) {
            onWithdrawn();
            showErrorToast(error, onRetry);
        }
    };

    return recordResult;
};
