import { useDispatch } from "react-redux";
import { api } from "../api";
import { removeCachedMatch } from "../api/matchPages";
import { showActionToast, showSuccessToast } from "../utils/toasts";
import { formatVoterName } from "../utils/voters";
import { useServerAction } from "./useServerAction";
import { useServices } from "./useServices";

/** Returns the review actions of `match`. `openVoter` is offered after a confirmation. */
export const useMatchActions = (match, { openVoter }) => {
    const dispatch = useDispatch();
    const { haptics } = useServices();
    const mutationArg = { matchId: match.id };

    const [sendConfirm, isConfirming] = useServerAction(api.endpoints.confirmMatch, {
        offlineMessage: "Connect to claim",
        onSuccess: () => {
            dispatch(removeCachedMatch(match));
            haptics.signalSuccess();
            showActionToast(`You claimed ${formatVoterName(match.voter)}`, {
                actionLabel: "Open",
                onPressAction: openVoter,
            });
        },
    });
    const [sendRestore, isRestoring] = useServerAction(api.endpoints.restoreMatch, {
        offlineMessage: "Connect to restore this match",
        onSuccess: () => {
            dispatch(removeCachedMatch({ ...match, status: "dismissed" }));
            showSuccessToast("Match restored");
        },
    });
    const [sendDismiss, isDismissing] = useServerAction(api.endpoints.dismissMatch, {
        offlineMessage: "Connect to dismiss this match",
        onSuccess: () => {
            dispatch(removeCachedMatch(match));
            showActionToast("Match dismissed", {
                actionLabel: "Undo",
                onPressAction: () => sendRestore(mutationArg),
            });
        },
    });

    return {
        confirmMatch: () => sendConfirm(mutationArg),
        dismissMatch: () => sendDismiss(mutationArg),
        restoreMatch: () => sendRestore(mutationArg),
        isConfirming,
        isDismissing,
        isRestoring,
    };
};
