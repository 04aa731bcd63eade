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
    const summary = summaryQuery.data;

    if (!summary) {
        return (
            <Screen header={<ElectionHeader {...headerProps} />} isScrollable={false}>
                <QueryContent
                    query={summaryQuery}
                    errorTitle="Couldn't load matches"
                    skeleton={<SkeletonCards />}
                />
            </Screen>
        );
    }

    const isClosed = election.status === "closed";
    const hasMatches = countMatches(summary) > 0;
    const menu = <SyncMenu sync={sync} />;

    if (!hasMatches && !sync.result && !isClosed) {
        const introHeader = <ElectionHeader {...headerProps} actions={sync.isEnabled && menu} />;
        return <SyncIntro header={introHeader} sync={sync} />;
    }

    // A summary from before the sync would report "No matches found" until its refetch completes.
    const isSummaryOutdated =
        !hasMatches &&
        summaryQuery.isFetching &&
        summaryQuery.fulfilledTimeStamp <= Date.parse(sync.result?.syncedAt);
    const subtitle = joinDetails([
        (campaign.elections.length > 1 || !sync.result) && election.name,
        sync.result && describeSyncResult(sync.result, campaign.timeZone),
    ]);
    const actions = (
        <>
            {isClosed ? null : (
                <HeaderAction
                    icon="sync"
                    label="Sync contacts"
                    disabled={sync.isRunning}
                    onPress={sync.startSync}
                />
            )}
            {menu}
        </>
    );

    return (
        <Screen
            header={<ElectionHeader {...headerProps} subtitle={subtitle} actions={actions} />}
            isScrollable={false}
        >
            <ClosedElectionNotice electionId={election.id} />
            {isClosed ? null : <SyncNotice sync={sync} />}
            {isSummaryOutdated ? (
                <SkeletonCards />
            ) : (
                <MatchReview
                    electionId={election.id}
                    status={status}
                    onSelectStatus={onSelectStatus}
                    summary={summary}
                    onRefreshSummary={summaryQuery.refetch}
                    sync={sync}
                />
            )}
        </Screen>
    );
};

export default ElectionMatches;
