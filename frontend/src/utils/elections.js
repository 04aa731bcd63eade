import { countDaysUntil } from "./dates";

export const ELECTION_STATUS_OPTIONS = [
    { value: "upcoming", label: "Upcoming", tone: "tertiary" },
    { value: "active", label: "Active", tone: "success" },
    { value: "closed", label: "Closed", tone: "neutral" },
];

const DEFAULT_STATUS_ORDER = ["active", "upcoming", "closed"];

/** Returns the nearest active election, else the nearest upcoming one, else the nearest closed. */
export const findDefaultElection = (elections, today) => {
    const getStatusRank = (election) => DEFAULT_STATUS_ORDER.indexOf(election.status);
    const getDistance = (election) => Math.abs(countDaysUntil(election.electionDate, today));
    return [...elections].sort(
        (first, second) =>
            getStatusRank(first) - getStatusRank(second) ||
            getDistance(first) - getDistance(second),
    )[0];
};
