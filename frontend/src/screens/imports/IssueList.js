import { useState } from "react";
import { BottomSheet, IconCircle, ListRow, RowGroup, SecondaryText } from "../../components";
import { formatIssueRows, formatIssueTitle, ISSUE_TYPES } from "../../utils/importIssues";
import { formatCount } from "../../utils/text";

const IssueSheet = ({ issue, onDismiss }) => (
    <BottomSheet isVisible title={formatIssueTitle(issue)} onDismiss={onDismiss}>
        <SecondaryText>{ISSUE_TYPES[issue.reason].advice}</SecondaryText>
        <RowGroup>
            {issue.rows.map(({ rowNumber, value }) => (
                <ListRow key={rowNumber} title={`Row ${rowNumber}`} subtitle={value} />
            ))}
        </RowGroup>
        {issue.rowCount > issue.rows.length ? (
            <SecondaryText>
                These are the first {issue.rows.length} of {formatCount(issue.rowCount)} rows.
            </SecondaryText>
        ) : null}
    </BottomSheet>
);

/** Lists the skipped rows and warnings of an import by reason. */
const IssueList = ({ issues }) => {
    const [openIssue, setOpenIssue] = useState(null);

    return (
        <>
            <RowGroup>
                {issues.map((issue) => (
                    <ListRow
                        key={issue.reason}
                        title={formatIssueTitle(issue)}
                        subtitle={ISSUE_TYPES[issue.reason].summary ?? formatIssueRows(issue)}
                        leading={
                            <IconCircle icon={ISSUE_TYPES[issue.reason].icon} tone="warning" />
                        }
                        onPress={() => setOpenIssue(issue)}
                    />
                ))}
            </RowGroup>
            {openIssue ? (
                <IssueSheet issue={openIssue} onDismiss={() => setOpenIssue(null)} />
            ) : null}
        </>
    );
};

export default IssueList;
