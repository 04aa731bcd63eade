import { useSelector } from "react-redux";
import { selectCurrentCampaign, selectCurrentElection } from "../store/campaigns/slice";
import { selectUser } from "../store/session/slice";
import { getToday } from "../utils/dates";

/**
 * Returns the context of a campaign screen. `election` is undefined if the campaign has none, and
 * `today` is in the campaign's time zone.
 */
export const useCampaign = () => {
    const campaign = useSelector(selectCurrentCampaign);
    const election = useSelector(selectCurrentElection);
    const user = useSelector(selectUser);

    const isElectionClosed = (electionId) =>
        campaign.elections.some(({ id, status }) => id === electionId && status === "closed");

    return {
        campaign,
        election,
        user,
        isManager: campaign.role === "manager",
        isElectionClosed,
        today: getToday(campaign.timeZone),
    };
};
