import { compareStrings } from "./collections";
import { formatQuantity } from "./text";

const PADDED_NUMBER_LENGTH = 12;

/** Pads each number, so that "2" sorts before "10". */
const getSortKey = (name) =>
    name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, "0"));

/** @returns {Array<{ name: string, voterCount: number }>} */
export const countVotersByPrecinct = (voters) => {
    const voterCounts = new Map();
    for (const { precinct } of voters.filter((voter) => voter.precinct)) {
        voterCounts.set(precinct, (voterCounts.get(precinct) ?? 0) + 1);
    }
    return Array.from(voterCounts, ([name, voterCount]) => ({ name, voterCount }));
};

export const buildPrecinctOptions = (precincts) =>
    precincts
        .map(({ name, voterCount }) => ({
            value: name,
            label: name,
            description: formatQuantity(voterCount, "voter"),
            sortKey: getSortKey(name),
        }))
        .sort((first, second) => compareStrings(first.sortKey, second.sortKey));
