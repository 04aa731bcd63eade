export const OUTREACH_METHOD_OPTIONS = [
    { value: "call", label: "Call", icon: "phone" },
    { value: "text", label: "Text", icon: "message-text-outline" },
    { value: "door", label: "Door", icon: "door" },
    { value: "in_person", label: "In person", icon: "account-voice" },
];

export const OUTREACH_RESULT_OPTIONS = [
    { value: "reached", label: "Reached", tone: "success" },
    { value: "no_answer", label: "No answer", tone: "neutral" },
    { value: "left_message", label: "Left message", tone: "neutral" },
    { value: "refused", label: "Refused", tone: "opposition" },
    { value: "wrong_number", label: "Wrong number", tone: "warning" },
];

const isAfterLastContact = (entry, voter) =>
    !voter.lastContactAt || Date.parse(entry.occurredAt) > Date.parse(voter.lastContactAt);

const getPhoneRestriction = (entry, voter) => {
    if (voter.phoneE164 && entry.doNotContactReason === "asked") {
        return "opted_out";
    }
    if (voter.phoneE164 && entry.result === "wrong_number") {
        return voter.phoneRestriction ?? "wrong_number";
    }
    return voter.phoneRestriction;
};

/**
 * Returns `voter` as the server will report it after `entry`. The function is idempotent, because
 * after a lost response `voter` can already include a pending entry: `entry.contactNumber` is the
 * voter's count with this entry, and replaces an increment.
 */
export const applyEntry = (voter, entry) => {
    const isLatest = entry.contactNumber > voter.contactCount || isAfterLastContact(entry, voter);

    return {
        ...voter,
        contactCount: Math.max(voter.contactCount, entry.contactNumber),
        doNotContactReason: entry.doNotContactReason ?? voter.doNotContactReason,
        phoneRestriction: getPhoneRestriction(entry, voter),
        taskSlots: voter.taskSlots?.map((slot) =>
            slot.taskId === entry.taskId ? { ...slot, isCompleted: true } : slot,
        ),
        ...(isLatest && {
            supportLevel: entry.supportLevel ?? voter.supportLevel,
            lastContactAt: entry.occurredAt,
            lastResult: entry.result,
            followUpDate: entry.followUpDate,
            isClaimStale: false,
            latestEntry: entry,
        }),
    };
};

/**
 * Overlays the queued `entries` of one voter, oldest first, on any copy of that voter. A synced
 * entry applies only to a copy that predates it, and a failed entry never applies.
 */
export const applyQueuedEntries = (voter, entries = []) =>
    entries
        .filter(
            (entry) =>
                entry.syncState === "pending" ||
                (entry.syncState === "synced" && isAfterLastContact(entry, voter)),
        )
        .reduce(applyEntry, voter);

/** Returns each entry once, newest first. The server's copy replaces a queued one. */
export const mergeEntries = (serverEntries, queuedEntries) => {
    const serverClientIds = new Set(serverEntries.map((entry) => entry.clientId));
    return [
        ...queuedEntries.filter((entry) => !serverClientIds.has(entry.clientId)),
        ...serverEntries,
    ].sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
};
