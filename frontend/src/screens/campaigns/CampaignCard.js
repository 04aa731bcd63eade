import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { AppIcon, InitialsAvatar, ListRow, RowGroup } from "../../components";
import { spacing } from "../../theme";
import { getToday } from "../../utils/dates";
import { describeNextElection } from "../../utils/elections";
import RoleBadge from "../volunteers/RoleBadge";

const CampaignCard = ({ campaign, isCurrent = false, onPress }) => {
    const { colors } = useTheme();

    return (
        <RowGroup style={isCurrent && { borderColor: colors.primary }}>
            <ListRow
                title={campaign.name}
                titleAccessory={
                    isCurrent ? (
                        <AppIcon name="check-circle" size={18} color={colors.primary} />
                    ) : null
                }
                subtitle={describeNextElection(campaign.elections, getToday(campaign.timeZone))}
                leading={<InitialsAvatar name={campaign.name} size={48} />}
                trailing={<RoleBadge role={campaign.role} />}
                accessibilityHint={isCurrent ? "This is the open campaign" : undefined}
                onPress={onPress}
                style={styles.row}
            />
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.lg },
});

export default CampaignCard;
