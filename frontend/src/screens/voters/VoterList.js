import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { QueryContent, VirtualList } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import SavedVotersNotice from "./SavedVotersNotice";
import VoterRow from "./VoterRow";

/** The notices and rows for `query`, which is the result of `useVoterList(voterFilter)`. */
const VoterList = ({ query, voterFilter, emptyState }) => {
    const navigation = useNavigation();
    const { election } = useCampaign();
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [voterFilter]);

    const renderVoter = (voter) => (
        <VoterRow
            voter={voter}
            onPress={() => navigation.navigate("VoterDetail", { voterId: voter.id })}
        />
    );

    return (
        <>
            <ClosedElectionNotice electionId={election.id} />
            {query.isSaved ? <SavedVotersNotice onRetry={query.listProps.onRefresh} /> : null}
            <QueryContent
                query={query}
                errorTitle="Couldn't load voters"
                isEmpty={({ items }) => items.length === 0}
                emptyState={emptyState}
            >
                {({ items }) => (
                    <VirtualList
                        ref={listRef}
                        items={items}
                        renderItem={renderVoter}
                        {...query.listProps}
                    />
                )}
            </QueryContent>
        </>
    );
};

export default VoterList;
