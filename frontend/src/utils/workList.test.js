import { buildVoter } from "@kinvass/dev/testing/builders";
import { buildWorkList, findHousemates, findResumeSlot } from "./workList";

const buildSlot = (id, { doorIndex = id, ...voterFields } = {}) => ({
    voter: buildVoter({ id, ...voterFields }),
    doorIndex,
    isCompleted: Boolean(voterFields.lastContactAt),
});

const getVoterIds = (slots) => slots.map(({ voter }) => voter.id);

describe("buildWorkList", () => {
    const slots = [
        buildSlot(1, { phoneE164: null }),
        buildSlot(2),
        buildSlot(3, { isPriority: true }),
    ];

    test("keeps the walking order of a canvass", () => {
        expect(getVoterIds(buildWorkList(slots, "canvass"))).toEqual([1, 2, 3]);
    });

    test("starts a call list with priority voters and ends it with those who have no phone", () => {
        expect(getVoterIds(buildWorkList(slots, "calls"))).toEqual([3, 2, 1]);
    });

    test("omits voters who voted or must not be contacted, unless they are completed", () => {
        const uncontactableSlots = [
            buildSlot(1, { hasVoted: true }),
            buildSlot(2, { doNotContactReason: "moved" }),
            buildSlot(3, { hasVoted: true, lastContactAt: "2027-10-09T16:00:00Z" }),
        ];

        expect(getVoterIds(buildWorkList(uncontactableSlots, "canvass"))).toEqual([3]);
    });
});

test("a call list has no housemates", () => {
    const slots = [buildSlot(1), buildSlot(2, { doorIndex: 1 })];

    expect(findHousemates(slots, slots[0], "calls")).toEqual([]);
});

describe("findResumeSlot", () => {
    test("follows the most recently completed voter", () => {
        const slots = [
            buildSlot(1),
            buildSlot(2, { lastContactAt: "2027-10-09T17:00:00Z" }),
            buildSlot(3),
            buildSlot(4, { lastContactAt: "2027-10-09T16:00:00Z" }),
            buildSlot(5),
        ];

        expect(findResumeSlot(slots, { taskType: "canvass" }).voter.id).toBe(3);
    });

    test("returns to skipped voters after the last one", () => {
        const slots = [buildSlot(1), buildSlot(2, { lastContactAt: "2027-10-09T17:00:00Z" })];

        expect(findResumeSlot(slots, { taskType: "canvass" }).voter.id).toBe(1);
    });
});
