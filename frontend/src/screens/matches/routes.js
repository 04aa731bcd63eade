export const MATCHES_ROUTES = [
    // From iOS 26 the back swipe can start anywhere, and would compete with a swipe on a match.
    {
        name: "MatchList",
        getComponent: () => require("./MatchListScreen").default,
        options: { fullScreenGestureEnabled: false },
    },
];
