import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils";

const createRandomHex = (digitCount) => bytesToHex(randomBytes(digitCount)).slice(0, digitCount);

/** Fake of services/crypto.js, with real SHA-256 digests and random version 4 UUIDs. */
export const createFakeCrypto = () => ({
    // Browsers omit crypto.randomUUID on an http:// page whose host is not localhost.
    createUuid: () =>
        [
            createRandomHex(8),
            createRandomHex(4),
            `4${createRandomHex(3)}`,
            `8${createRandomHex(3)}`,
            createRandomHex(12),
        ].join("-"),
    hashSha256: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
});
