import { findOption } from "./options";
import { formatQuantity, joinDetails } from "./text";
import { SUPPORT_LEVEL_OPTIONS } from "./voters";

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

export const SYNC_STATE_OPTIONS = [
    { value: "pending", label: "Pending", tone: "warning" },
    { value: "synced", label: "Synced", tone: "success" },
    { value: "failed", label: "Failed", tone: "error" },
];

/** Identifies an entry before and after it is synced. A `clientId` is unique per user. */
export const getEntryKey = ({ userId, clientId }) => `${userId}/${clientId}`;

export const formatEntryCount = (count) => formatQuantity(count, "entry", "entries");

/** "Reached · Lean support" */
export const describeEntryResult = ({ result, supportLevel }) =>
    joinDetails([
        findOption(OUTREACH_RESULT_OPTIONS, result).label,
        findOption(SUPPORT_LEVEL_OPTIONS, supportLevel)?.label,
    ]);

export const getEntryTone = ({ result, supportLevel }) =>
    findOption(SUPPORT_LEVEL_OPTIONS, supportLevel)?.tone ??
    findOption(OUTREACH_RESULT_OPTIONS, result).tone;

const isAfterLastContact = (entry, voter) =>
    !voter.lastContactAt || Date.parse(entry.occurredAt) > Date.parse(voter.lastContactAt);

/** Whether the figures of `voter` include the synced `entry` and the entries that preceded it. */
export const isEntryCounted = (entry, voter) =>
    entry.contactNumber <= voter.contactCount && !isAfterLastContact(entry, voter);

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

/** Returns each entry once, newest first. A queued entry that the server lists is synced. */
export const mergeEntries = (serverEntries, queuedEntries) => {
    const entriesByKey = new Map(queuedEntries.map((entry) => [getEntryKey(entry), entry]));
    for (const entry of serverEntries) {
        const key = getEntryKey(entry);
        entriesByKey.set(key, { ...entry, syncState: entriesByKey.has(key) ? "synced" : null });
    }
    return [...entriesByKey.values()].sort(
        (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
    );
};

const moveFailedEntriesFirst = (entries) => [
    ...entries.filter((entry) => entry.syncState === "failed"),
    ...entries.filter((entry) => entry.syncState !== "failed"),
];

/** Such an entry is already included in `page.totalCount`. */
const isOnLaterPage = (entry, page) =>
    entry.syncState === "synced" &&
    page.items.length < page.totalCount &&
    Date.parse(entry.occurredAt) < Date.parse(page.items[page.items.length - 1].occurredAt);

/** Adds `queuedEntries` to a page of activity. Without `page`, the total is unknown. */
export const mergeActivityPage = (page, queuedEntries) => {
    const entries = page
        ? mergeEntries(
              page.items,
              queuedEntries.filter((entry) => !isOnLaterPage(entry, page)),
          )
        : mergeEntries([], queuedEntries);
    if (!page && entries.length === 0) {
        return undefined;
    }
    return {
        items: moveFailedEntriesFirst(entries),
        totalCount: page ? page.totalCount + entries.length - page.items.length : null,
    };
};
