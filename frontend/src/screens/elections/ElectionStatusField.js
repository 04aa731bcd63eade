import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldError, FieldLabel, OptionTiles, SecondaryText } from "../../components";
import { spacing } from "../../theme";
import { ELECTION_STATUS_OPTIONS } from "../../utils/elections";
import { findOption } from "../../utils/options";

const ElectionStatusField = ({ control }) => {
    const { field, fieldState } = useController({ control, name: "status" });

    return (
        <View style={styles.field}>
            <FieldLabel>Status</FieldLabel>
            <OptionTiles
                label="Status"
                options={ELECTION_STATUS_OPTIONS}
                value={field.value}
                onChange={field.onChange}
            />
            <SecondaryText variant="bodySmall">
                {findOption(ELECTION_STATUS_OPTIONS, field.value).description}
            </SecondaryText>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
});

export default ElectionStatusField;
