import { api } from "../api";
import { useServices } from "./useServices";
import { useVoterAction } from "./useVoterAction";

/** Returns an action that claims `voter`, and whether it is running. */
export const useClaim = (voter, { onSuccess } = {}) => {
    const { haptics } = useServices();
    const [claimVoter, isClaiming] = useVoterAction(api.endpoints.claimVoter, {
        offlineMessage: "Connect to claim",
        onSuccess: () => {
            haptics.signalSuccess();
            onSuccess?.();
        },
    });

    return [() => claimVoter({ voterId: voter.id }), isClaiming];
};
