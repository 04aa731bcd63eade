import { useSelector } from "react-redux";
import { createOfflineError, isConnectionError } from "../api/httpClient";
import { selectIsOnline } from "../store/device/slice";
import { showErrorToast } from "../utils/toasts";

/**
 * Runs a mutation from a button. A failure shows a toast with Retry. While offline, the toast
 * appears at once, and its Retry sends the request regardless.
 * @param {object} endpoint A mutation of `api.endpoints`.
 * @param {object} options
 * @param {string} options.offlineMessage For example "Connect to claim".
 * @param {(data: *, mutationArg: *) => void} [options.onSuccess]
 * @returns {[(mutationArg: *) => Promise<void>, boolean]} The action, and whether it is running.
 */
export const useServerAction = (endpoint, { offlineMessage, onSuccess }) => {
    const [triggerMutation, { isLoading }] = endpoint.useMutation();
    const isOnline = useSelector(selectIsOnline);
    const offlineError = createOfflineError(offlineMessage);

    const sendMutation = async (mutationArg) => {
        const { data, error } = await triggerMutation(mutationArg);
        if (error) {
            const displayedError = isConnectionError(error) ? offlineError : error;
            showErrorToast(displayedError, () => sendMutation(mutationArg));
        } else {
            onSuccess?.(data, mutationArg);
        }
    };

    const runAction = async (mutationArg) => {
        if (isOnline) {
            await sendMutation(mutationArg);
        } else {
            showErrorToast(offlineError, () => sendMutation(mutationArg));
        }
    };

    return [runAction, isLoading];
};
