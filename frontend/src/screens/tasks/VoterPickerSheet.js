import { useState } from "react";
import { voterPagesEndpoint } from "../../api/voterPages";
import {
    ActionButton,
    BottomSheet,
    CheckRow,
    EmptyState,
    QueryContent,
    VirtualList,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { isContactable } from "../../utils/contactRestrictions";
import { toggleValue } from "../../utils/options";
import { abbreviateName, formatQuantity, joinDetails } from "../../utils/text";
import { isVoterFilterEmpty } from "../../utils/voterFilter";
import { formatAddress, formatVoterName } from "../../utils/voters";
import NoMatchingVotersState from "../voters/NoMatchingVotersState";
import VoterFilterBar from "../voters/VoterFilterBar";

const describeVoter = (voter) =>
    joinDetails([
        formatAddress(voter),
        voter.claimedByName && `Claimed by ${abbreviateName(voter.claimedByName)}`,
        voter.hasVoted && "Voted",
        voter.doNotContactReason && "Do not contact",
    ]);

/** Selects voters of the selected election by hand. The selection is kept across searches. */
const VoterPickerSheet = ({ voterIds, onChange, onDismiss }) => {
    const { election } = useCampaign();
    const [voterFilter, setVoterFilter] = useState({});
    const query = usePagedQuery(
        voterPagesEndpoint,
        { electionId: election.id, ...voterFilter },
        { keepsPreviousData: true },
    );

    const renderVoter = (voter) => (
        <CheckRow
            title={formatVoterName(voter)}
            subtitle={describeVoter(voter)}
            disabled={!isContactable(voter)}
            isChecked={voterIds.includes(voter.id)}
            onToggle={() => onChange(toggleValue(voterIds, voter.id))}
        />
    );

    return (
        <BottomSheet
            isVisible
            isFullHeight
            isScrollable={false}
            title="Pick voters"
            onDismiss={onDismiss}
            footer={
                <ActionButton onPress={onDismiss}>
                    {voterIds.length > 0
                        ? `Use ${formatQuantity(voterIds.length, "voter")}`
                        : "Use no voters"}
                </ActionButton>
            }
        >
            <VoterFilterBar voterFilter={voterFilter} onChange={setVoterFilter} />
            <QueryContent
                query={query}
                errorTitle="Couldn't load voters"
                isEmpty={({ items }) => items.length === 0}
                emptyState={
                    isVoterFilterEmpty(voterFilter) ? (
                        <EmptyState
                            icon="account-multiple-plus-outline"
                            title="No voters yet"
                            message="Import your voter list from the Voters tab, then add voters to this task."
                        />
                    ) : (
                        <NoMatchingVotersState
                            actionLabel="Show all voters"
                            onPressAction={() => setVoterFilter({})}
                        />
                    )
                }
            >
                {({ items }) => (
                    <VirtualList items={items} renderItem={renderVoter} {...query.listProps} />
                )}
            </QueryContent>
        </BottomSheet>
    );
};

export default VoterPickerSheet;
