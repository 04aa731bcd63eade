import { api } from "../api";
import { useCampaign } from "./useCampaign";
import { useSavedQuery } from "./useSavedQuery";

// Without `isFetching`, a refetch causes one render instead of two.
const selectFromResult = ({ currentData, error }) => ({ currentData, error });

/**
 * Reads the tasks of the user's unfinished assignments, nearest due date first, and saves them on
 * the device. `useLocalProgress` adds the queued entries to one of them.
 */
export const useMyTasks = () => {
    const { campaign } = useCampaign();
    const query = useSavedQuery(
        api.endpoints.listMyTasks,
        { campaignId: campaign.id },
        { selectFromResult },
    );
    return { ...query, data: query.data?.items };
};
