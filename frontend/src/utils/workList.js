/**
 * The order in which an assignee works through a task. A slot is an item of `selectTaskVoters`:
 * `{ voter, sortIndex, doorIndex, streetSide, isCompleted }`.
 */
import { isContactable } from "./contactRestrictions";
import { isPhoneTaskType } from "./tasks";
import { SUPPORTER_LEVELS } from "./voters";

const hasUsablePhone = ({ voter }) => Boolean(voter.phoneE164) && !voter.phoneRestriction;

/** Keeps the walking order, except that a phone task starts with its priority voters. */
export const buildWorkList = (slots, taskType) => {
    const listedSlots = slots.filter((slot) => slot.isCompleted || isContactable(slot.voter));
    if (!isPhoneTaskType(taskType)) {
        return listedSlots;
    }
    const callableSlots = listedSlots.filter(hasUsablePhone);
    return [
        ...callableSlots.filter((slot) => slot.voter.isPriority),
        ...callableSlots.filter((slot) => !slot.voter.isPriority),
        ...listedSlots.filter((slot) => !hasUsablePhone(slot)),
    ];
};

/** Returns the other uncompleted slots at the door of `slot`. Only a canvass has doors. */
export const findHousemates = (workList, slot, taskType) =>
    taskType === "canvass"
        ? workList.filter(
              (other) => other.doorIndex === slot.doorIndex && other !== slot && !other.isCompleted,
          )
        : [];

/** Returns an uncompleted housemate of `slot`, or the next uncompleted slot, wrapping around. */
export const findNextSlot = (workList, slot, { taskType, excludedVoterIds = new Set() }) => {
    const isEligible = (other) => !other.isCompleted && !excludedVoterIds.has(other.voter.id);
    const slotIndex = workList.indexOf(slot);
    return (
        findHousemates(workList, slot, taskType).find(isEligible) ??
        workList.find((other, index) => index > slotIndex && isEligible(other)) ??
        workList.find(isEligible)
    );
};

/** Returns the slot that follows the most recently completed one. */
export const findResumeSlot = (workList, { taskType, excludedVoterIds = new Set() }) => {
    const completedSlots = workList.filter((slot) => slot.isCompleted);
    if (completedSlots.length === 0) {
        return workList.find((slot) => !excludedVoterIds.has(slot.voter.id));
    }
    const latestSlot = completedSlots.reduce((latest, slot) =>
        Date.parse(slot.voter.lastContactAt) < Date.parse(latest.voter.lastContactAt)
            ? latest
            : slot,
    );
    return findNextSlot(workList, latestSlot, { taskType, excludedVoterIds });
};

export const getSlotResult = (slot) => (slot.isCompleted ? slot.voter.lastResult : null);

export const countCompletedSlots = (slots) => slots.filter((slot) => slot.isCompleted).length;

export const summarizeWork = (workList) => {
    const completedVoters = workList.filter((slot) => slot.isCompleted).map(({ voter }) => voter);
    const reachedVoters = completedVoters.filter((voter) => voter.lastResult === "reached");
    const refusedCount = completedVoters.filter((voter) => voter.lastResult === "refused").length;
    return {
        reachedCount: reachedVoters.length,
        supporterCount: reachedVoters.filter((voter) =>
            SUPPORTER_LEVELS.includes(voter.supportLevel),
        ).length,
        refusedCount,
        notReachedCount: completedVoters.length - reachedVoters.length - refusedCount,
        remainingCount: workList.length - completedVoters.length,
    };
};
