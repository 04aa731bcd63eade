import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import ChipRow from "./ChipRow";
import ChoiceChip from "./ChoiceChip";

/**
 * A radio group of chips, which wraps unless `isScrollable` is set.
 * @param {object} props
 * @param {Array<{ value: *, label: string, icon?: string }>} props.options
 * @param {string} props.label Accessible name of the group. Use FieldLabel for a visible label.
 */
const ChipGroup = ({ options, value, onChange, label, isScrollable = false, disabled }) => {
    const chips = options.map((option) => (
        <ChoiceChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
        />
    ));

    return isScrollable ? (
        <ChipRow role="radiogroup" aria-label={label}>
            {chips}
        </ChipRow>
    ) : (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {chips}
        </View>
    );
};

const styles = StyleSheet.create({
    group: {
        columnGap: spacing.sm,
        flexDirection: "row",
        flexWrap: "wrap",
        marginVertical: -spacing.xs,
    },
});

export default ChipGroup;
