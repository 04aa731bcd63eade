import openApiDocument from "../../../backend/openapi.json";
import { formatIssueRows, formatSkipReasons, ISSUE_TYPES } from "./importIssues";

test("has text for every reason that the server reports", () => {
    expect(Object.keys(ISSUE_TYPES)).toEqual(openApiDocument.components.schemas.IssueReason.enum);
});

test.each([
    [[3], 1, "Row 3"],
    [[3, 9], 2, "Rows 3 and 9"],
    [[18, 204, 377, 400], 12, "Rows 18, 204, 377 and 9 more"],
])("summarizes the rows %j of %d", (rowNumbers, rowCount, expected) => {
    const rows = rowNumbers.map((rowNumber) => ({ rowNumber }));

    expect(formatIssueRows({ rows, rowCount })).toBe(expected);
});

test("counts each reason when rows are skipped for several", () => {
    const issues = [
        { reason: "missing_name", isSkipped: true, rowCount: 12 },
        { reason: "duplicate", isSkipped: true, rowCount: 3 },
        { reason: "unusable_phone", isSkipped: false, rowCount: 5 },
    ];

    expect(formatSkipReasons(issues)).toBe("(12 missing name, 3 duplicate)");
});
