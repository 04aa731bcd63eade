import { LENGTH_LIMITS } from "./generated/lengthLimits";

const REQUIRED_MESSAGE = "This is required.";

/** @param {string} fieldPath A schema and field of openapi.json: "SignUpRequest.displayName". */
export const getMaxLength = (fieldPath) => LENGTH_LIMITS[fieldPath].maxLength;

/** Returns the react-hook-form rules that apply the server's length limits for `fieldPath`. */
export const getFieldRules = (fieldPath) => {
    const { minLength, maxLength } = LENGTH_LIMITS[fieldPath];
    return {
        required: minLength > 0 && REQUIRED_MESSAGE,
        minLength: { value: minLength, message: `Use at least ${minLength} characters.` },
        maxLength: { value: maxLength, message: `Use at most ${maxLength} characters.` },
    };
};
