import { buildAssignment, buildTask } from "@kinvass/dev/testing/tasks";
import { getToday } from "./dates";
import { applyLocalProgress, describeAssignees, getTaskStatusOption } from "./tasks";

describe("getTaskStatusOption", () => {
    const task = buildTask({ dueDate: "2027-10-15" });

    test.each([
        ["2027-10-15T18:00:00-07:00", "open"],
        ["2027-10-16T00:00:00-07:00", "overdue"],
    ])("at %s in Los Angeles, a task due on October 15 is %s", (timestamp, expectedStatus) => {
        jest.setSystemTime(new Date(timestamp));

        const option = getTaskStatusOption(task, undefined, getToday("America/Los_Angeles"));

        expect(option.value).toBe(expectedStatus);
    });

    test("a done assignment of an overdue task is done", () => {
        const assignment = buildAssignment({ status: "done" });

        expect(getTaskStatusOption(task, assignment, "2027-10-20").value).toBe("done");
    });

    test("an open assignment of a cancelled task is cancelled", () => {
        const cancelledTask = { ...task, status: "cancelled" };

        expect(getTaskStatusOption(cancelledTask, buildAssignment(), "2027-10-20").value).toBe(
            "cancelled",
        );
    });
});

test.each([
    [0, "Unassigned"],
    [1, "Priya N."],
    [3, "Priya N. +2"],
])("describes %i assignees as %s", (length, expectedText) => {
    const assignments = Array.from({ length }, () => buildAssignment());

    expect(describeAssignees({ assignments })).toBe(expectedText);
});

describe("applyLocalProgress", () => {
    const task = buildTask({ voterCount: 10, completedCount: 2 });

    test("counts local entries and starts the task", () => {
        expect(applyLocalProgress(task, "user-1", 5)).toMatchObject({
            status: "in_progress",
            completedCount: 5,
            assignments: [{ status: "in_progress", completedCount: 5 }],
        });
    });

    test("keeps the server's count when it is higher", () => {
        expect(applyLocalProgress(task, "user-1", 1)).toBe(task);
    });
});
