export const SUPPORT_LEVEL_OPTIONS = [
    { value: 1, label: "Strong oppose", headline: "1", tone: "opposition" },
    { value: 2, label: "Lean oppose", headline: "2", tone: "opposition" },
    { value: 3, label: "Unsure", headline: "3", tone: "neutral" },
    { value: 4, label: "Lean support", headline: "4", tone: "success" },
    { value: 5, label: "Strong support", headline: "5", tone: "success" },
];

export const SUPPORTER_LEVELS = [4, 5];

export const formatVoterName = ({ firstName, lastName }) => `${firstName} ${lastName}`.trim();

export const formatAddress = ({ addressLine }) => addressLine ?? "";
