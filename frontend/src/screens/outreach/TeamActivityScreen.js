import { outreachPagesEndpoint } from "../../api/outreachPages";
import { EmptyState } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import ActivityList from "./ActivityList";

/** A manager's view of the campaign's entries, or of one member's if `userId` is set. */
const TeamActivityScreen = ({ navigation, route }) => {
    const { userId, since, title = "Team activity" } = route.params ?? {};
    const { campaign } = useCampaign();
    const query = usePagedQuery(outreachPagesEndpoint, { campaignId: campaign.id, userId, since });

    return (
        <ActivityList
            title={title}
            since={since}
            query={query}
            showsAuthor={!userId}
            emptyState={
                <EmptyState
                    icon="history"
                    title="No outreach yet"
                    message="Calls, texts and visits appear here as soon as they are logged."
                    actionLabel="Assign a task"
                    onPressAction={() => navigation.navigate("TaskForm", {})}
                />
            }
        />
    );
};

export default TeamActivityScreen;
