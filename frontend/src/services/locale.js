import { getCalendars, getLocales } from "expo-localization";

export const locale = {
    /** @returns {string | null} The device's region, such as "US"; null when it has none. */
    getRegionCode: () => getLocales()[0].regionCode || null,

    /** @returns {string} The device's IANA time zone, such as "America/Chicago". */
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
