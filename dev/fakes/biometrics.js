const FACE_ID_CAPABILITY = {
    isAvailable: true,
    methodName: "Face ID",
    icon: "face-recognition",
    unavailableReason: null,
};

/** Fake of services/biometrics.js. Initially Face ID is enrolled and every prompt succeeds. */
export const createFakeBiometrics = () => {
    const prompts = [];
    let capability = FACE_ID_CAPABILITY;
    let result = "success";

    return {
        getCapability: async () => capability,
        authenticate: async ({ promptMessage, allowsPasscode = false }) => {
            prompts.push({ promptMessage, allowsPasscode });
            return result;
        },

        prompts,
        /** Omitted fields take their values from FACE_ID_CAPABILITY. */
        setCapability: (fields) => {
            capability = { ...FACE_ID_CAPABILITY, ...fields };
        },
        /** A pending promise as `value` keeps the prompt open until it resolves. */
        setResult: (value) => {
            result = value;
        },
    };
};
