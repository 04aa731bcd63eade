import { useStore } from "react-redux";
import { selectIsOnline } from "../store/device/slice";
import { selectQueuedEntries } from "../store/outreachQueue/selectors";
import { holdEnded } from "../store/outreachQueue/slice";
import { flushOutreachQueue } from "../store/outreachQueue/thunks";
import { formatQuantity } from "../utils/text";
import { useConfirmation } from "./useConfirmation";

/**
 * Returns the check to await before signing out, leaving a campaign or deleting the account. It
 * sends the queue, warns about the entries that are left, and resolves to whether to continue.
 * `consequence` is a sentence that tells the user what will happen to those entries.
 * @returns {(options: { campaignId?: string, consequence: string }) => Promise<boolean>}
 */
export const useUnsentEntryCheck = () => {
    const { dispatch, getState } = useStore();
    const requestConfirmation = useConfirmation();

    return async ({ campaignId, consequence }) => {
        dispatch(holdEnded());
        const attempt = dispatch(flushOutreachQueue());
        // Offline, the attempt can take until its timeout, so the warning does not wait for it.
        if (selectIsOnline(getState())) {
            await attempt;
        }

        const unsentCount = selectQueuedEntries(getState()).filter(
            (entry) => !campaignId || entry.campaignId === campaignId,
        ).length;
        if (unsentCount === 0) {
            return true;
        }
        return requestConfirmation({
            title: `${formatQuantity(unsentCount, "entry hasn't", "entries haven't")} been sent`,
            message: consequence,
            confirmLabel: "Continue",
            isDestructive: true,
        });
    };
};
