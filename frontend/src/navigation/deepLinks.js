import { getStateFromPath } from "@react-navigation/native";

const LINK_PREFIX = "kinvass://";
const LINK_CONFIG = {
    screens: {
        JoinCampaign: "join/:inviteCode",
    },
};

export const createInviteLink = (inviteCode) => `${LINK_PREFIX}join/${inviteCode}`;

/** @returns {{ name: string, params: object } | undefined} The screen that `url` opens. */
export const parseDeepLink = (url) => {
    if (!url?.startsWith(LINK_PREFIX)) {
        return undefined;
    }
    const route = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG)?.routes[0];
    return route && { name: route.name, params: route.params };
};
