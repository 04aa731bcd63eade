import { StatusBadge } from "../../components";
import { findOption } from "../../utils/options";
import { OUTREACH_RESULT_OPTIONS } from "../../utils/outreach";
import { formatAddress } from "../../utils/voters";
import SupportBadge from "../voters/SupportBadge";
import VoterRow from "../voters/VoterRow";

const renderResult = (voter, result) => {
    if (result === "reached" && voter.supportLevel) {
        return <SupportBadge supportLevel={voter.supportLevel} />;
    }
    const option = findOption(OUTREACH_RESULT_OPTIONS, result);
    return option ? <StatusBadge label={option.label} tone={option.tone} /> : null;
};

/** A voter with their `result` in a task, which is null until they are completed. */
const TaskVoterRow = ({ voter, result, ...rowProps }) => (
    <VoterRow
        voter={voter}
        subtitle={formatAddress(voter)}
        trailing={renderResult(voter, result)}
        {...rowProps}
    />
);

export default TaskVoterRow;
