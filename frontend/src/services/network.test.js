import NetInfo from "@react-native-community/netinfo";
import { createNetworkService } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

const serverUrl = "https://api.example.org";

const collectReports = (states) => {
    const reports = [];
    createNetworkService({ serverUrl }).subscribe((isConnected) => reports.push(isConnected));
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    states.forEach((state) => emitState(state));
    return reports;
};

test("checks reachability with GET /health", () => {
    createNetworkService({ serverUrl });

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
        expect.objectContaining({
            reachabilityUrl: "https://api.example.org/health",
            reachabilityMethod: "GET",
        }),
    );
});

test.each([
    [200, true],
    [503, false],
])("maps status %i to reachable=%s", async (status, isReachable) => {
    createNetworkService({ serverUrl });
    const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

    expect(await reachabilityTest({ status })).toBe(isReachable);
});

test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as %s", (state, isConnected) => {
    expect(collectReports([state])).toEqual([isConnected]);
});

test("does not repeat an unchanged value", () => {
    const states = [true, true, false].map((isConnected) => ({ isConnected }));

    expect(collectReports(states)).toEqual([true, false]);
});
