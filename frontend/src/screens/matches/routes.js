import MatchListScreen from "./MatchListScreen";

export const MATCHES_ROUTES = [{ name: "MatchList", component: MatchListScreen }];
