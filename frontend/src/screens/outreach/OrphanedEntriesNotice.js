import { useDispatch, useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { selectOrphanedEntries } from "../../store/outreachQueue/syncStatus";
import { discardEntries } from "../../store/outreachQueue/thunks";
import { formatEntryCount } from "../../utils/outreach";
import { showErrorToast } from "../../utils/toasts";

/** Reports the refused entries of former campaigns, which are kept in case the user is restored. */
const OrphanedEntriesNotice = () => {
    const dispatch = useDispatch();
    const requestConfirmation = useConfirmation();
    const entries = useSelector(selectOrphanedEntries);
    const entryCountText = formatEntryCount(entries.length);

    const confirmDiscard = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Discard ${entryCountText}?`,
            message:
                "If a manager restores you to that campaign, you can retry what you keep from My activity.",
            confirmLabel: "Discard",
            cancelLabel: "Keep",
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(discardEntries(entries)).catch(showErrorToast);
        }
    };

    return entries.length > 0 ? (
        <NoticeBanner
            icon="cloud-alert-outline"
            message={`${entryCountText} for a former campaign couldn't be sent.`}
            actionLabel="Review"
            onPressAction={confirmDiscard}
        />
    ) : null;
};

export default OrphanedEntriesNotice;
