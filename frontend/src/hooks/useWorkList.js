import { createSelector } from "@reduxjs/toolkit";
import { selectTaskVoters } from "../store/workingSet/selectors";
import { buildWorkList } from "../utils/workList";
import { useFocusedSelector } from "./useFocusedSelector";

const selectWorkList = createSelector(
    [selectTaskVoters, (state, taskId, taskType) => taskType],
    buildWorkList,
);

/** Returns the user's voters of `task` that are saved on the device, in working order. */
export const useWorkList = (task) =>
    useFocusedSelector((state) => selectWorkList(state, task.id, task.type));
