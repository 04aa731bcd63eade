import { groupBy } from "../../utils/collections";

/** @typedef {import("../../api/generated/schema").components["schemas"]["WorkingSetVoter"]} SavedVoter */

// 5,000 voters give chunks of about 80 voters, or 50 KB.
const CHUNK_COUNT = 64;

/** Returns the key of the chunk that holds a voter. The last digits of a UUID are random. */
export const getChunkKey = (voterId) => String(parseInt(voterId.slice(-2), 16) % CHUNK_COUNT);

/** @returns {Record<string, SavedVoter[]>} */
export const groupIntoChunks = (voters) => groupBy(voters, (voter) => getChunkKey(voter.id));

export const findVoter = (chunks, voterId) =>
    chunks[getChunkKey(voterId)]?.find((voter) => voter.id === voterId);

export const listVoters = (chunks) => Object.values(chunks).flat();
