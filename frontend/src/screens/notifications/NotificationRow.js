import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { IconCircle, ListRow, SecondaryText } from "../../components";
import { radius } from "../../theme";
import { formatTimestamp } from "../../utils/dates";
import { NOTIFICATION_TYPE_OPTIONS } from "../../utils/notifications";
import { findOption } from "../../utils/options";
import { joinDetails } from "../../utils/text";

// A newer server can send a type that this version of the app does not know.
const UNKNOWN_TYPE_OPTION = { icon: "bell-outline", tone: "neutral" };

const NotificationRow = ({ notification, onPress }) => {
    const { colors } = useTheme();
    const { type, title, body, campaignName, createdAt, readAt } = notification;
    const { icon, tone } = findOption(NOTIFICATION_TYPE_OPTIONS, type) ?? UNKNOWN_TYPE_OPTION;
    const details = joinDetails([campaignName, formatTimestamp(createdAt)]);

    return (
        <ListRow
            aria-label={[!readAt && "Unread", title, body, details].filter(Boolean).join(", ")}
            leading={<IconCircle icon={icon} tone={tone} />}
            title={title}
            subtitle={body}
            trailing={<View style={[styles.dot, !readAt && { backgroundColor: colors.badge }]} />}
            onPress={onPress}
        >
            <SecondaryText variant="bodySmall" style={styles.details}>
                {details}
            </SecondaryText>
        </ListRow>
    );
};

const styles = StyleSheet.create({
    dot: { borderRadius: radius.pill, height: 10, width: 10 },
    details: { marginTop: 2 },
});

export default NotificationRow;
