import { api } from "../../api";
import { OverflowMenu } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useServerAction } from "../../hooks/useServerAction";
import { showSuccessToast } from "../../utils/toasts";

const REMOVAL_DIALOG = {
    title: "Remove synced data?",
    message:
        "This clears your matches in every campaign, from this phone and the server, and turns " +
        "contact sync off. Voters you claimed stay yours.",
    confirmLabel: "Remove",
    isDestructive: true,
};

/** The header menu that turns contact sync off and removes its data. */
const SyncMenu = ({ sync }) => {
    const requestConfirmation = useConfirmation();
    const [deleteMatches, isDeleting] = useServerAction(api.endpoints.deleteMatches, {
        offlineMessage: "Connect to remove synced data",
        onSuccess: () => showSuccessToast("Synced data removed. Your claims were kept."),
    });

    const removeSyncedData = async () => {
        if (await requestConfirmation(REMOVAL_DIALOG)) {
            await deleteMatches();
        }
    };

    return (
        <OverflowMenu
            title="Contact sync"
            items={[
                sync.isEnabled && {
                    title: "Turn off contact sync",
                    icon: "sync-off",
                    disabled: sync.isRunning,
                    onPress: sync.disableSync,
                },
                {
                    title: "Remove synced data",
                    icon: "trash-can-outline",
                    isDestructive: true,
                    disabled: sync.isRunning || isDeleting,
                    onPress: removeSyncedData,
                },
            ]}
        />
    );
};

export default SyncMenu;
