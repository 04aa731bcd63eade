import { memo } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, ButtonRow, FieldLabel, OptionTiles } from "../../components";
import { spacing } from "../../theme";
import { isPhoneTaskType } from "../../utils/tasks";
import { SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";
import { createReachedOutcome, getMainOutcomes, WRONG_NUMBER } from "./outcomes";

// Three buttons of this width fit a window of 320 points.
const MIN_BUTTON_WIDTH = 84;

/** The one-tap results. Its layout depends only on `taskType`, so no button moves between voters. */
const ResultPanel = ({ taskType, onRecord, onAddDetails, onSkip }) => {
    const mainOutcomes = getMainOutcomes(taskType);

    const renderButton = (label, onPress, buttonProps) => (
        <ActionButton
            key={label}
            variant="outlined"
            isCompact
            onPress={onPress}
            style={styles.button}
            {...buttonProps}
        >
            {label}
        </ActionButton>
    );

    return (
        <>
            <FieldLabel>{taskType === "texts" ? "Got a reply?" : "Reached them?"}</FieldLabel>
            <OptionTiles
                label="Reached, with support level"
                options={SUPPORT_LEVEL_OPTIONS}
                onChange={(supportLevel) => onRecord(createReachedOutcome(supportLevel))}
            />
            <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
                {mainOutcomes.map((outcome, index) =>
                    renderButton(outcome.label, () => onRecord(outcome), {
                        variant: index === 0 && !isPhoneTaskType(taskType) ? "primary" : "tonal",
                        isCompact: mainOutcomes.length > 2,
                    }),
                )}
            </ButtonRow>
            <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
                {taskType === "calls"
                    ? renderButton(WRONG_NUMBER.label, () => onRecord(WRONG_NUMBER))
                    : null}
                {renderButton("Add details", onAddDetails)}
                {renderButton("Skip", onSkip)}
            </ButtonRow>
        </>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

export default memo(ResultPanel);
