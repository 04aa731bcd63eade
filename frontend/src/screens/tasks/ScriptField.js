import { useState } from "react";
import { useController } from "react-hook-form";
import { ActionButton, BottomSheet, FieldError, IconCircle, ListRow } from "../../components";
import ScriptEditor from "./ScriptEditor";

const ScriptField = ({ control, taskType }) => {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const { field, fieldState } = useController({ control, name: "script" });

    return (
        <>
            <ListRow
                title={field.value ? "Script" : "Add a script"}
                subtitle={field.value || "What volunteers say or send"}
                subtitleLineCount={1}
                leading={<IconCircle icon="script-text-outline" />}
                onPress={() => setIsSheetVisible(true)}
            >
                <FieldError message={fieldState.error?.message} />
            </ListRow>
            <BottomSheet
                isVisible={isSheetVisible}
                isFullHeight
                title="Write a script"
                onDismiss={() => setIsSheetVisible(false)}
                footer={<ActionButton onPress={() => setIsSheetVisible(false)}>Done</ActionButton>}
            >
                <ScriptEditor control={control} taskType={taskType} />
            </BottomSheet>
        </>
    );
};

export default ScriptField;
