import { registerRootComponent } from "expo";
import App from "./App";
import { createDeviceServices } from "./src/services";
import { defineBackgroundTask } from "./src/services/backgroundTask";
import { getConfiguredServerUrl } from "./src/services/serverAddress";
import { runBackgroundSync } from "./src/store/notifications/backgroundSync";

const deviceServices = createDeviceServices({ serverUrl: getConfiguredServerUrl() });

defineBackgroundTask(() => runBackgroundSync(deviceServices));
registerRootComponent(() => <App services={deviceServices} />);
