import { createCsvPreview, listSampleRows } from "./csvPreview";

const createPreview = (text, encoding) =>
    createCsvPreview(Uint8Array.from(Buffer.from(text, encoding)));

test.each([",", ";", "\t", "|"])("detects the delimiter %j below a title", (delimiter) => {
    const text = `Ward 4, north; draft\r\n\r\nLast name${delimiter}Phone\r\nAbbott${delimiter}`;

    expect(createPreview(text)).toMatchObject({
        delimiter,
        headerRowIndex: 2,
        columnMapping: { lastName: [0], phone: [1] },
    });
});

test("proposes no header when the first row is a voter", () => {
    const preview = createPreview("7\tAbbott\tPanama City\n8\tBaines\tPanama City");

    expect(preview).toMatchObject({ delimiter: "\t", headerRowIndex: null });
    expect(preview.columnMapping).toEqual({});
});

test("recognizes a header of unknown words", () => {
    expect(createPreview("Nachname;Handy\nAbbott;2025550117").headerRowIndex).toBe(0);
});

test("reads UTF-16", () => {
    const preview = createPreview("\ufeffLast name\nMuñoz", "utf16le");

    expect(listSampleRows(preview, [0])).toEqual([["Muñoz"]]);
});

test("omits the samples of a Windows-1252 file that have accents", () => {
    const preview = createPreview("Last name\nMuñoz\nAbbott", "latin1");

    expect(listSampleRows(preview, [0])).toEqual([["Abbott"]]);
});
