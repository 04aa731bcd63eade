import { api } from "../../api";
import { requestSettled } from "../../api/baseApi";
import { campaignAccessEnded } from "./actions";
import { campaignsSlice, selectCampaigns } from "./slice";

const registerListeners = (startListening) => {
    startListening({
        actionCreator: requestSettled,
        effect: ({ payload: { error } }, { dispatch }) => {
            if (error?.errorCode === "member_removed") {
                dispatch(api.util.invalidateTags(["campaigns"]));
            }
        },
    });
    startListening({
        matcher: api.endpoints.listCampaigns.matchFulfilled,
        effect: ({ payload }, { dispatch, getOriginalState }) => {
            const currentIds = payload.items.map(({ id }) => id);
            (selectCampaigns(getOriginalState()) ?? [])
                .filter(({ id }) => !currentIds.includes(id))
                .forEach((campaign) => dispatch(campaignAccessEnded(campaign)));
        },
    });
};

export const campaignsFeature = { persistedSlices: [campaignsSlice], registerListeners };
