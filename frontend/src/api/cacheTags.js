/** For each OpenAPI tag, the other tags whose responses change with it. */
const DEPENDENT_TAGS = {
    accounts: ["members"],
    campaigns: ["dashboard", "notifications", "reminders"],
    elections: ["campaigns", "dashboard", "matches", "members", "reminders", "tasks", "voters"],
    imports: ["dashboard", "matches", "tasks", "voters"],
    matches: ["dashboard", "members", "voters"],
    members: ["campaigns", "dashboard", "outreach", "tasks", "voters"],
    notifications: ["reminders"],
    outreach: ["dashboard", "matches", "members", "tasks", "voters"],
    tasks: ["dashboard", "members", "reminders", "voters"],
    voters: ["dashboard", "matches", "members", "tasks"],
};

/** Returns the tags to invalidate after a mutation or a live event with `changedTags`. */
export const getAffectedTags = (changedTags) => [
    ...new Set(changedTags.flatMap((tag) => [tag, ...(DEPENDENT_TAGS[tag] ?? [])])),
];
