import { useState } from "react";
import { OptionSheet, RowGroup, SectionHeader } from "../../components";
import {
    applyDelimiter,
    applyHeaderRow,
    DELIMITER_OPTIONS,
    MAX_HEADER_ROW_COUNT,
} from "../../utils/csvPreview";
import { findOption } from "../../utils/options";
import { joinDetails } from "../../utils/text";
import DropdownRow from "./DropdownRow";

const SAMPLE_CELL_COUNT = 4;

const listHeaderRowOptions = (rows) => [
    { value: null, label: "None", description: "The first row is already a voter" },
    ...rows
        .slice(0, MAX_HEADER_ROW_COUNT)
        .map((row, index) => ({
            value: index,
            label: `Row ${index + 1}`,
            description: joinDetails(row.filter(Boolean).slice(0, SAMPLE_CELL_COUNT)),
        }))
        .filter((option) => option.description),
];

/** Lets the user correct the proposed header row and delimiter. */
const FileLayoutSection = ({ preview, onChange }) => {
    const [editedSetting, setEditedSetting] = useState(null);
    const settings = [
        {
            title: "Header row",
            value: preview.headerRowIndex,
            options: listHeaderRowOptions(preview.rows),
            applyValue: applyHeaderRow,
        },
        {
            title: "Separated by",
            value: preview.delimiter,
            options: DELIMITER_OPTIONS,
            applyValue: applyDelimiter,
        },
    ];

    const selectValue = (value) => {
        // Applying a value proposes a new mapping, which would discard the user's own.
        if (value !== editedSetting.value) {
            onChange(editedSetting.applyValue(preview, value));
        }
    };

    return (
        <>
            <SectionHeader title="File layout" />
            <RowGroup>
                {settings.map((setting) => (
                    <DropdownRow
                        key={setting.title}
                        title={setting.title}
                        value={findOption(setting.options, setting.value).label}
                        onPress={() => setEditedSetting(setting)}
                    />
                ))}
            </RowGroup>
            {editedSetting ? (
                <OptionSheet
                    isVisible
                    title={editedSetting.title}
                    options={editedSetting.options}
                    selectedValues={[editedSetting.value]}
                    onSelect={selectValue}
                    onDismiss={() => setEditedSetting(null)}
                />
            ) : null}
        </>
    );
};

export default FileLayoutSection;
