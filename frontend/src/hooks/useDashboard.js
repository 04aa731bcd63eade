import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { api } from "../api";
import { selectUncountedEntries } from "../store/outreachQueue/selectors";
import { getCalendarDate } from "../utils/dates";
import { useCampaign } from "./useCampaign";
import { useSavedQuery } from "./useSavedQuery";

// Without `isFetching`, the start of a request does not render the whole dashboard again.
const selectFromResult = ({ currentData, error, fulfilledTimeStamp }) => ({
    currentData,
    error,
    fulfilledTimeStamp,
});

const addWeekEntries = (personal, entries, campaign) => {
    const weekEntries = entries.filter(
        ({ campaignId, occurredAt }) =>
            campaignId === campaign.id &&
            getCalendarDate(new Date(occurredAt), campaign.timeZone) >= personal.weekStartDate,
    );
    return { ...personal, weekOutreachCount: personal.weekOutreachCount + weekEntries.length };
};

/** Reads the dashboard, with the queued entries added to this week's outreach count. */
export const useDashboard = () => {
    const { campaign, isManager } = useCampaign();
    const isFocused = useIsFocused();
    const query = useSavedQuery(
        api.endpoints.getDashboard,
        { campaignId: campaign.id },
        // Every member's work invalidates a manager's dashboard, and its aggregates are expensive.
        { skip: isManager && !isFocused, selectFromResult },
    );
    const entries = useSelector((state) => selectUncountedEntries(state, query.fulfilledTimeStamp));

    const personal = query.data && addWeekEntries(query.data.personal, entries, campaign);
    return { ...query, data: query.data && { ...query.data, personal } };
};
