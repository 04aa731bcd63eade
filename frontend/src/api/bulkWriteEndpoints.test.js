import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { BULK_WRITE_TIMEOUT_MS } from "./bulkWriteEndpoints";
import { api } from "./generated/endpoints";

test("a bulk action on voters has the extended timeout", async () => {
    const device = createStoreDevice();
    const handleRequest = jest.fn(() => ({ status: 200, data: { affectedCount: 500_000 } }));
    device.fakeApi.setHandler("runBulkAction", handleRequest);
    await device.launchStore();

    await device.dispatchAction(
        api.endpoints.runBulkAction.initiate({ bulkActionRequest: { action: "delete" } }),
    );

    const [, requestConfig] = handleRequest.mock.lastCall;
    expect(requestConfig.timeout).toBe(BULK_WRITE_TIMEOUT_MS);
});
