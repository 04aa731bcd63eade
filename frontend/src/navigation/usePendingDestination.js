import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useListCampaignsQuery } from "../api";
import { campaignSelected, electionSelected, selectCampaigns } from "../store/campaigns/slice";
import { destinationHandled, selectPendingDestination } from "../store/destination/slice";

/**
 * Selects the campaign of the pending destination, and then opens its screen. `stackDepth` is 0
 * until the navigator is ready.
 */
export const usePendingDestination = ({ navigationRef, stackDepth, userId, campaignId }) => {
    const dispatch = useDispatch();
    const destination = useSelector(selectPendingDestination);
    const campaigns = useSelector(selectCampaigns);
    // This subscription also keeps the campaigns slice current for the whole session.
    const { isFetching } = useListCampaignsQuery(undefined, { skip: !userId });

    useEffect(() => {
        if (!destination || stackDepth === 0 || !userId) {
            return;
        }
        if (!destination.campaignId || destination.campaignId === campaignId) {
            if (destination.electionId) {
                dispatch(electionSelected(destination.electionId));
            }
            destination.parentRoutes?.forEach((route) =>
                navigationRef.navigate(route.name, route.params),
            );
            navigationRef.navigate(destination.name, destination.params, destination.options);
            dispatch(destinationHandled());
        } else if (campaigns?.some(({ id }) => id === destination.campaignId)) {
            // Selecting a campaign unmounts every screen. Close them first, so that a form with
            // unsaved changes can ask.
            if (stackDepth > 1) {
                navigationRef.dispatch(StackActions.popToTop());
            } else {
                dispatch(campaignSelected(destination.campaignId));
            }
        } else if (!isFetching) {
            dispatch(destinationHandled());
        }
    }, [
        dispatch,
        navigationRef,
        destination,
        stackDepth,
        userId,
        campaignId,
        campaigns,
        isFetching,
    ]);
};
