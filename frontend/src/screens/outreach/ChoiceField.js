import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ChoiceChip, FieldError, FieldLabel } from "../../components";
import { spacing } from "../../theme";

/**
 * A labeled radio group bound to the form field `name`.
 * @param {object} props
 * @param {React.ComponentType} props.component OptionTiles, ChipGroup or one with their props.
 * @param {string} [props.nullLabel] Adds a chip beside the label that sets the value to null.
 */
const ChoiceField = ({ control, name, rules, label, nullLabel, component: Group, options }) => {
    const { field, fieldState } = useController({ control, name, rules });

    return (
        <View style={styles.field}>
            <View style={styles.labelRow}>
                <FieldLabel style={styles.label}>{label}</FieldLabel>
                {nullLabel ? (
                    <ChoiceChip
                        label={nullLabel}
                        isSelected={field.value === null}
                        onPress={() => field.onChange(null)}
                    />
                ) : null}
            </View>
            <Group label={label} options={options} value={field.value} onChange={field.onChange} />
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    label: { flex: 1, paddingVertical: spacing.xs },
    labelRow: { alignItems: "center", flexDirection: "row" },
});

export default ChoiceField;
