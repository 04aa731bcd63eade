/** An outcome is what one tap records: `{ result, supportLevel, label }`. */
import { findOption } from "../../utils/options";
import { OUTREACH_RESULT_OPTIONS } from "../../utils/outreach";
import { SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";

const createOutcome = (result) => ({
    result,
    label: findOption(OUTREACH_RESULT_OPTIONS, result).label,
});

export const NO_ANSWER = createOutcome("no_answer");
export const WRONG_NUMBER = createOutcome("wrong_number");
export const TEXT_SENT = { result: "left_message", label: "Text sent" };
const LEFT_MESSAGE = createOutcome("left_message");
const REFUSED = createOutcome("refused");

const MAIN_OUTCOMES_BY_TASK_TYPE = {
    calls: [NO_ANSWER, LEFT_MESSAGE, REFUSED],
    texts: [TEXT_SENT, NO_ANSWER, REFUSED],
};

/** The first outcome is the most frequent one. */
export const getMainOutcomes = (taskType) =>
    MAIN_OUTCOMES_BY_TASK_TYPE[taskType] ?? [NO_ANSWER, REFUSED];

export const createReachedOutcome = (supportLevel) => ({
    result: "reached",
    supportLevel,
    label: findOption(SUPPORT_LEVEL_OPTIONS, supportLevel).label,
});
