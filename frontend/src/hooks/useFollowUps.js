import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual, useSelector } from "react-redux";
import { selectSavedCampaignVoters } from "../store/workingSet/selectors";
import { listFollowUps } from "../utils/nextVoter";

const selectFollowUps = createSelector([selectSavedCampaignVoters], listFollowUps);

/** Returns the campaign's voters that the user must follow up with, earliest first. */
export const useFollowUps = () => useSelector(selectFollowUps, shallowEqual);
