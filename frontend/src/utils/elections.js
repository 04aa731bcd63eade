import { countDaysUntil } from "./dates";
import { formatQuantity } from "./text";

export const ELECTION_STATUS_OPTIONS = [
    {
        value: "upcoming",
        label: "Upcoming",
        tone: "tertiary",
        icon: "calendar-clock",
        description: "Prepare voters and tasks now. Its figures show once it's active.",
    },
    {
        value: "active",
        label: "Active",
        tone: "success",
        icon: "vote-outline",
        description: "The team is working on it, and the dashboard tracks it.",
    },
    {
        value: "closed",
        label: "Closed",
        tone: "neutral",
        icon: "lock-outline",
        description: "Its voters, tasks and claims are read-only.",
    },
];

const STATUS_ORDER = ["active", "upcoming", "closed"];

export const isElectionUnclosed = ({ status }) => status !== "closed";

/** Returns the active elections, then the upcoming and the closed ones, each nearest first. */
export const sortElections = (elections, today) => {
    const getStatusRank = (election) => STATUS_ORDER.indexOf(election.status);
    const getDistance = (election) => Math.abs(countDaysUntil(election.electionDate, today));
    return [...elections].sort(
        (first, second) =>
            getStatusRank(first) - getStatusRank(second) ||
            getDistance(first) - getDistance(second),
    );
};

export const findDefaultElection = (elections, today) => sortElections(elections, today)[0];

/** "General election in 18 days", or "No active election" if every election is closed. */
export const describeNextElection = (elections, today) => {
    const election = findDefaultElection(elections, today);
    if (!election || election.status === "closed") {
        return "No active election";
    }
    const dayCount = countDaysUntil(election.electionDate, today);
    if (dayCount === 0) {
        return `${election.name} is today`;
    }
    const duration = formatQuantity(Math.abs(dayCount), "day");
    return dayCount > 0
        ? `${election.name} in ${duration}`
        : `${election.name} was ${duration} ago`;
};

/** A new election is active unless the campaign already has an active one. */
export const proposeElectionStatus = (elections) =>
    elections.some(({ status }) => status === "active") ? "upcoming" : "active";
