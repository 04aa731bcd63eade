import { getAllCountries, getCountry, getTimezone } from "countries-and-timezones";
import { isSupportedCountry } from "libphonenumber-js";

/** The server accepts only countries that have a phone numbering plan. */
const isSelectableRegion = (regionCode) =>
    Boolean(regionCode && getCountry(regionCode)) && isSupportedCountry(regionCode);

const getCanonicalTimeZone = (timeZone) => getTimezone(timeZone)?.aliasOf ?? timeZone;

const listCountryTimeZones = (regionCode) => getCountry(regionCode)?.timezones ?? [];

export const getCountryName = (regionCode) => getCountry(regionCode)?.name ?? regionCode;

export const listCountryOptions = () => {
    const { compare } = new Intl.Collator("en");
    return Object.values(getAllCountries())
        .filter(({ id }) => isSelectableRegion(id))
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort((first, second) => compare(first.label, second.label));
};

/** "New York (UTC-05:00)". The offset is that of standard time. */
export const formatTimeZone = (timeZone) => {
    const city = timeZone.split("/").pop().replaceAll("_", " ");
    const details = getTimezone(timeZone);
    if (!details) {
        return city;
    }
    const offset = `UTC${details.utcOffsetStr}`;
    return details.countries.length > 0 ? `${city} (${offset})` : offset;
};

/**
 * Returns the country's time zones and `extraTimeZones`, from east to west. An alias such as
 * Europe/Oslo replaces its canonical zone, and of two aliases the later one is kept.
 */
export const listTimeZoneOptions = (regionCode, extraTimeZones) => {
    const timeZones = [...listCountryTimeZones(regionCode), ...extraTimeZones.filter(Boolean)];
    const timeZonesByCanonicalName = new Map(
        timeZones.map((timeZone) => [getCanonicalTimeZone(timeZone), timeZone]),
    );
    const getOffset = ({ value }) => getTimezone(value)?.utcOffset ?? 0;
    return [...timeZonesByCanonicalName.values()]
        .map((timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) }))
        .sort(
            (first, second) =>
                getOffset(second) - getOffset(first) || first.label.localeCompare(second.label),
        );
};

/** Returns `preferredTimeZone` if the country uses it, else the country's only zone, else "". */
export const proposeTimeZone = (regionCode, preferredTimeZone) => {
    const timeZones = listCountryTimeZones(regionCode);
    if (timeZones.includes(getCanonicalTimeZone(preferredTimeZone))) {
        return preferredTimeZone;
    }
    return timeZones.length === 1 ? timeZones[0] : "";
};

/**
 * Converts the device's settings to form values, with "" where the user must choose. A device can
 * report no region, an area such as "419", or an offset such as "GMT+05:30". An alias is kept,
 * because an older device may not know its canonical name.
 */
export const proposeRegionSettings = ({ regionCode: deviceRegionCode, timeZone }) => {
    const details = getTimezone(timeZone);
    const regionCode = [deviceRegionCode, details?.countries[0]].find(isSelectableRegion) ?? "";
    return { regionCode, timeZone: details ? timeZone : proposeTimeZone(regionCode, "") };
};
