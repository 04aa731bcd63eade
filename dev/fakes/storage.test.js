import { createFakeStorage, MAX_READABLE_VALUE_BYTES, MAX_TOTAL_BYTES } from "./storage";

test("writes an oversized value and rejects its read", async () => {
    const storage = createFakeStorage();

    await storage.setItem("voters", "x".repeat(MAX_READABLE_VALUE_BYTES + 1));

    await expect(storage.getItem("voters")).rejects.toThrow("CursorWindow");
});

test("writes no entry of a batch that exceeds MAX_TOTAL_BYTES", async () => {
    const storage = createFakeStorage();
    const entries = [
        ["tasks", "x"],
        ["voters", "x".repeat(MAX_TOTAL_BYTES)],
    ];

    await expect(storage.multiSet(entries)).rejects.toThrow("SQLITE_FULL");

    expect(await storage.getAllKeys()).toEqual([]);
});

test("logs the size of a write in UTF-8 bytes", async () => {
    const storage = createFakeStorage();

    await storage.setItem("name", "José");

    expect(storage.writes).toEqual([{ key: "name", size: 5 }]);
});

test("rejects writes after setWriteError", async () => {
    const storage = createFakeStorage();

    storage.setWriteError(new Error("disk I/O error"));

    await expect(storage.setItem("queue", "[]")).rejects.toThrow("disk I/O error");
});
