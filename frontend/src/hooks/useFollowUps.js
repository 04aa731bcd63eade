import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual, useSelector } from "react-redux";
import { selectSavedVoters } from "../store/workingSet/selectors";
import { listFollowUps } from "../utils/nextVoter";
import { useCampaign } from "./useCampaign";

const selectFollowUps = createSelector([selectSavedVoters], listFollowUps);

/** Returns the selected election's voters that the user must follow up with, earliest first. */
export const useFollowUps = () => {
    const { election } = useCampaign();
    return useSelector((state) => selectFollowUps(state, election?.id), shallowEqual);
};
