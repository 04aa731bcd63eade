import { OptionSheet } from "../../components";
import { formatLongDate } from "../../utils/dates";
import { ELECTION_STATUS_OPTIONS } from "../../utils/elections";
import { findOption } from "../../utils/options";
import { joinDetails } from "../../utils/text";

const createElectionOption = ({ id, name, status, electionDate }) => ({
    value: id,
    label: name,
    description: joinDetails([
        findOption(ELECTION_STATUS_OPTIONS, status).label,
        formatLongDate(electionDate),
    ]),
});

/** An OptionSheet for choosing one of `elections`. */
const ElectionSheet = ({ elections, selectedId, ...sheetProps }) => (
    <OptionSheet
        options={elections.map(createElectionOption)}
        selectedValues={[selectedId]}
        {...sheetProps}
    />
);

export default ElectionSheet;
