import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createFileService } from "./files";

const mockSizeByUri = new Map();

jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
    const listUris = (prefix) => [...mockSizeByUri.keys()].filter((uri) => uri.startsWith(prefix));

    class MockPath {
        constructor(...segments) {
            this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
        }
        get exists() {
            return listUris(this.uri).length > 0;
        }
        create() {}
        delete() {
            listUris(this.uri).forEach((uri) => mockSizeByUri.delete(uri));
        }
    }

    class MockFile extends MockPath {
        static downloadFileAsync = jest.fn();
        get size() {
            return mockSizeByUri.get(this.uri);
        }
        open() {
            return {
                readBytes: (length) => new Uint8Array(Math.min(length, this.size)),
                close: () => {},
            };
        }
    }

    return {
        Directory: MockPath,
        File: MockFile,
        FileMode: { ReadOnly: "r" },
        Paths: { cache: new MockPath("file:///cache") },
    };
});

const PICKED_URI = "file:///cache/DocumentPicker/1.csv";
const EXPORT_URI = "file:///cache/exports/uuid/voters.csv";
const REQUEST = {
    url: "https://api.example.org/voters/export",
    headers: { Authorization: "Bearer token" },
    fileName: "voters.csv",
};

let files;

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    mockSizeByUri.clear();
    File.downloadFileAsync.mockImplementation(async (_url, destination, { onProgress }) => {
        mockSizeByUri.set(destination.uri, 2048);
        onProgress({ bytesWritten: 2048, totalBytes: -1 });
        return destination;
    });
    files = createFileService();
});

test("deletes the files of a terminated process on creation", () => {
    mockSizeByUri.set(PICKED_URI, 1).set(EXPORT_URI, 1);

    createFileService();

    expect(mockSizeByUri.size).toBe(0);
});

describe("pickFile", () => {
    const pickFileOfSize = (size) => {
        mockSizeByUri.set(PICKED_URI, size);
        getDocumentAsync.mockResolvedValue({
            canceled: false,
            assets: [{ uri: PICKED_URI, name: "ward4.csv" }],
        });
        return files.pickFile();
    };

    test("returns null when the user cancels", async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await files.pickFile()).toBeNull();
    });

    test("reads only 256 KB of a 100 MB file", async () => {
        const file = await pickFileOfSize(100_000_000);

        expect(file.size).toBe(100_000_000);
        expect(file.headBytes).toHaveLength(256 * 1024);
    });

    test("returns an upload part that refers to the cached copy", async () => {
        const file = await pickFileOfSize(10);

        expect(file.uploadPart).toEqual({ uri: PICKED_URI, name: "ward4.csv", type: "text/csv" });
    });

    test("deletes the cached copy on release", async () => {
        const file = await pickFileOfSize(10);

        file.release();

        expect(mockSizeByUri.has(PICKED_URI)).toBe(false);
    });
});

describe("downloadAndShare", () => {
    test("shares the downloaded file as CSV", async () => {
        await files.downloadAndShare(REQUEST);

        expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType: "text/csv" });
    });

    test("passes headers and signal to the download", async () => {
        const { signal } = new AbortController();

        await files.downloadAndShare({ ...REQUEST, signal });

        expect(File.downloadFileAsync).toHaveBeenCalledWith(
            REQUEST.url,
            expect.any(File),
            expect.objectContaining({ headers: REQUEST.headers, signal }),
        );
    });

    test("reports the received byte count", async () => {
        const onProgress = jest.fn();

        await files.downloadAndShare({ ...REQUEST, onProgress });

        expect(onProgress).toHaveBeenCalledWith(2048);
    });

    test("replaces path separators in fileName", async () => {
        await files.downloadAndShare({ ...REQUEST, fileName: "4/5.csv" });

        expect(shareAsync).toHaveBeenCalledWith(
            "file:///cache/exports/uuid/4-5.csv",
            expect.anything(),
        );
    });

    test("retains the export for the receiving app on Android only", async () => {
        await files.downloadAndShare(REQUEST);

        expect(mockSizeByUri.has(EXPORT_URI)).toBe(Platform.OS === "android");
    });

    test("deletes the export within five minutes", async () => {
        await files.downloadAndShare(REQUEST);

        jest.advanceTimersByTime(5 * 60 * 1000);

        expect(mockSizeByUri.size).toBe(0);
    });

    test("deletes a partial download", async () => {
        File.downloadFileAsync.mockImplementation(async (_url, destination) => {
            mockSizeByUri.set(destination.uri, 100);
            throw new Error("unexpected end of stream");
        });

        await expect(files.downloadAndShare(REQUEST)).rejects.toThrow("unexpected end of stream");

        expect(mockSizeByUri.size).toBe(0);
    });

    test.each(["response has status 403", "response has status: 403"])(
        "parses status from %j",
        async (reason) => {
            File.downloadFileAsync.mockRejectedValue(
                new Error(`Unable to download a file: ${reason}`),
            );

            await expect(files.downloadAndShare(REQUEST)).rejects.toMatchObject({ status: 403 });
        },
    );
});
