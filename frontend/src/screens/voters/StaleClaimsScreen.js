import { voterPagesEndpoint } from "../../api/voterPages";
import { ActionButton } from "../../components";
import { useBulkAction } from "../../hooks/useBulkAction";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { formatCount } from "../../utils/text";
import ReviewList from "./ReviewList";
import StaleClaimRow from "./StaleClaimRow";

const STALE_FILTER = { claimStatus: "stale" };

const StaleClaimsScreen = () => {
    const { election, isElectionClosed } = useCampaign();
    const query = usePagedQuery(voterPagesEndpoint, { electionId: election.id, ...STALE_FILTER });
    const [startBulkAction, isRunning] = useBulkAction(STALE_FILTER);
    const isReadOnly = isElectionClosed(election.id);
    const claimCount = query.data?.totalCount;

    return (
        <ReviewList
            title="Stale claims"
            explanation="A claim is stale after 14 days without outreach. Release it so that someone else can reach the voter."
            query={query}
            renderItem={(voter) => (
                <StaleClaimRow key={voter.id} voter={voter} isReadOnly={isReadOnly} />
            )}
            footer={
                claimCount > 1 && !isReadOnly ? (
                    <ActionButton
                        isLoading={isRunning}
                        onPress={() => startBulkAction("release_claims")}
                    >
                        Release all {formatCount(claimCount)}
                    </ActionButton>
                ) : null
            }
        />
    );
};

export default StaleClaimsScreen;
