import { StyleSheet, View } from "react-native";
import { ActionButton, BottomSheet, ButtonRow, ChipGroup, FieldLabel } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { spacing } from "../../theme";
import { addCalendarDays } from "../../utils/dates";
import { OUTREACH_RESULT_OPTIONS } from "../../utils/outreach";
import {
    BOOLEAN_FILTER_FIELDS,
    isVoterFilterEmpty,
    updateVoterFilter,
} from "../../utils/voterFilter";

const ANY_OPTION = { value: null, label: "Any" };

const buildFields = (today) => [
    ...BOOLEAN_FILTER_FIELDS.map(({ name, title, trueLabel, falseLabel }) => ({
        name,
        title,
        options: [
            { value: true, label: trueLabel },
            { value: false, label: falseLabel },
        ],
    })),
    {
        name: "lastResult",
        title: "Last result",
        options: OUTREACH_RESULT_OPTIONS.map(({ value, label }) => ({ value, label })),
    },
    {
        name: "lastContactBefore",
        title: "Last contact",
        options: [
            { value: today, label: "Before today" },
            ...[3, 7, 30].map((dayCount) => ({
                value: addCalendarDays(today, -dayCount),
                label: `Over ${dayCount} days ago`,
            })),
        ],
    },
];

/** Edits the filter fields that have no chip of their own. Each change applies at once. */
const MoreFiltersSheet = ({ voterFilter, onChange, onDismiss }) => {
    const { today } = useCampaign();

    return (
        <BottomSheet
            isVisible
            title="More filters"
            onDismiss={onDismiss}
            footer={
                <ButtonRow>
                    <ActionButton
                        variant="outlined"
                        disabled={isVoterFilterEmpty(voterFilter)}
                        onPress={() => onChange({})}
                    >
                        Clear all
                    </ActionButton>
                    <ActionButton onPress={onDismiss}>Done</ActionButton>
                </ButtonRow>
            }
        >
            {buildFields(today).map(({ name, title, options }) => (
                <View key={name} style={styles.field}>
                    <FieldLabel>{title}</FieldLabel>
                    <ChipGroup
                        label={title}
                        options={[ANY_OPTION, ...options]}
                        value={voterFilter[name] ?? null}
                        onChange={(value) =>
                            onChange(updateVoterFilter(voterFilter, { [name]: value }))
                        }
                    />
                </View>
            ))}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
});

export default MoreFiltersSheet;
