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

// @exodus/bytes takes a global Buffer as proof of Node's TextDecoder, but Expo's reads only UTF-8.
// A phone has no Buffer, so the library is loaded without it.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
    const { Buffer: nodeBuffer } = globalThis;
    globalThis.Buffer = undefined;
    const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
    globalThis.Buffer = nodeBuffer;
    return library;
});

// Metro resolves this module to its source. The CommonJS build loses the gesture callbacks' worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
    jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
