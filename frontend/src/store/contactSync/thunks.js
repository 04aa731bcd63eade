import { api } from "../../api";
import { fetchUncached } from "../../api/uncachedQuery";
import { selectCurrentCampaign, selectCurrentElection } from "../campaigns/slice";
import { selectUserId } from "../session/slice";
import { indexAddressBook } from "./addressBook";
import { selectIsSyncRunning, syncEnded, syncProgressed, syncStarted } from "./progressSlice";
import { contactsSynced, selectIsContactSyncEnabled, selectSyncResult } from "./slice";

export const MAX_HASHES_PER_REQUEST = 5000;

export const canReadContacts = (permission) => ["granted", "limited"].includes(permission);

/** The hashes are sorted, because the address book's order would reveal the order of the names. */
const createHashBatches = (contactsByHash) => {
    const hashes = [...contactsByHash.keys()].sort();
    const batches = [];
    for (let offset = 0; offset < hashes.length; offset += MAX_HASHES_PER_REQUEST) {
        batches.push(hashes.slice(offset, offset + MAX_HASHES_PER_REQUEST));
    }
    return batches;
};

/**
 * Matches the address book against the selected election, and enables the campaign's automatic
 * sync. It resolves to the SyncResult, or to null if another sync is running or the user signs out.
 * It rejects if the contacts cannot be read or a request fails.
 * @param {{ shouldNotify: boolean }} options Whether new matches produce a notification.
 */
export const syncContacts =
    ({ shouldNotify }) =>
    async (dispatch, getState, services) => {
        if (selectIsSyncRunning(getState())) {
            return null;
        }
        const { id: campaignId, regionCode } = selectCurrentCampaign(getState());
        const { id: electionId, votersAddedAt } = selectCurrentElection(getState());
        const userId = selectUserId(getState());
        const hasUserChanged = () => selectUserId(getState()) !== userId;

        dispatch(syncStarted());
        try {
            const { contactCount, contactsByHash } = await indexAddressBook(services, {
                regionCode,
                onProgress: (progress) => dispatch(syncProgressed(progress)),
            });
            // A sign-out during a request needs no check here: it makes that request fail.
            if (hasUserChanged()) {
                return null;
            }

            const contactsByVoterId = {};
            for (const phoneHashes of createHashBatches(contactsByHash)) {
                const lookup = api.endpoints.lookUpMatches.initiate(
                    { matchLookupRequest: { electionId, phoneHashes, shouldNotify } },
                    { track: false },
                );
                const { voterIds } = await dispatch(lookup).unwrap();
                phoneHashes.forEach((hash, index) => {
                    for (const voterId of voterIds[index]) {
                        contactsByVoterId[voterId] = contactsByHash.get(hash);
                    }
                });
            }

            const syncedAt = new Date().toISOString();
            const result = { syncedAt, votersAddedAt, contactCount, contactsByVoterId };
            dispatch(contactsSynced({ campaignId, electionId, result }));
            return result;
        } finally {
            dispatch(syncEnded());
        }
    };

const selectIsSyncOutdated = (state) => {
    const election = selectCurrentElection(state);
    return (
        Boolean(election?.votersAddedAt) &&
        election.status !== "closed" &&
        selectIsContactSyncEnabled(state, election.campaignId) &&
        selectSyncResult(state, election.id)?.votersAddedAt !== election.votersAddedAt
    );
};

/** Syncs an opted-in phone if voters were added since its last sync. It never shows a prompt. */
export const syncContactsIfOutdated = () => async (dispatch, getState, services) => {
    if (!selectIsContactSyncEnabled(getState(), selectCurrentCampaign(getState())?.id)) {
        return;
    }
    await dispatch(fetchUncached(api.endpoints.listCampaigns));
    const permission = await services.contacts.getPermission();
    if (canReadContacts(permission) && selectIsSyncOutdated(getState())) {
        // After a failure the sync is still outdated, so the next foreground repeats it.
        await dispatch(syncContacts({ shouldNotify: true })).catch(() => null);
    }
};
