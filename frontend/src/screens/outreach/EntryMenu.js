import { api } from "../../api";
import { OverflowMenu } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useServerAction } from "../../hooks/useServerAction";
import { describeEntryResult } from "../../utils/outreach";
import { showSuccessToast } from "../../utils/toasts";

const VOID_DIALOG = {
    title: "Void this entry?",
    message:
        "It leaves the voter's history and no longer counts. A wrong number or do not contact that it reported is withdrawn too.",
    confirmLabel: "Void",
    isDestructive: true,
};

/** The actions on an entry that the server has stored. */
const EntryMenu = ({ entry }) => {
    const requestConfirmation = useConfirmation();
    const [voidOutreach, isVoiding] = useServerAction(api.endpoints.voidOutreach, {
        offlineMessage: "Connect to void this entry",
        onSuccess: () => showSuccessToast("Entry voided"),
    });

    const confirmVoid = async () => {
        if (await requestConfirmation(VOID_DIALOG)) {
            await voidOutreach({ outreachId: entry.id });
        }
    };

    return (
        <OverflowMenu
            label="Entry options"
            title={describeEntryResult(entry)}
            items={[
                {
                    title: "Void entry",
                    icon: "close-circle-outline",
                    isDestructive: true,
                    disabled: isVoiding,
                    onPress: confirmVoid,
                },
            ]}
        />
    );
};

export default EntryMenu;
