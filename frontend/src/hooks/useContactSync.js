import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { createOfflineError, isConnectionError } from "../api/httpClient";
import { selectIsSyncRunning } from "../store/contactSync/progressSlice";
import {
    contactSyncDisabled,
    selectIsContactSyncEnabled,
    selectSyncResult,
} from "../store/contactSync/slice";
import { canReadContacts, syncContacts } from "../store/contactSync/thunks";
import { selectIsInBackground, selectIsOnline } from "../store/device/slice";
import { formatQuantity } from "../utils/text";
import { showErrorToast, showSuccessToast } from "../utils/toasts";
import { useServices } from "./useServices";

const OFFLINE_ERROR = createOfflineError("Connect to sync contacts");

/**
 * Returns the state and the actions of contact sync for `election`, which must be the selected one.
 * `isAccessDenied` stays false until the user has asked for a sync.
 */
export const useContactSync = (election) => {
    const dispatch = useDispatch();
    const { contacts, haptics, links } = useServices();
    const isEnabled = useSelector((state) =>
        selectIsContactSyncEnabled(state, election.campaignId),
    );
    const result = useSelector((state) => selectSyncResult(state, election.id));
    const isRunning = useSelector(selectIsSyncRunning);
    const isOnline = useSelector(selectIsOnline);
    const isInBackground = useSelector(selectIsInBackground);
    const [permission, setPermission] = useState("undetermined");
    const [wasRequested, setWasRequested] = useState(false);

    // The user can change the permission in the system settings.
    useEffect(() => {
        if (!isInBackground) {
            contacts.getPermission().then(setPermission);
        }
    }, [contacts, isInBackground]);

    const runSync = async () => {
        try {
            const newResult = await dispatch(syncContacts({ shouldNotify: false }));
            if (newResult) {
                haptics.signalSuccess();
                showSuccessToast(`Checked ${formatQuantity(newResult.contactCount, "contact")}`);
            }
        } catch (error) {
            showErrorToast(isConnectionError(error) ? OFFLINE_ERROR : error, runSync);
        }
    };

    const startSync = async () => {
        const newPermission = await contacts.requestPermission();
        setPermission(newPermission);
        setWasRequested(true);
        if (!canReadContacts(newPermission)) {
            return;
        }
        if (isOnline) {
            await runSync();
        } else {
            showErrorToast(OFFLINE_ERROR, runSync);
        }
    };

    const shareMoreContacts = async () => {
        await contacts.presentAccessPicker();
        await startSync();
    };

    return {
        isEnabled,
        isRunning,
        isAccessDenied: permission === "denied" && (wasRequested || isEnabled),
        isAccessLimited: permission === "limited",
        result,
        startSync,
        shareMoreContacts,
        disableSync: () => dispatch(contactSyncDisabled(election.campaignId)),
        openSettings: () => links.openSettings(),
    };
};
