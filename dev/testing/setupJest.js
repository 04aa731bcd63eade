import "react-native-gesture-handler/jestSetup";

jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout engine, and FlashList mounts no row until it has measured its viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// Friday noon in New York, 18 days before the election of `buildElection`.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-10-15T16:00:00Z") }));
