import { buildCampaign, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const openExport = async ({ voterFilter, voters = [buildVoter()] } = {}) => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });
    device.fakeApi.setResponse("listVoters", buildPage(voters));
    await device.launchApp("Export", { voterFilter });
    return device.services.files;
};

test("shares the voters of the list's filter", async () => {
    const files = await openExport({ voterFilter: { supportLevel: [4, 5], hasVoted: false } });

    await pressButton("Export 1 voter");

    const query = "electionId=election-1&supportLevel=4&supportLevel=5&hasVoted=false";
    expect(files.sharedFiles).toEqual([
        {
            url: expect.stringContaining(`/voters/export?${query}`),
            headers: { Authorization: "Bearer token-1" },
            fileName: "General election filtered voters 2027-10-15.csv",
        },
    ]);
});

test("shares the outreach log without the voter filter", async () => {
    const files = await openExport({ voterFilter: { hasVoted: false } });

    await pressControl("radio", /Outreach log/);
    await pressButton("Export");

    expect(files.sharedFiles[0].url).toMatch(/\/outreach\/export\?electionId=election-1$/);
});

test("disables the export of an empty list", async () => {
    await openExport({ voters: [] });

    expect(screen.getByRole("button", { name: "Export 0 voters" })).toBeDisabled();
});

test("shares the file on Retry after a failed download", async () => {
    const files = await openExport();
    files.setDownloadError(new Error("Connection reset"));
    await pressButton("Export 1 voter");
    files.setDownloadError(null);

    await pressButton("Retry");

    expect(files.sharedFiles).toHaveLength(1);
});
