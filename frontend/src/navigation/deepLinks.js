import { getStateFromPath } from "@react-navigation/native";
import { LINK_PREFIX } from "../utils/invites";

const LINK_CONFIG = {
    screens: {
        JoinCampaign: "join/:inviteCode",
    },
};

/** @returns {{ name: string, params: object } | undefined} The screen that `url` opens. */
export const parseDeepLink = (url) => {
    if (!url?.startsWith(LINK_PREFIX)) {
        return undefined;
    }
    const route = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG)?.routes[0];
    return route && { name: route.name, params: route.params };
};
