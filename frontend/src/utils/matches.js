import { formatRelativeDay, formatTimestamp } from "./dates";
import { normalizeSearchText } from "./searchText";
import { abbreviateName, formatQuantity } from "./text";

export const MATCH_STATUS_OPTIONS = [
    { value: "suggested", label: "To review", countField: "suggestedCount" },
    { value: "confirmed", label: "Confirmed", countField: "confirmedCount" },
    { value: "dismissed", label: "Dismissed", countField: "dismissedCount" },
];

export const MATCH_CONFIDENCE_OPTIONS = [
    { value: "name_phone", label: "Name and phone", tone: "success" },
    { value: "phone", label: "Phone", tone: "warning" },
];

/** Returns the number of matches of every status in a MatchSummary. */
export const countMatches = (summary) =>
    MATCH_STATUS_OPTIONS.reduce((total, { countField }) => total + summary[countField], 0);

/** "García-O'Neil" gives ["garcia", "oneil"]. */
const splitName = (name) =>
    normalizeSearchText(name)
        .replace(/['’.]/g, "")
        .split(/[\s,()-]+/)
        .filter(Boolean);

const hasLastName = (contact, lastName) => {
    // Without a last name field, the whole name is in the first name field: "Noor Ahmadi".
    const contactWords = contact.lastName
        ? splitName(contact.lastName)
        : splitName(contact.displayName).slice(1);
    const voterWords = splitName(lastName);
    return (
        voterWords.length > 0 &&
        (contactWords.join("") === voterWords.join("") ||
            voterWords.every((word) => contactWords.includes(word)))
    );
};

/**
 * Selects the most probable of the contacts that have the voter's phone number.
 * @param {Array<{ displayName: string, lastName: string }>} [contacts]
 * @returns {{ displayName: string, confidence: "name_phone" | "phone" } | null}
 */
export const findBestContact = (voter, contacts) => {
    if (!contacts?.length) {
        return null;
    }
    const namedContact = contacts.find((contact) => hasLastName(contact, voter.lastName));
    return namedContact
        ? { displayName: namedContact.displayName, confidence: "name_phone" }
        : { displayName: contacts[0].displayName, confidence: "phone" };
};

/** Returns the props of the StatusBadge that a match's voter needs, or null if there is none. */
export const getVoterStatusBadge = ({ status, voter }, userId) => {
    if (voter.doNotContactReason) {
        return { label: "Do not contact", icon: "cancel", tone: "error" };
    }
    if (voter.hasVoted) {
        return { label: "Voted", icon: "check", tone: "success" };
    }
    if (!voter.claimedBy) {
        return status === "confirmed" ? { label: "Not claimed", tone: "neutral" } : null;
    }
    if (voter.claimedBy !== userId) {
        const label = `Claimed by ${abbreviateName(voter.claimedByName)}`;
        return { label, icon: "lock-outline", tone: "neutral" };
    }
    return voter.lastContactAt
        ? { label: `Yours · contacted ${formatTimestamp(voter.lastContactAt)}`, tone: "success" }
        : { label: "Yours · not contacted yet", tone: "primary" };
};

/** "812 contacts checked today" */
export const describeSyncResult = ({ contactCount, syncedAt }, timeZone) =>
    `${formatQuantity(contactCount, "contact")} checked ${formatRelativeDay(syncedAt, timeZone)}`;
