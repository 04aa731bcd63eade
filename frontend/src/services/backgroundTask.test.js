import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { backgroundTask, defineBackgroundTask } from "./backgroundTask";

jest.mock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    BackgroundTaskStatus: { Restricted: 1, Available: 2 },
    getStatusAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

const captureDefinition = (runTask) => {
    defineBackgroundTask(runTask);
    const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
    return { taskName, executeTask };
};

beforeEach(() => jest.clearAllMocks());

test("reports Success when runTask resolves", async () => {
    const { executeTask } = captureDefinition(async () => {});

    expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test("reports Failed when runTask rejects", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const { executeTask } = captureDefinition(() => Promise.reject(new Error("Network Error")));

    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

test("registers the defined task", async () => {
    BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
    const { taskName } = captureDefinition(async () => {});

    await backgroundTask.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
        minimumInterval: 15,
    });
});

test("skips registration when background tasks are restricted", async () => {
    BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

    await backgroundTask.register();

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});
