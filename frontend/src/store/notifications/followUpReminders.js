import { parseISO } from "date-fns/parseISO";
import { isElectionUnclosed } from "../../utils/elections";
import { listFollowUps } from "../../utils/nextVoter";
import { formatQuantity } from "../../utils/text";
import { selectCampaigns } from "../campaigns/slice";
import { selectQueuedEntries } from "../outreachQueue/selectors";
import {
    selectSavedVoters,
    selectWorkingSetRecords,
    selectWorkingSetStatus,
} from "../workingSet/selectors";
import { setFollowUpReminders } from "./alerts";
import { selectAreFollowUpRemindersEnabled } from "./slice";

// In the device's time zone: the reminder is personal, and no server row corresponds to it.
const REMINDER_TIME = "10:00";
const INPUT_SELECTORS = [
    selectAreFollowUpRemindersEnabled,
    selectCampaigns,
    selectQueuedEntries,
    selectWorkingSetRecords,
];

/** Builds one reminder per follow-up date. It appears on a locked phone, so it names no voter. */
const buildElectionReminders = (campaign, election, voters) => {
    const countsByDate = {};
    for (const { followUpDate } of listFollowUps(voters)) {
        countsByDate[followUpDate] = (countsByDate[followUpDate] ?? 0) + 1;
    }
    const destination = { name: "FollowUps", campaignId: campaign.id, electionId: election.id };
    return Object.entries(countsByDate).map(([date, count]) => ({
        id: `follow_up:${election.id}:${date}`,
        title: `${formatQuantity(count, "follow-up")} due today`,
        body: `See who to get back to for ${campaign.name}.`,
        data: { destination },
        triggerAt: parseISO(`${date}T${REMINDER_TIME}`).toISOString(),
    }));
};

const buildReminders = (state) =>
    (selectCampaigns(state) ?? []).flatMap((campaign) =>
        campaign.elections
            .filter(isElectionUnclosed)
            .flatMap((election) =>
                buildElectionReminders(campaign, election, selectSavedVoters(state, election.id)),
            ),
    );

/** The saved voters include queued entries, so a follow-up that is logged offline is scheduled too. */
export const registerFollowUpListener = (startListening) =>
    startListening({
        predicate: (action, state, previousState) =>
            selectWorkingSetStatus(state).isLoaded &&
            INPUT_SELECTORS.some(
                (selectInput) => selectInput(state) !== selectInput(previousState),
            ),
        effect: (action, { getState, extra: services }) =>
            setFollowUpReminders(
                services,
                selectAreFollowUpRemindersEnabled(getState()) ? buildReminders(getState()) : [],
            ),
    });
