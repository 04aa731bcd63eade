import { createSelector } from "@reduxjs/toolkit";
import { selectCampaigns, selectCurrentCampaign } from "../campaigns/slice";
import { selectIsOnline } from "../device/slice";
import { selectHasWorkingSetWriteFailed } from "../workingSet/selectors";
import { selectQueuedEntries, selectSendableEntries } from "./selectors";

// Fewer entries, such as those of one door, are sent too quickly to report without a flicker.
const MIN_BACKLOG_COUNT = 10;

/** `failedCount` covers the selected campaign, and `pendingCount` all campaigns. */
export const selectSyncStatus = createSelector(
    [
        (state) => state.outreachQueue,
        selectSendableEntries,
        selectCurrentCampaign,
        selectIsOnline,
        selectHasWorkingSetWriteFailed,
    ],
    (queue, sendableEntries, campaign, isOnline, hasCacheWriteFailed) => {
        const pendingEntries = queue.entries.filter((entry) => entry.syncState === "pending");
        const failedEntries = queue.entries.filter(
            (entry) => entry.syncState === "failed" && entry.campaignId === campaign?.id,
        );
        return {
            isOnline,
            pendingCount: pendingEntries.length,
            failedCount: failedEntries.length,
            isRetrying: sendableEntries.length > 0 && queue.failedAttemptCount > 0,
            hasBacklog: sendableEntries.length >= MIN_BACKLOG_COUNT,
            hasUnreadableEntries: queue.hasUnreadableEntries,
            hasCacheWriteFailed,
        };
    },
);

/** The failed entries of campaigns to which the user no longer belongs. No list shows them. */
export const selectOrphanedEntries = createSelector(
    [selectQueuedEntries, selectCampaigns],
    (entries, campaigns) =>
        entries.filter(
            (entry) =>
                entry.syncState === "failed" &&
                campaigns?.every((campaign) => campaign.id !== entry.campaignId),
        ),
);
