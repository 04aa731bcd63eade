import { compareStrings } from "./collections";
import { isContactable } from "./contactRestrictions";
import { formatRelativeDate } from "./dates";

export const isFollowUpDue = ({ followUpDate }, today) =>
    Boolean(followUpDate) && followUpDate <= today;

// Each rule is a reason to contact a voter, the strongest first.
const RULES = [
    {
        matchesVoter: isFollowUpDue,
        getReason: (voter, today) =>
            `Follow-up due ${formatRelativeDate(voter.followUpDate, today)}`,
    },
    {
        matchesVoter: (voter) => voter.contactCount === 0 && voter.matchStatus === "confirmed",
        getReason: () => "In your contacts",
    },
    {
        matchesVoter: (voter) => voter.contactCount === 0 && voter.isPriority,
        getReason: () => "Priority voter",
    },
    { matchesVoter: (voter) => voter.contactCount === 0, getReason: () => "Not yet contacted" },
];

/** Returns the contactable voters who have a follow-up date, earliest first. */
export const listFollowUps = (voters) =>
    voters
        .filter((voter) => voter.followUpDate && isContactable(voter))
        .sort((first, second) => compareStrings(first.followUpDate, second.followUpDate));

/**
 * Finds the best voter to contact among the saved `voters` that the user has claimed, has in a
 * task, or has promised to follow up with and can claim.
 * @returns {{ voter: object, reason: string, taskId?: string } | undefined}
 */
export const findNextVoter = (voters, { userId, today }) => {
    const isOwnVoter = (voter) => voter.claimedBy === userId || voter.taskSlots.length > 0;
    const followUps = listFollowUps(voters).filter(
        (voter) => !voter.claimedBy || isOwnVoter(voter),
    );
    // `storageRank` orders the claims first, and then task voters by due date and walking order.
    const ownVoters = voters
        .filter((voter) => isOwnVoter(voter) && isContactable(voter))
        .sort((first, second) => first.storageRank - second.storageRank);
    const candidates = [...followUps, ...ownVoters];

    for (const { matchesVoter, getReason } of RULES) {
        const voter = candidates.find((candidate) => matchesVoter(candidate, today));
        if (voter) {
            return { voter, reason: getReason(voter, today), taskId: voter.taskSlots[0]?.taskId };
        }
    }
    return undefined;
};
