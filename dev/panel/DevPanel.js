import { useState } from "react";
import DeviceControls from "./DeviceControls";

/** A collapsible bar for the browser preview. It takes space from the app, and never overlaps it. */
const DevPanel = ({ services }) => {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <details onToggle={(event) => setIsOpen(event.currentTarget.open)} style={styles.panel}>
            <summary style={styles.summary}>Simulated device</summary>
            {isOpen ? <DeviceControls services={services} /> : null}
        </details>
    );
};

const styles = {
    panel: {
        background: "Canvas",
        color: "CanvasText",
        colorScheme: "dark",
        font: "12px system-ui, sans-serif",
    },
    summary: { cursor: "pointer", padding: "5px 12px" },
};

export default DevPanel;
