import { notificationPagesEndpoint } from "../api/notificationPages";
import { usePagedQuery } from "./usePagedQuery";

/** Reads the user's notifications from all campaigns. The first page is saved for offline use. */
export const useNotifications = () => {
    const query = usePagedQuery(notificationPagesEndpoint, undefined, { isSaved: true });
    return { ...query, unreadCount: query.data?.unreadCount ?? 0 };
};
