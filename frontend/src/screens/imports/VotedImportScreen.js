import { validateVotedImport, VOTED_IMPORT_FIELDS } from "../../utils/importFields";
import { formatCount } from "../../utils/text";
import { SUPPORTER_LEVELS } from "../../utils/voters";
import ImportFlow from "./ImportFlow";

const VOTED_IMPORT = {
    title: "Import who has voted",
    url: "/voters/import-voted",
    fields: VOTED_IMPORT_FIELDS,
    validatePreview: validateVotedImport,
    submitLabel: "Mark as voted",
    taskLabel: "Assign remaining supporters",
    taskParams: { voterFilter: { supportLevel: SUPPORTER_LEVELS, hasVoted: false } },
    introduction: {
        icon: "vote-outline",
        title: "Mark who has voted",
        message: "Use the early-voting or absentee list from your election office.",
        facts: [
            {
                icon: "card-account-details-outline",
                title: "Matched by voter ID",
                subtitle: "The file needs the same IDs as your voter list.",
            },
            {
                icon: "format-list-checks",
                title: "Every row counts as a vote",
                subtitle: "First take out ballots that were only requested.",
            },
            {
                icon: "phone-off-outline",
                title: "No more calls or knocks",
                subtitle: "People who voted leave every work list.",
            },
        ],
    },
    summarizeResult: ({ markedCount, alreadyMarkedCount }) => ({
        headline: `Marked ${formatCount(markedCount)} as voted`,
        tiles: [
            { value: markedCount, label: "New" },
            { value: alreadyMarkedCount, label: "Unchanged" },
        ],
    }),
};

const VotedImportScreen = () => <ImportFlow importType={VOTED_IMPORT} />;

export default VotedImportScreen;
