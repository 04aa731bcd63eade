import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useListCampaignsQuery } from "../api";
import { campaignSelected, electionSelected, selectCampaigns } from "../store/campaigns/slice";
import { destinationHandled, selectPendingDestination } from "../store/destination/slice";

/** Selects the campaign of the pending destination, and then opens its screen. */
export const usePendingDestination = ({ navigationRef, isReady, userId, campaignId }) => {
    const dispatch = useDispatch();
    const destination = useSelector(selectPendingDestination);
    const campaigns = useSelector(selectCampaigns);
    // This subscription also keeps the campaigns slice current for the whole session.
    const { isFetching } = useListCampaignsQuery(undefined, { skip: !userId });

    useEffect(() => {
        if (!destination || !isReady || !userId) {
            return;
        }
        if (!destination.campaignId || destination.campaignId === campaignId) {
            if (destination.electionId) {
                dispatch(electionSelected(destination.electionId));
            }
            navigationRef.navigate(destination.name, destination.params, destination.options);
            dispatch(destinationHandled());
        } else if (campaigns?.some(({ id }) => id === destination.campaignId)) {
            dispatch(campaignSelected(destination.campaignId));
        } else if (!isFetching) {
            dispatch(destinationHandled());
        }
    }, [dispatch, navigationRef, destination, isReady, userId, campaignId, campaigns, isFetching]);
};
