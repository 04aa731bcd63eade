import { useNavigation } from "@react-navigation/native";
import { HeaderAction } from "../../components";
import { useNotifications } from "../../hooks/useNotifications";
import { formatCount } from "../../utils/text";

/** The header action that opens the notification list. It has a badge while any is unread. */
const NotificationBell = () => {
    const navigation = useNavigation();
    const { unreadCount } = useNotifications();

    return (
        <HeaderAction
            icon="bell-outline"
            label={
                unreadCount > 0
                    ? `Notifications, ${formatCount(unreadCount)} unread`
                    : "Notifications"
            }
            hasBadge={unreadCount > 0}
            onPress={() => navigation.navigate("NotificationList")}
        />
    );
};

export default NotificationBell;
