import { useEffect, useState } from "react";
import {
    BACKGROUND_MINUTES,
    deliverScriptedNotification,
    simulateBackgroundPeriod,
} from "./deviceEvents";
import { DEVICE_SETTINGS, saveSetting } from "./deviceSettings";

// The app also changes the fakes, and they emit no change events.
const POLL_INTERVAL_MS = 300;

const readDeviceState = async (services) => {
    const entries = await Promise.all(
        DEVICE_SETTINGS.map(async ({ name, getValue }) => [name, await getValue(services)]),
    );
    const lastNotification = services.push.presentedNotifications.at(-1);
    return { ...Object.fromEntries(entries), lastNotification };
};

const DeviceControls = ({ services }) => {
    const [deviceState, setDeviceState] = useState(null);

    useEffect(() => {
        const refreshState = () => readDeviceState(services).then(setDeviceState);
        refreshState();
        const intervalId = setInterval(refreshState, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [services]);

    if (!deviceState) {
        return null;
    }
    const { lastNotification, pushPermission } = deviceState;

    const changeSetting = (setting, value) => {
        saveSetting(services, setting, value);
        setDeviceState({ ...deviceState, [setting.name]: value });
    };

    return (
        <div style={styles.grid}>
            {DEVICE_SETTINGS.map((setting) => (
                <label key={setting.name} style={styles.field}>
                    {setting.label}
                    <select
                        value={deviceState[setting.name]}
                        onChange={(event) => changeSetting(setting, event.target.value)}
                        style={styles.control}
                    >
                        {setting.values.map((value) => (
                            <option key={value}>{value}</option>
                        ))}
                    </select>
                </label>
            ))}
            <button onClick={() => simulateBackgroundPeriod(services)} style={styles.control}>
                Background for {BACKGROUND_MINUTES} minutes
            </button>
            <button
                title="Needs the push permission"
                disabled={pushPermission !== "granted"}
                onClick={() => deliverScriptedNotification(services)}
                style={styles.control}
            >
                Send a notification
            </button>
            {lastNotification ? (
                <button
                    onClick={() => services.push.openNotification(lastNotification)}
                    style={{ ...styles.control, ...styles.fullRow }}
                >
                    Open “{lastNotification.title}: {lastNotification.body}”
                </button>
            ) : null}
        </div>
    );
};

const styles = {
    grid: {
        alignItems: "end",
        display: "grid",
        gap: 8,
        gridTemplateColumns: "repeat(auto-fit, minmax(140px, 1fr))",
        padding: "4px 12px 12px",
    },
    field: { display: "grid", gap: 2 },
    control: { font: "inherit", minHeight: 28 },
    fullRow: { gridColumn: "1 / -1" },
};

export default DeviceControls;
