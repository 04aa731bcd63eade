import { useState } from "react";
import { useController } from "react-hook-form";
import { PickerField } from "../../components";
import ElectionSheet from "./ElectionSheet";

/** The `sourceElectionId` field: the one of `elections` whose voters are copied. */
const SourceElectionField = ({ control, elections }) => {
    const { field, fieldState } = useController({ control, name: "sourceElectionId" });
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <PickerField
                label="Copy voters from"
                displayValue={elections.find(({ id }) => id === field.value)?.name}
                errorMessage={fieldState.error?.message}
                helperText="Optional. Adds the voters who aren't here yet, with their support, priority and history. Claims and voted status start fresh."
                onPress={() => setIsSheetVisible(true)}
                onClear={() => field.onChange(null)}
            />
            <ElectionSheet
                isVisible={isSheetVisible}
                title="Copy voters from"
                elections={elections}
                selectedId={field.value}
                onSelect={field.onChange}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
};

export default SourceElectionField;
