import { api } from "../api";
import { useCampaign } from "./useCampaign";
import { useSavedQuery } from "./useSavedQuery";

/** Queries the selected campaign's members, removed ones included. Only a manager can list them. */
export const useMembers = () => {
    const { campaign, isManager } = useCampaign();

    return useSavedQuery(
        api.endpoints.listMembers,
        { campaignId: campaign.id },
        { skip: !isManager },
    );
};
