import { useRef } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { getMaxLength } from "../../api/fieldRules";
import { ActionButton, ChipRow, ChoiceChip, TextField } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import {
    fillScript,
    getSampleScript,
    PLACEHOLDER_VOTER,
    SCRIPT_PLACEHOLDER_OPTIONS,
} from "../../utils/taskScripts";
import ScriptCard from "./ScriptCard";

/**
 * Subscribes to the field itself. A sheet delivers props one commit late, which would reset the
 * native input on each keystroke.
 */
const ScriptEditor = ({ control, taskType }) => {
    const { campaign, user } = useCampaign();
    const textSelectionRef = useRef(null);
    const { value: script, onChange } = useController({ control, name: "script" }).field;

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
            <TextField
                label="Script"
                value={script}
                multiline
                hasCounter
                maxLength={getMaxLength("TaskCreateRequest.script")}
                contentStyle={styles.input}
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
                <ActionButton variant="tonal" onPress={() => insertText(getSampleScript(taskType))}>
                    Start from a sample
                </ActionButton>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    input: { minHeight: 144 },
});

export default ScriptEditor;
