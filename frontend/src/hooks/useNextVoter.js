import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual, useSelector } from "react-redux";
import { selectSavedCampaignVoters, selectWorkingSetStatus } from "../store/workingSet/selectors";
import { findNextVoter } from "../utils/nextVoter";
import { useCampaign } from "./useCampaign";

const selectNextVoter = createSelector(
    [selectSavedCampaignVoters, (state, userId) => userId, (state, userId, today) => today],
    (voters, userId, today) => findNextVoter(voters, { userId, today }),
);

/** `isKnown` is false until the working set is loaded. */
export const useNextVoter = () => {
    const { user, today } = useCampaign();
    const isKnown = useSelector((state) => selectWorkingSetStatus(state).isLoaded);
    const suggestion = useSelector((state) => selectNextVoter(state, user.id, today), shallowEqual);
    return { isKnown, suggestion };
};
