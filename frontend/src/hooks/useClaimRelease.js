import { api } from "../api";
import { showSuccessToast } from "../utils/toasts";
import { formatVoterName } from "../utils/voters";
import { useCampaign } from "./useCampaign";
import { useConfirmation } from "./useConfirmation";
import { useVoterAction } from "./useVoterAction";

/** Returns an action that asks and then releases the claim on `voter`, and whether it is running. */
export const useClaimRelease = (voter) => {
    const { user } = useCampaign();
    const requestConfirmation = useConfirmation();
    const [releaseVoter, isReleasing] = useVoterAction(api.endpoints.releaseVoter, {
        offlineMessage: "Connect to release",
        onSuccess: () => showSuccessToast("Claim released"),
    });

    const confirmRelease = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Release ${formatVoterName(voter)}?`,
            message:
                voter.claimedBy === user.id
                    ? "Anyone can then claim this voter. Your outreach stays in the history."
                    : `${voter.claimedByName} will be notified, and anyone can then claim this voter.`,
            confirmLabel: "Release claim",
        });
        if (isConfirmed) {
            await releaseVoter({ voterId: voter.id });
        }
    };

    return [confirmRelease, isReleasing];
};
