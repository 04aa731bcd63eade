"""The row-level problems of one import."""

from collections import defaultdict

from kinvass.imports.schemas import ImportIssue, IssueReason, IssueRow

MAX_LISTED_ROW_COUNT = 200
MAX_LISTED_VALUE_LENGTH = 80
WARNING_REASONS = {
    IssueReason.UNUSABLE_PHONE,
    IssueReason.UNUSABLE_SUPPORT_LEVEL,
    IssueReason.UNUSABLE_DO_NOT_CONTACT,
}


class IssueLog:
    def __init__(self) -> None:
        self._values_by_reason: dict[IssueReason, dict[int, str]] = defaultdict(dict)
        self.skipped_row_numbers: set[int] = set()

    @property
    def skipped_count(self) -> int:
        return len(self.skipped_row_numbers)

    def add_issue(self, reason: IssueReason, row_number: int, value: str) -> None:
        self._values_by_reason[reason][row_number] = value[:MAX_LISTED_VALUE_LENGTH]
        if reason not in WARNING_REASONS:
            self.skipped_row_numbers.add(row_number)

    def list_issues(self) -> list[ImportIssue]:
        issues = [self._build_issue(reason) for reason in IssueReason]
        return [issue for issue in issues if issue.row_count]

    def _build_issue(self, reason: IssueReason) -> ImportIssue:
        values = self._values_by_reason[reason]
        is_skipped = reason not in WARNING_REASONS
        # A warning says that the voter was imported, so it must not list a skipped row.
        row_numbers = sorted(values if is_skipped else values.keys() - self.skipped_row_numbers)
        return ImportIssue(
            reason=reason,
            is_skipped=is_skipped,
            row_count=len(row_numbers),
            rows=[
                IssueRow(row_number=row_number, value=values[row_number])
                for row_number in row_numbers[:MAX_LISTED_ROW_COUNT]
            ],
        )
