import { registerRootComponent } from "expo";
import App from "./App";
import { createDeviceServices } from "./src/services";
import { defineBackgroundTask } from "./src/services/backgroundTask";
import { getConfiguredServerUrl } from "./src/services/serverAddress";
import { createStore } from "./src/store/createStore";
import { runBackgroundSync } from "./src/store/notifications/backgroundSync";

const deviceServices = createDeviceServices({ serverUrl: getConfiguredServerUrl() });
const store = createStore(deviceServices);

defineBackgroundTask(() => runBackgroundSync(deviceServices));
registerRootComponent(() => <App services={deviceServices} store={store} />);
