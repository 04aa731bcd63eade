import App from "@kinvass/frontend/App";
import { campaignSelected } from "@kinvass/frontend/src/store/campaigns/slice";
import { createStore } from "@kinvass/frontend/src/store/createStore";
import { destinationRequested } from "@kinvass/frontend/src/store/destination/slice";
import { writeStoredSession } from "@kinvass/frontend/src/store/session/storage";
import { act, render } from "@testing-library/react-native";
import { createFakeServices } from "../fakes";
import { createFakeApi } from "../fakes/api";
import { createFakeSockets } from "../fakes/socket";
import { buildCampaign, buildUser } from "./builders";

// React applies updates when `act` exits, so each step lets effects start the next request.
const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 50;

/** Advances the fake clock by `durationMs`, and then lets requests and renders finish. */
export const advanceTime = async (durationMs = 0) => {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
        await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
    }
};

/**
 * Creates a phone with fake services and a fake API, on which `user` is signed in and has selected
 * `campaign`. Pass null for either to omit that step.
 */
export const createTestDevice = ({ user = buildUser(), campaign = buildCampaign() } = {}) => {
    const fakeApi = createFakeApi();
    const { openSocket, openedSockets } = createFakeSockets();
    const services = createFakeServices({ httpAdapter: fakeApi.adapter, openSocket });
    const sessionWrite = user && writeStoredSession(services, { token: "token-1", user });
    fakeApi.setResponse("listCampaigns", {
        items: campaign ? [campaign] : [],
        removedCampaigns: [],
    });

    let store;

    const dispatchAction = async (action) => {
        await act(async () => store.dispatch(action));
        await advanceTime();
    };

    const openScreen = (name, params) => dispatchAction(destinationRequested({ name, params }));

    /** Renders the whole app. A later call, after `screen.unmount()`, is a cold start. */
    const launchApp = async (screenName, params) => {
        await sessionWrite;
        store = createStore(services);
        render(<App services={services} store={store} />);
        await advanceTime();
        if (user && campaign) {
            await dispatchAction(campaignSelected(campaign.id));
        }
        if (screenName) {
            await openScreen(screenName, params);
        }
    };

    const setOnline = async (isOnline) => {
        fakeApi.setReachable(isOnline);
        act(() => services.network.setConnected(isOnline));
        await advanceTime();
    };

    return {
        services,
        fakeApi,
        openedSockets,
        getStore: () => store,
        dispatchAction,
        launchApp,
        openScreen,
        setOnline,
    };
};
