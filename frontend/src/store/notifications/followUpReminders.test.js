import { buildSavedVoter, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { enqueueOutreach } from "../outreachQueue/thunks";
import { followUpRemindersToggled } from "./slice";

const FOLLOW_UP_DATE = "2027-10-18";
const FOLLOW_UP_VOTER = buildSavedVoter({ claimedBy: "user-1", followUpDate: FOLLOW_UP_DATE });

const launchWithVoters = async (voters) => {
    const device = createTestDevice();
    device.services.push.setPermission("granted");
    setWorkingSet(device.fakeApi, voters);
    await device.launchApp();
    return device;
};

const logOffline = async (device, entry) => {
    await device.setOnline(false);
    await device.dispatchAction(enqueueOutreach([{ method: "call", result: "reached", ...entry }]));
};

test("schedules one reminder per date, at 10:00 and without a voter's name", async () => {
    const device = await launchWithVoters([FOLLOW_UP_VOTER, { ...FOLLOW_UP_VOTER, id: "voter-2" }]);

    expect(device.services.push.reminders).toEqual([
        {
            id: "follow_up:election-1:2027-10-18",
            title: "2 follow-ups due today",
            body: "See who to get back to for Ward 4.",
            data: {
                destination: {
                    name: "FollowUps",
                    campaignId: "campaign-1",
                    electionId: "election-1",
                },
            },
            triggerAt: new Date(2027, 9, 18, 10),
        },
    ]);
});

test("schedules a follow-up that is logged offline", async () => {
    const voter = buildSavedVoter({ claimedBy: "user-1" });
    const device = await launchWithVoters([voter]);

    await logOffline(device, { voter, followUpDate: FOLLOW_UP_DATE });

    expect(device.services.push.reminders.map(({ title }) => title)).toEqual([
        "1 follow-up due today",
    ]);
});

test("cancels the reminder at the next outreach", async () => {
    const device = await launchWithVoters([FOLLOW_UP_VOTER]);

    await logOffline(device, { voter: FOLLOW_UP_VOTER });

    expect(device.services.push.reminders).toEqual([]);
});

test("schedules no reminder for a voter who must not be contacted", async () => {
    const device = await launchWithVoters([{ ...FOLLOW_UP_VOTER, doNotContactReason: "asked" }]);

    expect(device.services.push.reminders).toEqual([]);
});

test("cancels the reminders when they are disabled", async () => {
    const device = await launchWithVoters([FOLLOW_UP_VOTER]);

    await device.dispatchAction(followUpRemindersToggled(false));

    expect(device.services.push.reminders).toEqual([]);
});
