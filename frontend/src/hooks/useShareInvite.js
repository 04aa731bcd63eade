import { createInviteLink } from "../utils/invites";
import { showErrorToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useServices } from "./useServices";

/** Returns a function that opens the share sheet with the campaign's invite link and code. */
export const useShareInvite = () => {
    const { sharing } = useServices();
    const { name, inviteCode } = useCampaign().campaign;

    const shareInvite = async () => {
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
