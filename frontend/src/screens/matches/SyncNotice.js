import { NoticeBanner, SurfaceCard } from "../../components";
import SyncProgress from "./SyncProgress";

const getNoticeProps = (sync) => {
    if (sync.isAccessDenied) {
        return {
            tone: "warning",
            icon: "account-lock-outline",
            message: "Contacts access is off, so Kinvass can't look for matches.",
            actionLabel: "Open settings",
            onPressAction: sync.openSettings,
        };
    }
    if (!sync.result) {
        return {
            tone: "primary",
            icon: "cellphone-lock",
            message: "Sync to see your contacts' names beside these voters.",
            actionLabel: "Sync",
            onPressAction: sync.startSync,
        };
    }
    if (!sync.isEnabled) {
        return {
            tone: "neutral",
            icon: "sync-off",
            message: "Contact sync is off. New voters aren't checked.",
            actionLabel: "Turn on",
            onPressAction: sync.startSync,
        };
    }
    if (sync.isAccessLimited) {
        return {
            tone: "primary",
            icon: "account-filter-outline",
            message: "Only shared contacts were checked.",
            actionLabel: "Add contacts",
            onPressAction: sync.shareMoreContacts,
        };
    }
    return null;
};

/** Renders the progress of a running sync, or the reason why matches may be missing. */
const SyncNotice = ({ sync }) => {
    if (sync.isRunning) {
        return (
            <SurfaceCard>
                <SyncProgress />
            </SurfaceCard>
        );
    }
    const noticeProps = getNoticeProps(sync);
    return noticeProps ? <NoticeBanner {...noticeProps} /> : null;
};

export default SyncNotice;
