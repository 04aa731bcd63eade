import { createSlice } from "@reduxjs/toolkit";

/** This phone's alert preferences. The notification types are muted on the server. */
export const notificationsSlice = createSlice({
    name: "notifications",
    // `permission` is null until the push service has reported it.
    initialState: {
        permission: null,
        isPermissionCardDismissed: false,
        areFollowUpRemindersEnabled: true,
    },
    reducers: {
        pushPermissionChanged: (state, { payload: permission }) => {
            state.permission = permission;
        },
        permissionCardDismissed: (state) => {
            state.isPermissionCardDismissed = true;
        },
        followUpRemindersToggled: (state, { payload: isEnabled }) => {
            state.areFollowUpRemindersEnabled = isEnabled;
        },
    },
    selectors: {
        selectPushPermission: (state) => state.permission,
        selectIsPermissionCardVisible: (state) =>
            state.permission === "undetermined" && !state.isPermissionCardDismissed,
        selectAreFollowUpRemindersEnabled: (state) => state.areFollowUpRemindersEnabled,
    },
});

export const { pushPermissionChanged, permissionCardDismissed, followUpRemindersToggled } =
    notificationsSlice.actions;
export const {
    selectPushPermission,
    selectIsPermissionCardVisible,
    selectAreFollowUpRemindersEnabled,
} = notificationsSlice.selectors;
