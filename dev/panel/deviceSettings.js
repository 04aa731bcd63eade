/** The states of the fake device that the dev panel can set. Choices survive a reload. */

const STORAGE_PREFIX = "devPanel:";

const FINGERPRINT = { methodName: "fingerprint", icon: "fingerprint" };
const CAPABILITIES_BY_NAME = {
    "Face ID": {},
    fingerprint: FINGERPRINT,
    not_enrolled: { isAvailable: false, unavailableReason: "not_enrolled" },
    no_hardware: {
        ...FINGERPRINT,
        methodName: "biometrics",
        isAvailable: false,
        unavailableReason: "no_hardware",
    },
};

const readStoredValue = (name) => localStorage.getItem(STORAGE_PREFIX + name);

export const DEVICE_SETTINGS = [
    {
        name: "contactsPermission",
        label: "Contacts permission",
        values: ["undetermined", "granted", "limited", "denied"],
        getValue: ({ contacts }) => contacts.getPermission(),
        setValue: ({ contacts }, value) => contacts.setPermission(value),
    },
    {
        name: "pushPermission",
        label: "Push permission",
        values: ["undetermined", "granted", "denied"],
        getValue: ({ push }) => push.getPermission(),
        setValue: ({ push }, value) => push.setPermission(value),
    },
    {
        name: "biometricCapability",
        label: "Biometric capability",
        values: Object.keys(CAPABILITIES_BY_NAME),
        getValue: async ({ biometrics }) => {
            const { unavailableReason, methodName } = await biometrics.getCapability();
            return unavailableReason ?? methodName;
        },
        setValue: ({ biometrics }, value) => biometrics.setCapability(CAPABILITIES_BY_NAME[value]),
    },
    {
        name: "biometricResult",
        label: "Biometric result",
        values: ["success", "failure", "cancel", "lockout", "unavailable"],
        getValue: async () => readStoredValue("biometricResult") ?? "success",
        setValue: ({ biometrics }, value) => biometrics.setResult(value),
    },
];

export const saveSetting = (services, setting, value) => {
    localStorage.setItem(STORAGE_PREFIX + setting.name, value);
    setting.setValue(services, value);
};

export const restoreSettings = (services) => {
    for (const setting of DEVICE_SETTINGS) {
        const value = readStoredValue(setting.name);
        if (setting.values.includes(value)) {
            setting.setValue(services, value);
        }
    }
};
