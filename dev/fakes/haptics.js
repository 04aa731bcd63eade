/** Fake of services/haptics.js. `signals` records "success" and "selection" in order. */
export const createFakeHaptics = () => {
    const signals = [];

    return {
        signalSuccess: () => {
            signals.push("success");
        },
        signalSelection: () => {
            signals.push("selection");
        },

        signals,
    };
};
