/** The effect of a synced entry on the stored voters. */
import { applyPhoneOptOut, isPhoneShared } from "../../utils/contactRestrictions";
import { applyEntry } from "../../utils/outreach";
import { findVoter, listVoters } from "./chunks";

// The fields of OutreachSummary. A whole queued entry takes twice the storage.
const SUMMARY_FIELDS = [
    "id",
    "clientId",
    "userId",
    "userName",
    "method",
    "result",
    "supportLevel",
    "note",
    "followUpDate",
    "doNotContactReason",
    "occurredAt",
];

const buildEntrySummary = (entry) =>
    Object.fromEntries(
        SUMMARY_FIELDS.filter((field) => entry[field] !== null).map((field) => [
            field,
            entry[field],
        ]),
    );

const applySyncedEntry = (storedVoter, entry) => {
    const voter = applyEntry(storedVoter, entry);
    return voter.latestEntry === entry
        ? { ...voter, latestEntry: buildEntrySummary(entry) }
        : voter;
};

/** Returns the stored voters that `entry` changes, with the changes applied. */
export const listChangedVoters = (chunks, entry) => {
    const voter = findVoter(chunks, entry.voterId);
    if (!voter) {
        return [];
    }
    const housemates =
        entry.doNotContactReason === "asked"
            ? listVoters(chunks).filter((other) => other !== voter && isPhoneShared(voter, other))
            : [];
    return [applySyncedEntry(voter, entry), ...housemates.map(applyPhoneOptOut)];
};

/** It is unknown if `entry` sets a restriction, or if another entry of `voter` was counted first. */
export const isEntryEffectKnown = (entry, voter) =>
    Boolean(voter) &&
    entry.contactNumber === voter.contactCount + 1 &&
    !entry.doNotContactReason &&
    entry.result !== "wrong_number";
