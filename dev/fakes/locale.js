/** Fake of services/locale.js. The initial values do not depend on the host's settings. */
export const createFakeLocale = () => {
    let regionCode = "US";
    let timeZone = "America/New_York";

    return {
        getRegionCode: () => regionCode,
        getTimeZone: () => timeZone,

        setRegionCode: (value) => {
            regionCode = value;
        },
        setTimeZone: (value) => {
            timeZone = value;
        },
    };
};
