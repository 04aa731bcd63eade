import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { AppIcon, BottomSheet, ListRow, SecondaryText } from "../../components";
import { spacing } from "../../theme";
import { BULK_ACTION_OPTIONS } from "../../utils/bulkActions";
import { describeVoterFilter } from "../../utils/voterFilter";

/** Offers the actions that apply to every voter of `voterFilter`. Other props go to BottomSheet. */
const BulkActionSheet = ({ voterFilter, onSelect, ...sheetProps }) => {
    const { colors } = useTheme();

    return (
        <BottomSheet isPadded={false} {...sheetProps}>
            <SecondaryText style={styles.scope}>{describeVoterFilter(voterFilter)}</SecondaryText>
            {BULK_ACTION_OPTIONS.map(({ value, label, icon, isDestructive }) => (
                <ListRow
                    key={value}
                    title={label}
                    leading={
                        <AppIcon
                            name={icon}
                            color={isDestructive ? colors.error : colors.onSurfaceVariant}
                        />
                    }
                    hasChevron={false}
                    isDestructive={isDestructive}
                    onPress={() => onSelect(value)}
                />
            ))}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    scope: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});

export default BulkActionSheet;
