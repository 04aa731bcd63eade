import { createInviteLink } from "../utils/invites";
import { showErrorToast, showInfoToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useServices } from "./useServices";

/** Returns a function that opens the share sheet with the campaign's invite link and code. */
export const useShareInvite = () => {
    const { sharing } = useServices();
    const { name, inviteCode, isJoiningOpen } = useCampaign().campaign;

    const shareInvite = async () => {
        if (!isJoiningOpen) {
            showInfoToast("Joining is closed. Reopen it on the Volunteers tab first.");
            return;
        }
        try {
            await sharing.shareText(
                `Volunteer with ${name} on Kinvass. Enter the code ${inviteCode} in the app, ` +
                    `or open ${createInviteLink(inviteCode)}`,
            );
        } catch (error) {
            showErrorToast(error, shareInvite);
        }
    };

    return shareInvite;
};
