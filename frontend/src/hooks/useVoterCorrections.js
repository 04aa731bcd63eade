import { useNavigation } from "@react-navigation/native";
import { api } from "../api";
import { showSuccessToast } from "../utils/toasts";
import { formatVoterName } from "../utils/voters";
import { useConfirmation } from "./useConfirmation";
import { useServerAction } from "./useServerAction";
import { useVoterAction } from "./useVoterAction";

const OFFLINE_MESSAGE = "Connect to change this voter";

/** Returns the actions of the voter's menu. Those that are hard to reverse ask first. */
export const useVoterCorrections = (voter) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const [sendFlags] = useVoterAction(api.endpoints.updateVoterFlags, {
        offlineMessage: OFFLINE_MESSAGE,
    });
    const [sendRestriction] = useServerAction(api.endpoints.markDoNotContact, {
        offlineMessage: "Connect to set this here, or set it in Log outreach",
    });
    const [sendRestrictionRemoval] = useServerAction(api.endpoints.removeDoNotContact, {
        offlineMessage: OFFLINE_MESSAGE,
        onSuccess: () => showSuccessToast("This voter can be contacted again"),
    });
    const [sendDeletion] = useServerAction(api.endpoints.deleteVoter, {
        offlineMessage: OFFLINE_MESSAGE,
        onSuccess: () => {
            showSuccessToast("Voter deleted");
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
    });
    const voterId = voter.id;
    const name = formatVoterName(voter);

    const updateFlags = (voterFlagsRequest) => sendFlags({ voterId, voterFlagsRequest });

    const markDoNotContact = async (reason) => {
        const isConfirmed = await requestConfirmation({
            title: `Stop contacting ${name}?`,
            message:
                "They leave every work list, in future elections too. Only a manager can undo this.",
            confirmLabel: "Stop contacting",
            isDestructive: true,
        });
        if (isConfirmed) {
            await sendRestriction({ voterId, doNotContactRequest: { reason } });
        }
    };

    const removeDoNotContact = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Contact ${name} again?`,
            message:
                "They return to the work lists. Do this only if it was a mistake, or they asked you to.",
            confirmLabel: "Allow contact",
        });
        if (isConfirmed) {
            await sendRestrictionRemoval({ voterId });
        }
    };

    const deleteVoter = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Delete ${name}?`,
            message: "They are removed from this election. This can't be undone.",
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed) {
            await sendDeletion({ voterId });
        }
    };

    return { updateFlags, markDoNotContact, removeDoNotContact, deleteVoter };
};
