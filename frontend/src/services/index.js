import { appState } from "./appState";
import { backgroundTask } from "./backgroundTask";
import { biometrics } from "./biometrics";
import { contacts } from "./contacts";
import { crypto } from "./crypto";
import { DatePicker } from "./DatePicker";
import { createFileService } from "./files";
import { haptics } from "./haptics";
import { links } from "./links";
import { locale } from "./locale";
import { createNetworkService } from "./network";
import { phone } from "./phone";
import { createPushService } from "./push";
import { screenPrivacy } from "./screenPrivacy";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { createSplashScreenService } from "./splashScreen";
import { storage } from "./storage";

/**
 * Creates the `services` object that `App` takes. Each module documents its own interface. Call it
 * once per process: it configures NetInfo and notifications, deletes cached files and keeps the
 * splash screen visible.
 *
 * @param {{ serverUrl: string }} options The API's base URL, without a trailing slash.
 */
export const createDeviceServices = ({ serverUrl }) => ({
    serverUrl,
    // The global fetch rejects the { uri, name, type } upload part; XMLHttpRequest streams it.
    httpAdapter: "xhr",
    openSocket: (url) => new WebSocket(url),
    appState,
    backgroundTask,
    biometrics,
    contacts,
    crypto,
    DatePicker,
    files: createFileService(),
    haptics,
    links,
    locale,
    network: createNetworkService({ serverUrl }),
    phone,
    push: createPushService(),
    screenPrivacy,
    secureStorage,
    sharing,
    splashScreen: createSplashScreenService(),
    storage,
});
