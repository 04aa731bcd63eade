import { api } from "../api";
import { showSuccessToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useConfirmation } from "./useConfirmation";
import { useServerAction } from "./useServerAction";

/** Returns a manager's actions on the invite code of the selected campaign. */
export const useInviteControls = () => {
    const { id: campaignId, inviteCode } = useCampaign().campaign;
    const requestConfirmation = useConfirmation();
    const [sendRegeneration] = useServerAction(api.endpoints.regenerateInviteCode, {
        offlineMessage: "Connect to get a new code",
        onSuccess: (campaign) => showSuccessToast(`The new code is ${campaign.inviteCode}`),
    });
    const [sendJoining, isChangingJoining] = useServerAction(api.endpoints.setJoining, {
        offlineMessage: "Connect to change who can join",
    });

    const regenerateCode = async () => {
        const isConfirmed = await requestConfirmation({
            title: "Replace the invite code?",
            message: `${inviteCode}, its link and its QR code will stop working. Current members stay.`,
            confirmLabel: "Replace code",
            isDestructive: true,
        });
        if (isConfirmed) {
            await sendRegeneration({ campaignId });
        }
    };

    const setJoining = (isJoiningOpen) =>
        sendJoining({ campaignId, joiningRequest: { isJoiningOpen } });

    return {
        regenerateCode,
        openJoining: () => setJoining(true),
        closeJoining: () => setJoining(false),
        isChangingJoining,
    };
};
