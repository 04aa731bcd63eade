import { useNavigation } from "@react-navigation/native";
import { QueryContent, Screen, ScreenHeader, SkeletonCards } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useDashboard } from "../../hooks/useDashboard";
import { useMyTasks } from "../../hooks/useMyTasks";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import NotificationBell from "../notifications/NotificationBell";

/**
 * The header, queries and states that both dashboards share.
 * @param {object} props
 * @param {(dashboard: object, myTasks?: object[]) => React.ReactNode} props.children
 */
const DashboardFrame = ({ subtitle, children }) => {
    const navigation = useNavigation();
    const { campaign } = useCampaign();
    const dashboardQuery = useDashboard();
    const myTasksQuery = useMyTasks();
    const refreshProps = usePullToRefresh(() => {
        myTasksQuery.refetch();
        return dashboardQuery.refetch();
    });

    return (
        <Screen
            header={
                <ScreenHeader
                    title={campaign.name}
                    subtitle={subtitle}
                    onPressTitle={() => navigation.navigate("CampaignPicker")}
                    actions={<NotificationBell />}
                />
            }
            {...refreshProps}
        >
            <QueryContent
                query={dashboardQuery}
                errorTitle="Couldn't load the dashboard"
                skeleton={<SkeletonCards />}
            >
                {(dashboard) => children(dashboard, myTasksQuery.data)}
            </QueryContent>
        </Screen>
    );
};

export default DashboardFrame;
