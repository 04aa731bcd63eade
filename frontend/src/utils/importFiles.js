/** Checks that spare the user an upload that the server would refuse. */
import { listColumnNames, MAX_COLUMN_COUNT } from "./csvPreview";
import { formatCount } from "./text";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_FILE_SIZE = 100 * MEGABYTE;

const SAVE_AS_CSV_ADVICE = "Open the list in a spreadsheet app and save it as CSV UTF-8.";
/** Each pattern matches the start of a file that was decoded as UTF-8. */
const UNSUPPORTED_FORMATS = [
    {
        pattern: /^PK\x03\x04[^]*(xl\/|\[Content_Types\]|opendocument|\.iwa)|^\ufffd+\x11/,
        message: `This is a spreadsheet workbook, not a CSV file. ${SAVE_AS_CSV_ADVICE}`,
    },
    {
        pattern: /^PK\x03\x04|^\x1f\ufffd/,
        message: "This is a ZIP or other compressed file. Unzip it and choose the CSV file inside.",
    },
    { pattern: /^%PDF-/, message: "This is a PDF. Ask for the list as a CSV file." },
    {
        pattern: /^\s*(<[!?a-z]|\{|\[\s*\{)/i,
        message: `This is a web page, XML or JSON, not a CSV file. ${SAVE_AS_CSV_ADVICE}`,
    },
    {
        pattern: /^[^\n]*\0|^\ufffdPNG/,
        message: `This file isn't text that Kinvass can read. ${SAVE_AS_CSV_ADVICE}`,
    },
];

/** "148 KB" or "12.4 MB" */
export const formatFileSize = (byteCount) =>
    byteCount < MEGABYTE
        ? `${formatCount(Math.ceil(byteCount / KILOBYTE))} KB`
        : `${formatCount(Math.ceil((byteCount / MEGABYTE) * 10) / 10)} MB`;

/** Returns why a file of `size` bytes with `preview` cannot be imported, or null if it can. */
export const findFileProblem = (size, preview) => {
    const format = UNSUPPORTED_FORMATS.find(({ pattern }) => pattern.test(preview.text));
    if (format) {
        return format.message;
    }
    if (size > MAX_FILE_SIZE) {
        return `This file is ${formatFileSize(size)}, and the limit is ${formatFileSize(MAX_FILE_SIZE)}. Split it and import each part.`;
    }
    if (listColumnNames(preview).length > MAX_COLUMN_COUNT) {
        return `This file has more than ${formatCount(MAX_COLUMN_COUNT)} columns. Delete the columns that you don't need.`;
    }
    return preview.text.trim() ? null : "This file is empty.";
};
