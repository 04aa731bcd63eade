export const NOTIFICATION_TYPE_OPTIONS = [
    { value: "task_assigned", label: "New tasks", icon: "clipboard-plus-outline", tone: "primary" },
    { value: "task_due", label: "Tasks due", icon: "clock-alert-outline", tone: "warning" },
    {
        value: "claim_released",
        label: "Released claims",
        icon: "account-minus-outline",
        tone: "neutral",
    },
    {
        value: "match_found",
        label: "New matches",
        icon: "account-heart-outline",
        tone: "secondary",
    },
    { value: "election_update", label: "Election updates", icon: "vote-outline", tone: "tertiary" },
];

const getTabRoute = (screen) => ({
    name: "CampaignTabs",
    params: { screen },
    options: { pop: true },
});

const getSubjectRoute = ({ type, refId, electionId }) => {
    const hasOneSubject = refId !== electionId;
    switch (type) {
        case "task_assigned":
        case "task_due":
            return { name: "TaskDetail", params: { taskId: refId } };
        case "claim_released":
            return hasOneSubject
                ? { name: "VoterDetail", params: { voterId: refId } }
                : getTabRoute("VotersTab");
        case "match_found":
            return { name: "MatchList" };
        default:
            return getTabRoute("DashboardTab");
    }
};

/** Returns the payload of `destinationRequested` that opens a notification's subject. */
export const getNotificationDestination = (notification) => ({
    ...getSubjectRoute(notification),
    campaignId: notification.campaignId,
    // An update can be a closure, and selecting that election would make the tabs read-only.
    electionId: notification.type === "election_update" ? undefined : notification.electionId,
});

/** Converts a notification or a reminder of the API to the push service's format. */
export const convertToAlert = (notification) => ({
    id: notification.alertId,
    title: notification.title,
    body: notification.body,
    data: { destination: getNotificationDestination(notification) },
});
