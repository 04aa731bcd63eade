export const LINK_PREFIX = "kinvass://";

const INVITE_LINK_PATTERN = new RegExp(`${LINK_PREFIX}join/(\\w+)`, "i");

export const createInviteLink = (inviteCode) => `${LINK_PREFIX}join/${inviteCode}`;

/** Returns the code of the invite link in `text`, or `text` itself if it contains no link. */
export const extractInviteCode = (text) => INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
