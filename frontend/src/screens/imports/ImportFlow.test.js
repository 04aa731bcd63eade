import { buildCampaign, buildElection } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { STALL_TIMEOUT_MS } from "../../api/fileTransfers";

const VOTER_FILE = "First name,Last name,Ward code,Notes\nGrace,Abbott,4-A,Blue door\nHenry,,,";
const SUPPORT_FILE = "Last name,Support\nAbbott,1";
const IMPORT_RESPONSE = {
    importedCount: 1240,
    createdCount: 1198,
    updatedCount: 42,
    skippedCount: 1,
    issues: [
        {
            reason: "missing_name",
            isSkipped: true,
            rowCount: 1,
            rows: [{ rowNumber: 3, value: "Henry" }],
        },
    ],
};

const openImport = async ({ screenName = "Import", ...campaign } = {}) => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager", ...campaign }) });
    device.fakeApi.setResponse("importVoters", IMPORT_RESPONSE);
    await device.launchApp(screenName);
    return device;
};

const chooseFile = async (content = VOTER_FILE, screenName) => {
    const device = await openImport({ screenName });
    const bytes = Uint8Array.from(Buffer.from(content));
    device.services.files.setNextFile({ name: "ward4.csv", bytes, size: 200 * 1024 });
    await pressButton("Choose a file");
    return device;
};

/** Starts an upload that ends only when it is aborted, and returns its axios config. */
const startPendingUpload = async () => {
    const device = await chooseFile();
    let uploadConfig;
    device.fakeApi.setHandler("importVoters", (request, config) => {
        uploadConfig = config;
        return new Promise((resolve, reject) => config.signal.addEventListener("abort", reject));
    });
    await pressButton("Import");
    return uploadConfig;
};

const getSentOptions = ({ fakeApi }, operationName = "importVoters") =>
    fakeApi.getRequests(operationName).map(({ body }) => JSON.parse(body.get("importOptions")));

test("sends the proposed mapping", async () => {
    const device = await chooseFile();

    await pressButton("Import");

    const columnMapping = { firstName: [0], lastName: [1], precinct: [2] };
    expect(getSentOptions(device)).toEqual([{ delimiter: ",", headerRowIndex: 0, columnMapping }]);
});

test("shows the result line and its reason", async () => {
    await chooseFile();

    await pressButton("Import");

    expect(screen.getByText("Imported 1,240, skipped 1")).toBeOnTheScreen();
    expect(screen.getByText("(missing name)")).toBeOnTheScreen();
});

test("lists the rows of an issue", async () => {
    await chooseFile();
    await pressButton("Import");

    await pressButton(/1 row has no last name/);

    expect(screen.getByText("Henry")).toBeOnTheScreen();
});

test("joins address columns in the order in which they are chosen", async () => {
    await chooseFile();
    await pressButton("Address: Not imported");

    await pressControl("checkbox", /Notes/);
    await pressControl("checkbox", /Ward code/);
    await pressButton("Done");

    expect(screen.getByText("Blue door 4-A")).toBeOnTheScreen();
});

test("sends nothing without a name column", async () => {
    const device = await chooseFile();
    await pressButton("Last name: Last name");
    await pressButton("Leave this out");

    await pressButton("Import");

    expect(screen.getByText(/Choose the column with the last name/)).toBeOnTheScreen();
    expect(getSentOptions(device)).toEqual([]);
});

test("sends nothing until the support scale is stated", async () => {
    const device = await chooseFile(SUPPORT_FILE);

    await pressButton("Import");

    expect(screen.getByText("Choose which number means strong support.")).toBeOnTheScreen();
    expect(getSentOptions(device)).toEqual([]);
});

test("sends a reversed support scale", async () => {
    const device = await chooseFile(SUPPORT_FILE);

    await pressControl("radio", "1 is strong support");
    await pressButton("Import");

    expect(getSentOptions(device)).toMatchObject([{ isSupportScaleReversed: true }]);
});

test("clears the mapping when the header row is set to None", async () => {
    await chooseFile();
    await pressButton("Header row: Row 1");

    await pressControl("radio", /None/);

    expect(screen.getByRole("button", { name: "Last name: Not imported" })).toBeOnTheScreen();
});

test("explains and releases a file that is not CSV", async () => {
    const device = await chooseFile("%PDF-1.7");

    expect(screen.getByText(/This is a PDF/)).toBeOnTheScreen();
    expect(device.services.files.releasedFileNames).toEqual(["ward4.csv"]);
});

test("releases the file when the user confirms leaving", async () => {
    const device = await chooseFile();

    await pressButton("Back");
    await pressButton("Leave");

    expect(device.services.files.releasedFileNames).toEqual(["ward4.csv"]);
});

test("says that an import needs a connection", async () => {
    const device = await chooseFile();

    await device.setOnline(false);

    expect(screen.getByText("Connect to import")).toBeOnTheScreen();
});

test("imports on Retry after a network error", async () => {
    const device = await chooseFile();
    device.fakeApi.setReachable(false);
    await pressButton("Import");
    device.fakeApi.setReachable(true);

    await pressButton("Retry");

    expect(screen.getByText("Imported 1,240, skipped 1")).toBeOnTheScreen();
});

test("continues past the timeout while the upload makes progress", async () => {
    const uploadConfig = await startPendingUpload();

    await advanceTime(STALL_TIMEOUT_MS * 0.75);
    act(() => uploadConfig.onUploadProgress({ loaded: 100 * 1024 }));
    await advanceTime(STALL_TIMEOUT_MS * 0.75);

    expect(screen.getByText("100 KB of 200 KB")).toBeOnTheScreen();
});

test("times out when the upload stalls", async () => {
    await startPendingUpload();

    await advanceTime(STALL_TIMEOUT_MS);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test("aborts the upload and keeps the mapping on Cancel", async () => {
    const uploadConfig = await startPendingUpload();

    await pressButton("Cancel");

    expect(uploadConfig.signal.aborted).toBe(true);
    expect(screen.getByRole("button", { name: "Precinct: Ward code" })).toBeOnTheScreen();
});

test("offers to add an election when the campaign has none", async () => {
    await openImport({ elections: [] });

    expect(screen.getByRole("button", { name: "Add an election" })).toBeOnTheScreen();
});

test("disables the import in a closed election", async () => {
    await openImport({ elections: [buildElection({ status: "closed" })] });

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
});

test("sends only the ID column of a voted file", async () => {
    const device = await chooseFile("Last name,Voter ID,Support\nAbbott,7,1", "VotedImport");

    await pressButton("Mark as voted");

    expect(getSentOptions(device, "importVotedFile")[0].columnMapping).toEqual({ externalId: [1] });
});
