import { formatRelativeDay } from "./dates";
import { normalizeSearchText } from "./searchText";
import { formatCount, formatQuantity, joinDetails } from "./text";

export const ROLE_OPTIONS = [
    { value: "manager", label: "Manager", tone: "primary" },
    { value: "volunteer", label: "Volunteer", tone: "neutral" },
];

export const isActiveMember = (member) => member.status === "active";

export const isSoleManager = (members, userId) => {
    const managers = members.filter(
        (member) => isActiveMember(member) && member.role === "manager",
    );
    return managers.length === 1 && managers[0].userId === userId;
};

/** "24 members", without the removed ones. */
export const formatMemberCount = (members) =>
    formatQuantity(members.filter(isActiveMember).length, "member");

/** "Joined today" or "Joined Oct 9" */
export const formatJoinDate = (member, timeZone) =>
    `Joined ${formatRelativeDay(member.joinedAt, timeZone)}`;

/** "34 claimed · 640 logged", or the join date while both counts are zero. */
export const describeMemberActivity = (member, timeZone) =>
    member.claimCount + member.outreachCount === 0
        ? formatJoinDate(member, timeZone)
        : joinDetails([
              `${formatCount(member.claimCount)} claimed`,
              `${formatCount(member.outreachCount)} logged`,
          ]);

/** Matches the words of `searchText` in any order, ignoring case and accents. */
export const searchMembers = (members, searchText) => {
    const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
    return members.filter(({ displayName }) =>
        words.every((word) => normalizeSearchText(displayName).includes(word)),
    );
};
