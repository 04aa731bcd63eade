import { ActionButton, OptionSheet, SecondaryText, StatusBadge } from "../../components";
import { listColumnNames, listSampleRows } from "../../utils/csvPreview";
import { toggleValue } from "../../utils/options";
import { joinDetails } from "../../utils/text";

const SAMPLE_COUNT = 3;
const MIN_SEARCHABLE_COLUMN_COUNT = 9;

const describeColumn = (preview, columnIndex) => {
    const values = new Set(listSampleRows(preview, [columnIndex]).flat());
    return joinDetails([...values].slice(0, SAMPLE_COUNT)) || "Empty in the first rows";
};

/** Chooses the columns of `field`. `onChange` receives their indexes. */
const ColumnSheet = ({ preview, field, onChange, onDismiss }) => {
    const selectedIndexes = preview.columnMapping[field.name] ?? [];
    const isMultiple = Boolean(field.multipleHint);

    const options = listColumnNames(preview).map((label, index) => ({
        value: index,
        label,
        description: describeColumn(preview, index),
        leading:
            isMultiple && selectedIndexes.includes(index) ? (
                <StatusBadge tone="primary" label={String(selectedIndexes.indexOf(index) + 1)} />
            ) : null,
    }));

    const clearField = () => {
        onChange([]);
        onDismiss();
    };

    return (
        <OptionSheet
            isVisible
            title={field.label}
            options={options}
            selectedValues={selectedIndexes}
            isMultiple={isMultiple}
            isSearchable={options.length >= MIN_SEARCHABLE_COLUMN_COUNT}
            searchPlaceholder="Search columns and values"
            onSelect={(index) =>
                onChange(isMultiple ? toggleValue(selectedIndexes, index) : [index])
            }
            onDismiss={onDismiss}
            footer={
                isMultiple ? (
                    <SecondaryText>{field.multipleHint}</SecondaryText>
                ) : (
                    <ActionButton variant="text" onPress={clearField}>
                        Leave this out
                    </ActionButton>
                )
            }
        />
    );
};

export default ColumnSheet;
