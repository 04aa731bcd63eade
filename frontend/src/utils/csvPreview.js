import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { proposeColumnMapping } from "./columnMapping";

export const DELIMITER_OPTIONS = [
    { value: ",", label: "Commas" },
    { value: "\t", label: "Tabs" },
    { value: ";", label: "Semicolons" },
    { value: "|", label: "Vertical bars" },
];
export const MAX_HEADER_ROW_COUNT = 20;
export const MAX_COLUMN_COUNT = 1000;
const PREVIEW_ROW_COUNT = 60;

/**
 * @typedef {object} CsvPreview
 * @property {string} text The decoded head of the file.
 * @property {string[][]} rows Its first rows, empty ones included.
 * @property {string} delimiter
 * @property {number | null} headerRowIndex
 * @property {import("./columnMapping").ColumnMapping} columnMapping
 */

const cleanCell = (cell) =>
    cell
        .replace(/\s+/g, " ")
        .trim()
        .replace(/^=?"(.*)"$|^'(\+.*)$/, "$1$2");

const parseRows = (text, delimiter) => {
    const { data } = Papa.parse(text, { delimiter, newline: "\n", preview: PREVIEW_ROW_COUNT });
    // One column beyond the limit is enough to refuse the file.
    return data.map((row) => row.slice(0, MAX_COLUMN_COUNT + 1).map(cleanCell));
};

const countValues = (row) => row.filter(Boolean).length;

const getMedianWidth = (rows) => {
    const widths = rows.filter(countValues).map((row) => row.length);
    return widths.sort((first, second) => first - second)[Math.floor(widths.length / 2)] ?? 0;
};

/** A row without a name or an ID scores 0, because values such as "Panama City" match too. */
const scoreHeaderRow = (row) => {
    const columnMapping = proposeColumnMapping(row);
    const { externalId, firstName, lastName, fullName } = columnMapping;
    return externalId || firstName || lastName || fullName ? Object.keys(columnMapping).length : 0;
};

/** Recognizes a header of unknown words: a full row without numbers above rows that have them. */
const findUnknownHeaderRow = (rows) => {
    const hasNumber = (row) => row.some((cell) => /^\W*\d/.test(cell));
    const width = getMedianWidth(rows);
    const index = rows.findIndex((row) => countValues(row) > width / 2);
    const nextRow = rows.slice(index + 1).find(countValues);
    const isHeader = index >= 0 && countValues(rows[index]) === width && !hasNumber(rows[index]);
    return isHeader && nextRow && hasNumber(nextRow) ? index : null;
};

const analyzeLayout = (text, delimiter) => {
    const rows = parseRows(text, delimiter);
    const scores = rows.slice(0, MAX_HEADER_ROW_COUNT).map(scoreHeaderRow);
    const score = Math.max(0, ...scores);
    const headerRowIndex = score > 0 ? scores.indexOf(score) : findUnknownHeaderRow(rows);
    return { delimiter, rows, headerRowIndex, score, width: getMedianWidth(rows) };
};

/** @returns {CsvPreview} `preview` with the mapping that the row at `headerRowIndex` suggests. */
export const applyHeaderRow = (preview, headerRowIndex) => ({
    ...preview,
    headerRowIndex,
    columnMapping: proposeColumnMapping(preview.rows[headerRowIndex] ?? []),
});

/** @returns {CsvPreview} */
export const applyDelimiter = ({ text }, delimiter) => {
    const { rows, headerRowIndex } = analyzeLayout(text, delimiter);
    return applyHeaderRow({ text, rows, delimiter }, headerRowIndex);
};

/**
 * Proposes the import options for a file that starts with `bytes`.
 * @param {Uint8Array} bytes
 * @returns {CsvPreview}
 */
export const createCsvPreview = (bytes) => {
    const text = legacyHookDecode(bytes).replace(/\r\n?/g, "\n");
    const [{ delimiter }] = DELIMITER_OPTIONS.map(({ value }) => analyzeLayout(text, value)).sort(
        (first, second) => second.score - first.score || second.width - first.width,
    );
    return applyDelimiter({ text }, delimiter);
};

/** Returns the header of each column, or "Column 3" for one that has none. */
export const listColumnNames = ({ rows, headerRowIndex }) =>
    Array.from(
        { length: Math.max(0, ...rows.map((row) => row.length)) },
        (_, index) => rows[headerRowIndex]?.[index] || `Column ${index + 1}`,
    );

/** Returns the non-empty cells at `columnIndexes` of each data row that has any. */
export const listSampleRows = ({ rows, headerRowIndex }, columnIndexes) =>
    rows
        .slice((headerRowIndex ?? -1) + 1)
        .map((row) => columnIndexes.map((index) => row[index]).filter(Boolean))
        // The accents of a Windows-1252 file are U+FFFD here. The server reads them correctly.
        .filter((cells) => cells.length > 0 && !cells.join("").includes("\ufffd"));
