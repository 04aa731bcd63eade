import { useState } from "react";
import { findNextSlot, findResumeSlot } from "../../utils/workList";

const INITIAL_POSITION = { voterId: null, advancesOnCompletion: false, visitedVoterIds: new Set() };

const getVoterIds = (slots) => slots.map(({ voter }) => voter.id);

/**
 * Tracks the voter on screen by ID, so that a live update of `workList` cannot replace them in
 * mid-conversation. `currentSlot` is undefined once every voter is completed or skipped.
 */
export const useWorkPosition = (workList, taskType) => {
    const [position, setPosition] = useState(INITIAL_POSITION);
    const { visitedVoterIds } = position;

    const moveToSlot = (slot, newVisitedVoterIds = visitedVoterIds) =>
        setPosition({
            ...INITIAL_POSITION,
            voterId: slot?.voter.id,
            visitedVoterIds: newVisitedVoterIds,
        });

    let currentSlot = workList.find(({ voter }) => voter.id === position.voterId);
    if (!currentSlot || (position.advancesOnCompletion && currentSlot.isCompleted)) {
        currentSlot = findResumeSlot(workList, { taskType, excludedVoterIds: visitedVoterIds });
        if (currentSlot) {
            moveToSlot(currentSlot);
        }
    }

    const advancePastSlots = (slots, { isRecorded }) => {
        const excludedVoterIds = new Set([...visitedVoterIds, ...getVoterIds(slots)]);
        const nextSlot = findNextSlot(workList, currentSlot, { taskType, excludedVoterIds });
        if (nextSlot || !isRecorded) {
            moveToSlot(nextSlot, excludedVoterIds);
        } else {
            // The summary waits for the last entry, which it would otherwise count as skipped.
            setPosition({
                ...position,
                advancesOnCompletion: true,
                visitedVoterIds: excludedVoterIds,
            });
        }
    };

    return {
        currentSlot,
        moveToSlot: (slot) => moveToSlot(slot),
        advancePastSlots,
        /** Returns to the position of this render, for Undo. */
        restorePosition: () => moveToSlot(currentSlot),
        /** Advances when another screen records an entry for the current voter. */
        advanceOnCompletion: () =>
            setPosition({ ...position, advancesOnCompletion: !currentSlot.isCompleted }),
        revisitSkippedVoters: () =>
            moveToSlot(
                workList.find((slot) => !slot.isCompleted),
                new Set(),
            ),
    };
};
