import { useState } from "react";
import { useDispatch } from "react-redux";
import { api } from "../api";
import { useRunBulkActionMutation } from "../api/bulkWriteEndpoints";
import { createOfflineError } from "../api/httpClient";
import { fetchUncached } from "../api/uncachedQuery";
import { BULK_ACTION_OPTIONS, buildBulkConfirmation, formatBulkResult } from "../utils/bulkActions";
import { findOption } from "../utils/options";
import { showErrorToast, showInfoToast, showSuccessToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useConfirmation } from "./useConfirmation";

const OFFLINE_ERROR = createOfflineError("Connect to change voters");

/**
 * Returns a function that takes a bulk action, asks with the number of voters that it will change,
 * and runs it; and whether that is in progress. Retry starts again from the count.
 */
export const useBulkAction = (voterFilter) => {
    const dispatch = useDispatch();
    const electionId = useCampaign().election.id;
    const requestConfirmation = useConfirmation();
    const [runBulkAction] = useRunBulkActionMutation();
    const [isRunning, setIsRunning] = useState(false);

    const confirmAndRunAction = async (action) => {
        const option = findOption(BULK_ACTION_OPTIONS, action);
        const queryArg = { ...voterFilter, electionId, action };
        const preview = await dispatch(
            fetchUncached(api.endpoints.previewBulkAction, queryArg),
        ).unwrap();
        const confirmedCount = preview.affectedCount;

        if (confirmedCount === 0) {
            showInfoToast(option.noChangeMessage);
        } else if (await requestConfirmation(buildBulkConfirmation(option, voterFilter, preview))) {
            const bulkActionRequest = { electionId, action, voterFilter, confirmedCount };
            const { affectedCount } = await runBulkAction({ bulkActionRequest }).unwrap();
            showSuccessToast(formatBulkResult(option, affectedCount));
        }
    };

    const startAction = async (action) => {
        setIsRunning(true);
        try {
            await confirmAndRunAction(action);
        } catch (error) {
            const isOffline = error.errorCode === OFFLINE_ERROR.errorCode;
            showErrorToast(isOffline ? OFFLINE_ERROR : error, () => startAction(action));
        } finally {
            setIsRunning(false);
        }
    };

    return [startAction, isRunning];
};
