/** A calendar date is a "yyyy-MM-dd" string, so it never shifts with the device's time zone. */
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

const RELATIVE_DAY_NAMES = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };
const DAYS_PER_WEEK = 7;
// The no-break space keeps a time on one line.
const TIME_PATTERN = "h:mm\u00a0a";

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const dateFormatsByTimeZone = {};

const createDateFormat = (timeZone) => {
    const options = { year: "numeric", month: "2-digit", day: "2-digit" };
    try {
        return new Intl.DateTimeFormat("en-US", { ...options, timeZone });
    } catch {
        // An older phone rejects a recent `timeZone`, such as "Europe/Kyiv". Use the device's own.
        return new Intl.DateTimeFormat("en-US", options);
    }
};

/** Returns the calendar date of `instant` in `timeZone`. */
export const getCalendarDate = (instant, timeZone) => {
    dateFormatsByTimeZone[timeZone] ??= createDateFormat(timeZone);
    const [month, day, year] = dateFormatsByTimeZone[timeZone].format(instant).split("/");
    return `${year}-${month}-${day}`;
};

export const getToday = (timeZone) => getCalendarDate(new Date(), timeZone);

export const addCalendarDays = (date, dayCount) =>
    format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");

/** The result is negative if `date` is before `today`. */
export const countDaysUntil = (date, today) =>
    differenceInCalendarDays(parseISO(date), parseISO(today));

const formatWithYearIfNeeded = (isoText, pattern) => {
    const date = parseISO(isoText);
    return format(date, isThisYear(date) ? pattern : `${pattern}, yyyy`);
};

/** "Tuesday, November 2" */
export const formatLongDate = (date) => formatWithYearIfNeeded(date, "EEEE, MMMM d");

/** "Nov 2" */
export const formatShortDate = (date) => formatWithYearIfNeeded(date, "MMM d");

/** "yesterday", "today", "tomorrow", a weekday within the next week, or "Nov 2" */
export const formatRelativeDate = (date, today) => {
    const dayCount = countDaysUntil(date, today);
    if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
        return format(parseISO(date), "EEEE");
    }
    return RELATIVE_DAY_NAMES[dayCount] ?? formatShortDate(date);
};

/** "today, 4:12 PM", "yesterday, 4:12 PM" or "Oct 9", in the device's time zone. */
export const formatTimestamp = (timestamp) => {
    const instant = parseISO(timestamp);
    const dayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, new Date())];
    return dayName ? `${dayName}, ${format(instant, TIME_PATTERN)}` : formatShortDate(timestamp);
};

/** "Tue" */
export const formatWeekday = (date) => format(parseISO(date), "EEE");

/** `formatRelativeDate` for the day on which `timestamp` falls in `timeZone`. */
export const formatRelativeDay = (timestamp, timeZone) =>
    formatRelativeDate(getCalendarDate(new Date(timestamp), timeZone), getToday(timeZone));
