import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({
    name: "session",
    initialState: { isRestored: false, token: null, user: null },
    reducers: {
        /** Dispatched after a sign-in, and at launch if a session is stored. */
        sessionStarted: (state, { payload: { token, user } }) => ({
            isRestored: true,
            token,
            user,
        }),
        /** Dispatched after a sign-out or a revocation, and at launch if no session is stored. */
        sessionEnded: () => ({ isRestored: true, token: null, user: null }),
        userUpdated: (state, { payload: user }) => {
            state.user = user;
        },
    },
    selectors: {
        selectIsSessionRestored: (state) => state.isRestored,
        selectToken: (state) => state.token,
        selectUser: (state) => state.user,
        selectUserId: (state) => state.user?.id,
    },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectIsSessionRestored, selectToken, selectUser, selectUserId } =
    sessionSlice.selectors;
