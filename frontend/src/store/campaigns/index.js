import { api } from "../../api";
import { requestSettled } from "../../api/baseApi";
import { showInfoToast } from "../../utils/toasts";
import { campaignAccessEnded } from "./actions";
import {
    campaignsSlice,
    selectCampaigns,
    selectCurrentCampaign,
    selectRemovedCampaigns,
} from "./slice";

/** The list is null before the first response and after a sign-out, which ends no access. */
const findEndedCampaigns = (state, previousState) => {
    const campaigns = selectCampaigns(state);
    const previousCampaigns = selectCampaigns(previousState);
    if (!campaigns || !previousCampaigns) {
        return [];
    }
    return previousCampaigns.filter((previous) => !campaigns.some(({ id }) => id === previous.id));
};

/** With no campaign selected, the picker shows a removal in its own notice. */
const announceEndedAccess = (state, campaign) => {
    if (!selectRemovedCampaigns(state).some(({ id }) => id === campaign.id)) {
        showInfoToast(`${campaign.name} is no longer available`);
    } else if (selectCurrentCampaign(state)) {
        showInfoToast(`${campaign.name}: You were removed from this campaign`);
    }
};

const registerListeners = (startListening) => {
    startListening({
        actionCreator: requestSettled,
        effect: ({ payload: { error } }, { dispatch }) => {
            if (["member_removed", "manager_required"].includes(error?.errorCode)) {
                dispatch(api.util.invalidateTags(["campaigns"]));
            }
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            selectCampaigns(state) !== selectCampaigns(previousState),
        effect: (action, { dispatch, getState, getOriginalState }) => {
            findEndedCampaigns(getState(), getOriginalState()).forEach((campaign) => {
                dispatch(campaignAccessEnded(campaign));
                if (api.endpoints.listCampaigns.matchFulfilled(action)) {
                    announceEndedAccess(getState(), campaign);
                }
            });
        },
    });
};

export const campaignsFeature = { persistedSlices: [campaignsSlice], registerListeners };
