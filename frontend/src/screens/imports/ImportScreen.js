import { validateVoterImport, VOTER_IMPORT_FIELDS } from "../../utils/importFields";
import { formatCount } from "../../utils/text";
import ImportFlow from "./ImportFlow";

const VOTER_IMPORT = {
    title: "Import voters",
    url: "/voters/import",
    fields: VOTER_IMPORT_FIELDS,
    validatePreview: validateVoterImport,
    submitLabel: "Import",
    taskLabel: "Assign a task",
    introduction: {
        icon: "file-upload-outline",
        title: "Bring in your voter list",
        message: "From your election office, another campaign tool or a spreadsheet.",
        facts: [
            {
                icon: "file-delimited-outline",
                title: "A CSV or text file",
                subtitle: "Up to 50,000 rows at a time. Only a last name is required.",
            },
            {
                icon: "table-check",
                title: "You check the columns first",
                subtitle: "Columns that you leave out aren't stored.",
            },
            {
                icon: "shield-check-outline",
                title: "Safe to import again",
                subtitle: "Voters are updated, not doubled. Claims and history stay.",
            },
        ],
    },
    summarizeResult: ({ importedCount, createdCount, updatedCount }) => ({
        headline: `Imported ${formatCount(importedCount)}`,
        tiles: [
            { value: createdCount, label: "New" },
            { value: updatedCount, label: "Updated" },
        ],
    }),
};

const ImportScreen = () => <ImportFlow importType={VOTER_IMPORT} />;

export default ImportScreen;
