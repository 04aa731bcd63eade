import { useNavigation } from "@react-navigation/native";
import { EmptyState, QueryContent, Screen, SecondaryText, VirtualList } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import VoterCountHeader from "./VoterCountHeader";

/** The screen frame of a manager's review list over a paged `query`. Other props go to VirtualList. */
const ReviewList = ({ title, explanation, query, footer, ...listProps }) => {
    const navigation = useNavigation();
    const { election } = useCampaign();
    const subject = title.toLowerCase();

    return (
        <Screen
            isScrollable={false}
            header={<VoterCountHeader title={title} navigationIcon="back" query={query} />}
            footer={footer}
        >
            <ClosedElectionNotice electionId={election.id} />
            <QueryContent
                query={query}
                errorTitle={`Couldn't load ${subject}`}
                isEmpty={({ items }) => items.length === 0}
                emptyState={
                    <EmptyState
                        icon="check-all"
                        tone="success"
                        title={`No ${subject} to review`}
                        message={explanation}
                        actionLabel="Browse voters"
                        onPressAction={() =>
                            navigation.popTo("CampaignTabs", { screen: "VotersTab" })
                        }
                    />
                }
            >
                {({ items }) => (
                    <VirtualList
                        items={items}
                        header={<SecondaryText>{explanation}</SecondaryText>}
                        {...query.listProps}
                        {...listProps}
                    />
                )}
            </QueryContent>
        </Screen>
    );
};

export default ReviewList;
