import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const crypto = {
    /** @returns {string} A random version 4 UUID in lower case. */
    createUuid: () => randomUUID(),

    /** @returns {Promise<string>} The digest of the UTF-8 bytes of `text`, in lower-case hex. */
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
