import MatchListScreen from "./MatchListScreen";

export const MATCHES_ROUTES = [
    // From iOS 26 the back swipe can start anywhere, and would compete with a swipe on a match.
    { name: "MatchList", component: MatchListScreen, options: { fullScreenGestureEnabled: false } },
];
