import { createCsvPreview } from "./csvPreview";
import { findFileProblem } from "./importFiles";

const MAX_FILE_SIZE = 100 * 1024 * 1024;

const findProblem = (content, size = content.length) =>
    findFileProblem(size, createCsvPreview(Uint8Array.from(Buffer.from(content, "latin1"))));

test.each([
    ["workbook", "PK\x03\x04\x14\0[Content_Types].xml"],
    ["workbook", "\xd0\xcf\x11\xe0\xa1\xb1"],
    ["ZIP", "PK\x03\x04\x14\0voters.txt"],
    ["compressed", "\x1f\x8b\x08"],
    ["PDF", "%PDF-1.7"],
    ["web page", "<html><table>"],
    ["isn't text", "\xff\xd8\xff\xe0\0\x10JFIF"],
    ["empty", "\r\n"],
    ["1,000 columns", "Last name".padEnd(1009, ",")],
])("names the problem: %s", (expected, content) => {
    expect(findProblem(content)).toContain(expected);
});

test("accepts a file of 100 MB", () => {
    expect(findProblem("Last name\nAbbott", MAX_FILE_SIZE)).toBeNull();
});

test("refuses a file over 100 MB", () => {
    expect(findProblem("Last name\nAbbott", MAX_FILE_SIZE + 1)).toContain("limit is 100 MB");
});
