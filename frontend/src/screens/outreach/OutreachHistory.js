import { useSelector } from "react-redux";
import { isConnectionError } from "../../api/httpClient";
import { outreachPagesEndpoint } from "../../api/outreachPages";
import {
    ActionButton,
    IconCircle,
    ListRow,
    NoticeBanner,
    RowGroup,
    SecondaryText,
    SectionHeader,
    SkeletonList,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { selectQueuedEntriesByVoterId } from "../../store/outreachQueue/selectors";
import { selectStoredVoter } from "../../store/workingSet/selectors";
import { getEntryKey, mergeEntries } from "../../utils/outreach";
import EntryRow from "./EntryRow";

/** The history section of a voter's screen. Until the server answers, it shows what is saved. */
const OutreachHistory = ({ voter }) => {
    const { campaign } = useCampaign();
    const { data, error, refetch, listProps } = usePagedQuery(outreachPagesEndpoint, {
        voterId: voter.id,
    });
    const queuedEntries = useSelector(selectQueuedEntriesByVoterId)[voter.id] ?? [];
    const latestEntry = useSelector((state) => selectStoredVoter(state, voter.id)?.latestEntry);

    const entries = mergeEntries(data?.items ?? (latestEntry ? [latestEntry] : []), queuedEntries);
    const isEmpty = entries.length === 0 && (Boolean(data) || voter.contactCount === 0);
    const isIncomplete = !data && entries.length < voter.contactCount;

    const getOtherElectionName = ({ electionId }) =>
        campaign.elections.find(({ id }) => id === electionId && id !== voter.electionId)?.name;

    return (
        <>
            <SectionHeader title="Outreach history" />
            <RowGroup>
                {isEmpty ? (
                    <ListRow
                        title="No outreach yet"
                        subtitle="Calls, texts and visits will appear here."
                        leading={<IconCircle icon="history" tone="neutral" />}
                    />
                ) : null}
                {entries.map((entry) => (
                    <EntryRow
                        key={getEntryKey(entry)}
                        entry={entry}
                        electionName={getOtherElectionName(entry)}
                    />
                ))}
            </RowGroup>
            {entries.length === 0 && !isEmpty && !error ? <SkeletonList rowCount={2} /> : null}
            {isIncomplete && isConnectionError(error) ? (
                <SecondaryText>Connect to see earlier entries.</SecondaryText>
            ) : null}
            {error && !isConnectionError(error) ? (
                <NoticeBanner
                    tone="error"
                    icon="cloud-alert-outline"
                    message="Couldn't load the history."
                    actionLabel="Retry"
                    onPressAction={refetch}
                />
            ) : null}
            {listProps.onEndReached ? (
                <ActionButton
                    variant="text"
                    isLoading={listProps.isLoadingMore}
                    onPress={listProps.onEndReached}
                >
                    Show earlier entries
                </ActionButton>
            ) : null}
        </>
    );
};

export default OutreachHistory;
