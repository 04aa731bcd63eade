import { useDispatch } from "react-redux";
import { api } from "../../api";
import {
    ActionButton,
    EmptyState,
    HeaderAction,
    QueryContent,
    Screen,
    ScreenHeader,
    VirtualList,
} from "../../components";
import { useNotifications } from "../../hooks/useNotifications";
import { useServerAction } from "../../hooks/useServerAction";
import { openNotification } from "../../store/notifications/thunks";
import { formatCount } from "../../utils/text";
import NotificationRow from "./NotificationRow";
import PushPermissionNotice from "./PushPermissionNotice";

const NotificationListScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const query = useNotifications();
    const [markAllRead, isMarking] = useServerAction(api.endpoints.markAllNotificationsRead, {
        offlineMessage: "Connect to mark notifications as read",
    });
    const hasUnread = query.unreadCount > 0;
    const openSettings = () => navigation.navigate("NotificationSettings");

    const header = (
        <ScreenHeader
            title="Notifications"
            subtitle={hasUnread ? `${formatCount(query.unreadCount)} unread` : undefined}
            navigationIcon="back"
            actions={
                <HeaderAction
                    icon="cog-outline"
                    label="Notification settings"
                    onPress={openSettings}
                />
            }
        />
    );
    const footer = hasUnread && (
        <ActionButton
            variant="tonal"
            icon="check-all"
            isLoading={isMarking}
            onPress={() => markAllRead()}
        >
            Mark all as read
        </ActionButton>
    );
    const emptyState = (
        <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="New tasks, due dates, matches and election updates will appear here."
            actionLabel="Choose notifications"
            onPressAction={openSettings}
        />
    );

    return (
        <Screen header={header} footer={footer} isScrollable={false}>
            <PushPermissionNotice />
            <QueryContent
                query={query}
                errorTitle="Couldn't load notifications"
                isEmpty={({ items }) => items.length === 0}
                emptyState={emptyState}
            >
                {({ items }) => (
                    <VirtualList
                        items={items}
                        renderItem={(notification) => (
                            <NotificationRow
                                notification={notification}
                                onPress={() => dispatch(openNotification(notification))}
                            />
                        )}
                        {...query.listProps}
                    />
                )}
            </QueryContent>
        </Screen>
    );
};

export default NotificationListScreen;
