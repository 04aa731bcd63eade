import { createFakeAppState } from "./appState";
import { createFakeBackgroundTask } from "./backgroundTask";
import { createFakeBiometrics } from "./biometrics";
import { createFakeContacts } from "./contacts";
import { createFakeCrypto } from "./crypto";
import { FakeDatePicker } from "./DatePicker";
import { createFakeFiles } from "./files";
import { createFakeHaptics } from "./haptics";
import { createFakeLinks } from "./links";
import { createFakeLocale } from "./locale";
import { createFakeNetwork } from "./network";
import { createFakePhone } from "./phone";
import { createFakePush } from "./push";
import { createFakeScreenPrivacy } from "./screenPrivacy";
import { createFakeSecureStorage } from "./secureStorage";
import { createFakeSharing } from "./sharing";
import { createFakeSplashScreen } from "./splashScreen";
import { createFakeStorage } from "./storage";

const requireOverride = (serviceName) => () => {
    throw new Error(`createFakeServices was called without overrides.${serviceName}`);
};

/**
 * Creates an in-memory counterpart of `createDeviceServices`. In each fake, the members after the
 * blank line are test controls that the device service does not have.
 *
 * @param {object} [overrides] Services to replace. `httpAdapter` and `openSocket` throw unless
 *     they are replaced.
 */
export const createFakeServices = (overrides = {}) => ({
    serverUrl: "http://localhost",
    httpAdapter: requireOverride("httpAdapter"),
    openSocket: requireOverride("openSocket"),
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    biometrics: createFakeBiometrics(),
    contacts: createFakeContacts(),
    crypto: createFakeCrypto(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    phone: createFakePhone(),
    push: createFakePush(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(),
    ...overrides,
});
