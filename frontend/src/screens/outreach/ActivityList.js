import { useNavigation } from "@react-navigation/native";
import { QueryContent, Screen, ScreenHeader, VirtualList } from "../../components";
import { formatShortDate } from "../../utils/dates";
import { formatEntryCount, getEntryKey } from "../../utils/outreach";
import EntryRow from "./EntryRow";

const describeTotal = (totalCount, since) => {
    const quantity = formatEntryCount(totalCount);
    return since ? `${quantity} since ${formatShortDate(since)}` : quantity;
};

/** The frame of both activity screens. `query` is a result of `usePagedQuery`. */
const ActivityList = ({ title, since, query, showsAuthor, emptyState, footer }) => {
    const navigation = useNavigation();
    const totalCount = query.data?.totalCount;
    const subtitle = totalCount > 0 ? describeTotal(totalCount, since) : undefined;

    const renderEntry = (entry) => (
        <EntryRow
            entry={entry}
            showsAuthor={showsAuthor}
            onPressVoter={() => navigation.navigate("VoterDetail", { voterId: entry.voterId })}
        />
    );

    return (
        <Screen
            isScrollable={false}
            header={<ScreenHeader title={title} subtitle={subtitle} navigationIcon="back" />}
            footer={footer}
        >
            <QueryContent
                query={query}
                errorTitle="Couldn't load the activity"
                isEmpty={({ items }) => items.length === 0}
                emptyState={emptyState}
            >
                {({ items }) => (
                    <VirtualList
                        items={items}
                        getItemKey={getEntryKey}
                        renderItem={renderEntry}
                        {...query.listProps}
                    />
                )}
            </QueryContent>
        </Screen>
    );
};

export default ActivityList;
