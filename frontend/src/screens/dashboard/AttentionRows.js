import { IconCircle, ListRow, RowGroup } from "../../components";
import { formatCount, formatQuantity } from "../../utils/text";
import { SUPPORTER_LEVELS } from "../../utils/voters";
import { useElectionNavigation } from "./useElectionNavigation";

const UNVOTED_SUPPORTER_FILTER = { supportLevel: SUPPORTER_LEVELS, hasVoted: false };

/** Links to the non-empty lists that a manager should act on. */
const AttentionRows = ({ counts }) => {
    const { openScreen, openVoters } = useElectionNavigation(counts.electionId);
    const { staleClaimCount, wrongNumberCount, supporterCount, unvotedSupporterCount } = counts;
    if (staleClaimCount + wrongNumberCount + unvotedSupporterCount === 0) {
        return null;
    }

    return (
        <RowGroup>
            {staleClaimCount > 0 && (
                <ListRow
                    title={formatQuantity(staleClaimCount, "stale claim")}
                    subtitle="No outreach for 14 days"
                    leading={<IconCircle icon="clock-alert-outline" tone="warning" />}
                    onPress={() => openScreen("StaleClaims")}
                />
            )}
            {wrongNumberCount > 0 && (
                <ListRow
                    title={formatQuantity(wrongNumberCount, "wrong number")}
                    subtitle="Waiting for you to confirm"
                    leading={<IconCircle icon="phone-remove-outline" tone="warning" />}
                    onPress={() => openScreen("WrongNumbers")}
                />
            )}
            {unvotedSupporterCount > 0 && (
                <ListRow
                    title={`${formatQuantity(unvotedSupporterCount, "supporter")} yet to vote`}
                    subtitle={`${formatCount(supporterCount - unvotedSupporterCount)} already voted`}
                    leading={<IconCircle icon="vote-outline" tone="success" />}
                    onPress={() =>
                        openVoters("Supporters who have not voted", UNVOTED_SUPPORTER_FILTER)
                    }
                />
            )}
        </RowGroup>
    );
};

export default AttentionRows;
