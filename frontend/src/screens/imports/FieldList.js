import { useState } from "react";
import { ActionButton, RowGroup } from "../../components";
import { listColumnNames } from "../../utils/csvPreview";
import { getFieldSample, isFieldMapped } from "../../utils/importFields";
import ColumnSheet from "./ColumnSheet";
import DropdownRow from "./DropdownRow";

const describeColumns = (preview, columnIndexes = []) => {
    if (columnIndexes.length === 1) {
        return listColumnNames(preview)[columnIndexes[0]];
    }
    return columnIndexes.length === 0 ? "Not imported" : `${columnIndexes.length} columns`;
};

/** Lists each of `fields` with its columns and a sample value. */
const FieldList = ({ fields, preview, errors, onChange }) => {
    const [editedField, setEditedField] = useState(null);
    const [isExpanded, setIsExpanded] = useState(false);
    const showsAllFields = isExpanded || preview.headerRowIndex === null;
    const visibleFields = fields.filter(
        (field) => showsAllFields || !field.isRare || isFieldMapped(preview, field.name),
    );

    const getSubtitle = (field) => {
        if (isFieldMapped(preview, field.name)) {
            return getFieldSample(preview, field) || "Empty in the first rows";
        }
        return errors[field.name] ? undefined : "Optional";
    };

    const setColumns = (columnIndexes) =>
        onChange({
            ...preview,
            columnMapping: { ...preview.columnMapping, [editedField.name]: columnIndexes },
        });

    return (
        <>
            <RowGroup>
                {visibleFields.map((field) => (
                    <DropdownRow
                        key={field.name}
                        title={field.label}
                        subtitle={getSubtitle(field)}
                        value={describeColumns(preview, preview.columnMapping[field.name])}
                        isEmpty={!isFieldMapped(preview, field.name)}
                        errorMessage={errors[field.name] && "Required"}
                        onPress={() => setEditedField(field)}
                    />
                ))}
                {visibleFields.length < fields.length ? (
                    <ActionButton
                        variant="text"
                        icon="chevron-down"
                        isCompact
                        onPress={() => setIsExpanded(true)}
                    >
                        More fields
                    </ActionButton>
                ) : null}
            </RowGroup>
            {editedField ? (
                <ColumnSheet
                    preview={preview}
                    field={editedField}
                    onChange={setColumns}
                    onDismiss={() => setEditedField(null)}
                />
            ) : null}
        </>
    );
};

export default FieldList;
