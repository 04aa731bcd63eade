/** The events of the fake device that the dev panel can trigger. */

export const BACKGROUND_MINUTES = 6;
const RETURN_DELAY_MS = 500;

const SCRIPTED_NOTIFICATION = {
    title: "New task",
    body: "A scripted notification from the dev panel",
    data: { destination: { name: "MyOpenTasks" } },
};

/** Backdates the move to the background, so that the clock is correct again on the return. */
export const simulateBackgroundPeriod = ({ appState }) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() - BACKGROUND_MINUTES * 60_000;
    try {
        appState.setState("background");
    } finally {
        Date.now = getRealTime;
    }
    setTimeout(() => appState.setState("active"), RETURN_DELAY_MS);
};

export const deliverScriptedNotification = async ({ crypto, push }) => {
    const notification = { ...SCRIPTED_NOTIFICATION, id: crypto.createUuid() };
    await push.presentNotification(notification);
    push.emitNotification(notification);
};
