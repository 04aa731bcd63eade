import { sendSessionRequest, SESSION_CHANGED_ERROR } from "../../api/baseApi";
import { NETWORK_ERROR } from "../../api/httpClient";
import { selectUserId } from "../session/slice";
import { createSingleFlightThunk } from "../singleFlight";
import { fitVotersToBudget } from "./budget";
import {
    downloadFailed,
    downloadFinished,
    downloadStarted,
    voterUpdateFailed,
    voterUpdateFinished,
    voterUpdateStarted,
    workingSetInvalidated,
} from "./slice";

const MAX_VOTER_IDS_PER_REQUEST = 100;

const isSessionChange = (error) => error.errorCode === SESSION_CHANGED_ERROR.errorCode;

/** Resolves to a WorkingSetPage, or rejects with a RequestError. */
const fetchPage = (params) => async (dispatch, getState, services) => {
    const { data, error } = await sendSessionRequest(
        { url: "/working-set", params },
        { dispatch, getState, extra: services },
    );
    // JSON without `items` comes from a captive portal.
    return data?.items ? data : Promise.reject(error ?? NETWORK_ERROR);
};

/** Resolves to the payload of `downloadFinished`. */
const fetchAllPages = (knownVersion) => async (dispatch) => {
    let page = await dispatch(fetchPage({ knownVersion }));
    const { version, isUnchanged, omittedVoterCount = 0 } = page;
    const savedAt = new Date().toISOString();
    if (isUnchanged) {
        return { version, metadata: { savedAt } };
    }

    const allVoters = [...page.items];
    while (page.nextCursor) {
        page = await dispatch(fetchPage({ cursor: page.nextCursor }));
        allVoters.push(...page.items);
    }
    const voters = fitVotersToBudget(allVoters);
    const overBudgetCount = allVoters.length - voters.length;
    return {
        voters,
        version,
        metadata: { savedAt, omittedVoterCount: omittedVoterCount + overBudgetCount },
    };
};

/** The saved copy is replaced only after the last page, so a failure leaves it complete. */
const downloadWorkingSet = () => async (dispatch, getState) => {
    dispatch(downloadStarted());
    try {
        dispatch(downloadFinished(await dispatch(fetchAllPages(getState().workingSet.version))));
        return {};
    } catch (error) {
        dispatch(downloadFailed(error));
        return { error };
    }
};

const updateVoters = (voterIds) => async (dispatch) => {
    try {
        for (let index = 0; index < voterIds.length; index += MAX_VOTER_IDS_PER_REQUEST) {
            const batchIds = voterIds.slice(index, index + MAX_VOTER_IDS_PER_REQUEST);
            dispatch(voterUpdateStarted(batchIds));
            const page = await dispatch(fetchPage({ voterId: batchIds }));
            dispatch(voterUpdateFinished({ voterIds: batchIds, voters: page.items }));
        }
        return {};
    } catch (error) {
        dispatch(voterUpdateFailed(isSessionChange(error) ? [] : voterIds));
        return { error };
    }
};

const fetchStaleData = createSingleFlightThunk(async (dispatch, getState) => {
    if (!selectUserId(getState())) {
        return {};
    }
    const result = getState().workingSet.isStale ? await dispatch(downloadWorkingSet()) : {};
    const { staleVoterIds } = getState().workingSet;
    return result.error || staleVoterIds.length === 0
        ? result
        : dispatch(updateVoters(staleVoterIds));
});

/** Fetches whatever has been invalidated. Resolves to `{ error }`. */
export const syncWorkingSet = () => async (dispatch) => {
    const result = await dispatch(fetchStaleData);
    // The first dispatch may have joined a run that began before the latest invalidation.
    return result.error && !isSessionChange(result.error) ? result : dispatch(fetchStaleData);
};

/** Downloads the whole working set. Resolves to `{ error }`, like a query's `refetch`. */
export const refreshWorkingSet = () => (dispatch) => {
    dispatch(workingSetInvalidated({ forcesDownload: true }));
    return dispatch(syncWorkingSet());
};
