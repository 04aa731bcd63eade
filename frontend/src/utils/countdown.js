import { countDaysUntil } from "./dates";

/** Returns the two parts of "18 days to go", "Today is election day" or "1 day ago". */
export const getCountdown = (electionDate, today) => {
    const dayCount = countDaysUntil(electionDate, today);
    if (dayCount === 0) {
        return { value: "Today", caption: "is election day" };
    }
    const value = Math.abs(dayCount);
    return { value, caption: `${value === 1 ? "day" : "days"} ${dayCount > 0 ? "to go" : "ago"}` };
};
