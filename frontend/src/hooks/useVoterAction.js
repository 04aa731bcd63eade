import { useDispatch } from "react-redux";
import { api } from "../api";
import { useServerAction } from "./useServerAction";

/** `useServerAction` for a mutation that returns the voter, which is shown without a refetch. */
export const useVoterAction = (endpoint, { offlineMessage, onSuccess }) => {
    const dispatch = useDispatch();

    return useServerAction(endpoint, {
        offlineMessage,
        onSuccess: (voter, mutationArg) => {
            dispatch(api.util.updateQueryData("getVoter", { voterId: voter.id }, () => voter));
            onSuccess?.(voter, mutationArg);
        },
    });
};
