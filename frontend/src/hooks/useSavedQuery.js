import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectCurrentCampaign } from "../store/campaigns/slice";
import { getResponseKey, responseSaved, selectSavedResponse } from "../store/savedResponses/slice";
import { useRefetch } from "./useRefetch";

/** Saves `data` on the device, and returns the saved copy while `data` is undefined. */
export const useSavedData = (endpoint, queryArg, data) => {
    const dispatch = useDispatch();
    const key = getResponseKey(endpoint, queryArg);
    const campaignId = useSelector((state) => selectCurrentCampaign(state)?.id);
    const savedData = useSelector((state) => (data ? undefined : selectSavedResponse(state, key)));

    useEffect(() => {
        if (data) {
            dispatch(responseSaved({ key, campaignId, data }));
        }
    }, [dispatch, key, campaignId, data]);

    return data ?? savedData;
};

/** Like `endpoint.useQuery`, but `data` falls back to the last response, across restarts too. */
export const useSavedQuery = (endpoint, queryArg, options) => {
    const query = endpoint.useQuery(queryArg, options);
    const refetch = useRefetch(endpoint, queryArg);
    return { ...query, refetch, data: useSavedData(endpoint, queryArg, query.currentData) };
};
