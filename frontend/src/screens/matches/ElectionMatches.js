import { api } from "../../api";
import { HeaderAction, QueryContent, Screen, SkeletonCards } from "../../components";
import { useContactSync } from "../../hooks/useContactSync";
import { useSavedQuery } from "../../hooks/useSavedQuery";
import { countMatches, describeSyncResult } from "../../utils/matches";
import { joinDetails } from "../../utils/text";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import ElectionHeader from "../elections/ElectionHeader";
import MatchReview from "./MatchReview";
import SyncIntro from "./SyncIntro";
import SyncMenu from "./SyncMenu";
import SyncNotice from "./SyncNotice";

/** The matches of the selected `election`, or the introduction if there is nothing to show yet. */
const ElectionMatches = ({ campaign, election, headerProps, status, onSelectStatus }) => {
    const sync = useContactSync(election);
    const summaryQuery = useSavedQuery(api.endpoints.getMatchSummary, { electionId: election.id });
    const isClosed = election.status === "closed";
    const hasNoMatches = Boolean(summaryQuery.data) && countMatches(summaryQuery.data) === 0;

    if (hasNoMatches && !sync.result && !isClosed) {
        return <SyncIntro header={<ElectionHeader {...headerProps} />} sync={sync} />;
    }

    // A summary from before the sync would report "No matches found" until its refetch completes.
    const isSummaryOutdated =
        hasNoMatches &&
        summaryQuery.isFetching &&
        summaryQuery.fulfilledTimeStamp <= Date.parse(sync.result?.syncedAt);

    const header = (
        <ElectionHeader
            {...headerProps}
            subtitle={
                sync.result &&
                joinDetails([
                    campaign.elections.length > 1 && election.name,
                    describeSyncResult(sync.result, campaign.timeZone),
                ])
            }
            actions={
                <>
                    {isClosed ? null : (
                        <HeaderAction
                            icon="sync"
                            label="Sync contacts"
                            disabled={sync.isRunning}
                            onPress={sync.startSync}
                        />
                    )}
                    <SyncMenu sync={sync} />
                </>
            }
        />
    );

    return (
        <Screen header={header} isScrollable={false}>
            {isClosed ? (
                <ClosedElectionNotice electionId={election.id} />
            ) : (
                <SyncNotice sync={sync} />
            )}
            {isSummaryOutdated ? (
                <SkeletonCards />
            ) : (
                <QueryContent
                    query={summaryQuery}
                    errorTitle="Couldn't load matches"
                    skeleton={<SkeletonCards />}
                >
                    {(summary) => (
                        <MatchReview
                            electionId={election.id}
                            status={status}
                            onSelectStatus={onSelectStatus}
                            summary={summary}
                            onRefreshSummary={summaryQuery.refetch}
                            sync={sync}
                        />
                    )}
                </QueryContent>
            )}
        </Screen>
    );
};

export default ElectionMatches;
