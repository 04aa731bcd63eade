import { useNavigation, useRoute } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { selectSyncStatus } from "../../store/outreachQueue/syncStatus";
import { flushOutreachQueue } from "../../store/outreachQueue/thunks";
import { refreshWorkingSet } from "../../store/workingSet/thunks";
import { formatEntryCount } from "../../utils/outreach";
import OrphanedEntriesNotice from "./OrphanedEntriesNotice";

/** The most urgent fact about the connection and the queue, at the top of every screen. */
const SyncBanner = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const route = useRoute();
    const status = useSelector(selectSyncStatus);
    const pendingText = formatEntryCount(status.pendingCount);

    if (!status.isOnline) {
        const detail =
            status.pendingCount > 0
                ? `${pendingText} will send when you reconnect.`
                : "Some actions need a connection.";
        return <NoticeBanner icon="cloud-off-outline" message={`Offline. ${detail}`} />;
    }
    if (status.isRetrying) {
        return (
            <NoticeBanner
                icon="cloud-clock-outline"
                message={`${pendingText} waiting to send.`}
                actionLabel="Send now"
                onPressAction={() => dispatch(flushOutreachQueue())}
            />
        );
    }
    if (status.hasBacklog) {
        return (
            <NoticeBanner
                tone="primary"
                icon="cloud-upload-outline"
                message={`Sending ${pendingText}…`}
            />
        );
    }
    if (status.failedCount > 0) {
        return (
            <NoticeBanner
                tone="error"
                icon="cloud-alert-outline"
                message={`${formatEntryCount(status.failedCount)} couldn't be sent.`}
                actionLabel={route.name === "MyActivity" ? undefined : "Review"}
                onPressAction={() => navigation.navigate("MyActivity")}
            />
        );
    }
    if (status.hasUnreadableEntries) {
        return (
            <NoticeBanner
                icon="alert-outline"
                message="Some entries on this phone can't be read. They are kept: restart or update Kinvass to send them."
            />
        );
    }
    if (status.hasCacheWriteFailed) {
        return (
            <NoticeBanner
                icon="alert-outline"
                message="Your voters aren't saved for offline use. Free up some space."
                actionLabel="Retry"
                onPressAction={() => dispatch(refreshWorkingSet())}
            />
        );
    }
    return route.name === "CampaignPicker" ? <OrphanedEntriesNotice /> : null;
};

export default SyncBanner;
