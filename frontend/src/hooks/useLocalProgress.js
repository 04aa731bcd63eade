import { createSelector } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { selectUserId } from "../store/session/slice";
import { selectTaskVoters } from "../store/workingSet/selectors";
import { applyLocalProgress, hasUnfinishedAssignment } from "../utils/tasks";
import { countCompletedSlots } from "../utils/workList";
import { useFocusedSelector } from "./useFocusedSelector";

const selectCompletedCount = createSelector([selectTaskVoters], countCompletedSlots);

/** Returns `task` with the user's queued entries counted in its progress and status. */
export const useLocalProgress = (task) => {
    const userId = useSelector(selectUserId);
    const completedCount = useFocusedSelector((state) =>
        hasUnfinishedAssignment(task, userId) ? selectCompletedCount(state, task.id) : 0,
    );
    return applyLocalProgress(task, userId, completedCount);
};
