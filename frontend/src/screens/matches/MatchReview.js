import { matchPagesEndpoint } from "../../api/matchPages";
import { ChipGroup, QueryContent, SkeletonCards, VirtualList } from "../../components";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { countMatches, MATCH_STATUS_OPTIONS } from "../../utils/matches";
import { findOption } from "../../utils/options";
import { formatCount } from "../../utils/text";
import MatchCard from "./MatchCard";
import NoMatchesState from "./NoMatchesState";

const createStatusOptions = (summary) =>
    MATCH_STATUS_OPTIONS.map(({ value, label, countField }) => ({
        value,
        label: summary[countField] > 0 ? `${label} ${formatCount(summary[countField])}` : label,
    }));

/** The status chips and the matches of the selected `status`. */
const MatchReview = ({ electionId, status, onSelectStatus, summary, onRefreshSummary, sync }) => {
    const query = usePagedQuery(matchPagesEndpoint, { electionId, status }, { isSaved: true });
    const contactsByVoterId = sync.result?.contactsByVoterId;
    const expectedCount = summary[findOption(MATCH_STATUS_OPTIONS, status).countField];
    const isPageOutdated = query.isFetching && expectedCount > 0;

    const refreshMatches = () => {
        onRefreshSummary();
        query.listProps.onRefresh();
    };

    // The key resets the swipe offset and the request state when the list recycles a cell.
    const renderMatch = (match) => (
        <MatchCard key={match.id} match={match} contacts={contactsByVoterId?.[match.voterId]} />
    );

    return (
        <>
            {countMatches(summary) > 0 ? (
                <ChipGroup
                    label="Match status"
                    options={createStatusOptions(summary)}
                    value={status}
                    onChange={onSelectStatus}
                    isScrollable
                />
            ) : null}
            <QueryContent
                query={query}
                errorTitle="Couldn't load matches"
                skeleton={<SkeletonCards />}
                isEmpty={({ items }) => items.length === 0}
                emptyState={
                    isPageOutdated ? (
                        <SkeletonCards />
                    ) : (
                        <NoMatchesState
                            status={status}
                            summary={summary}
                            onSelectStatus={onSelectStatus}
                            onSync={sync.startSync}
                        />
                    )
                }
            >
                {({ items }) => (
                    <VirtualList
                        key={status}
                        variant="cards"
                        items={items}
                        renderItem={renderMatch}
                        {...query.listProps}
                        onRefresh={refreshMatches}
                    />
                )}
            </QueryContent>
        </>
    );
};

export default MatchReview;
