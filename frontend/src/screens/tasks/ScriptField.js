import { useRef, useState } from "react";
import { useController } from "react-hook-form";
import { getMaxLength } from "../../api/fieldRules";
import {
    ActionButton,
    BottomSheet,
    ChipRow,
    ChoiceChip,
    FieldError,
    IconCircle,
    ListRow,
    TextField,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import {
    fillScript,
    getSampleScript,
    PLACEHOLDER_VOTER,
    SCRIPT_PLACEHOLDER_OPTIONS,
} from "../../utils/taskScripts";
import ScriptCard from "./ScriptCard";

const EDITOR_LINE_COUNT = 6;

const ScriptField = ({ control, taskType }) => {
    const { campaign, user } = useCampaign();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const textSelectionRef = useRef(null);
    const {
        field: { value: script, onChange },
        fieldState,
    } = useController({ control, name: "script" });

    const insertText = (text) => {
        const { start, end } = textSelectionRef.current ?? {
            start: script.length,
            end: script.length,
        };
        textSelectionRef.current = { start: start + text.length, end: start + text.length };
        onChange(script.slice(0, start) + text + script.slice(end));
    };

    return (
        <>
            <ListRow
                title={script ? "Script" : "Add a script"}
                subtitle={script || "What volunteers say or send"}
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
                <TextField
                    label="Script"
                    value={script}
                    multiline
                    numberOfLines={EDITOR_LINE_COUNT}
                    hasCounter
                    maxLength={getMaxLength("TaskCreateRequest.script")}
                    onChangeText={onChange}
                    onSelectionChange={(event) => {
                        textSelectionRef.current = event.nativeEvent.selection;
                    }}
                />
                <ChipRow>
                    {SCRIPT_PLACEHOLDER_OPTIONS.map(({ value, label }) => (
                        <ChoiceChip
                            key={value}
                            icon="plus"
                            label={label}
                            onPress={() => insertText(value)}
                        />
                    ))}
                </ChipRow>
                {script ? (
                    <ScriptCard
                        title="Preview"
                        segments={fillScript(script, { voter: PLACEHOLDER_VOTER, user, campaign })}
                    />
                ) : (
                    <ActionButton
                        variant="tonal"
                        onPress={() => insertText(getSampleScript(taskType))}
                    >
                        Start from a sample
                    </ActionButton>
                )}
            </BottomSheet>
        </>
    );
};

export default ScriptField;
