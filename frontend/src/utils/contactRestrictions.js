import { findOption } from "./options";

export const DO_NOT_CONTACT_OPTIONS = [
    {
        value: "asked",
        label: "Asked us to stop",
        description: "Also stops calls and texts to anyone who shares this number",
    },
    { value: "moved", label: "Moved" },
    { value: "deceased", label: "Deceased" },
];

const PHONE_RESTRICTION_MESSAGES = {
    opted_out: "Someone at this number asked not to be called or texted.",
    wrong_number: "This number was reported as wrong. A manager will review it.",
};

/** Returns why `voter` must not be called or texted, or null. A missing phone is no restriction. */
export const getContactRestriction = ({ doNotContactReason, phoneRestriction }) => {
    if (doNotContactReason) {
        const { label } = findOption(DO_NOT_CONTACT_OPTIONS, doNotContactReason);
        return `Do not contact: ${label.toLowerCase()}.`;
    }
    return PHONE_RESTRICTION_MESSAGES[phoneRestriction] ?? null;
};

/** Only contactable voters appear on work lists. */
export const isContactable = (voter) => !voter.hasVoted && !voter.doNotContactReason;

/** A request not to be contacted also covers the campaign's other voters with the same number. */
export const isPhoneShared = (voter, otherVoter) =>
    Boolean(voter.phoneE164) &&
    voter.phoneE164 === otherVoter.phoneE164 &&
    voter.campaignId === otherVoter.campaignId;

export const applyPhoneOptOut = (voter) => ({ ...voter, phoneRestriction: "opted_out" });
