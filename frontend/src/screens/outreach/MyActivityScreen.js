import { useDispatch, useSelector } from "react-redux";
import { outreachPagesEndpoint } from "../../api/outreachPages";
import { ActionButton, EmptyState } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { selectLocalEntries } from "../../store/outreachQueue/selectors";
import { retryEntries } from "../../store/outreachQueue/thunks";
import { getCalendarDate } from "../../utils/dates";
import { mergeActivityPage } from "../../utils/outreach";
import { showErrorToast } from "../../utils/toasts";
import ActivityList from "./ActivityList";

const MyActivityScreen = ({ navigation, route }) => {
    const since = route.params?.since;
    const dispatch = useDispatch();
    const { campaign, user } = useCampaign();
    const query = usePagedQuery(
        outreachPagesEndpoint,
        { campaignId: campaign.id, userId: user.id, since },
        { isSaved: true },
    );
    const localEntries = useSelector(selectLocalEntries).filter(
        (entry) =>
            entry.campaignId === campaign.id &&
            (!since || getCalendarDate(new Date(entry.occurredAt), campaign.timeZone) >= since),
    );
    const failedEntries = localEntries.filter((entry) => entry.syncState === "failed");
    const data = mergeActivityPage(query.data, localEntries);

    const retryAllEntries = () => dispatch(retryEntries(failedEntries)).catch(showErrorToast);

    return (
        <ActivityList
            title="My activity"
            since={since}
            query={{ ...query, data }}
            showsAuthor={false}
            emptyState={
                <EmptyState
                    icon="history"
                    title="No outreach yet"
                    message="Every call, text and visit that you log appears here."
                    actionLabel="Go to tasks"
                    onPressAction={() => navigation.popTo("CampaignTabs", { screen: "TasksTab" })}
                />
            }
            footer={
                failedEntries.length > 1 ? (
                    <ActionButton icon="refresh" onPress={retryAllEntries}>
                        Retry all
                    </ActionButton>
                ) : null
            }
        />
    );
};

export default MyActivityScreen;
