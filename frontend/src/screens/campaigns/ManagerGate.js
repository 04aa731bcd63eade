import { useNavigation } from "@react-navigation/native";
import { EmptyState, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** Replaces a manager's screen that is still open when the user becomes a volunteer. */
const ManagerGate = ({ children }) => {
    const navigation = useNavigation();
    const { isManager } = useCampaign();
    if (isManager) {
        return children;
    }

    return (
        <Screen isScrollable={false} header={<ScreenHeader navigationIcon="back" />}>
            <EmptyState
                icon="shield-account-outline"
                tone="neutral"
                title="For managers only"
                message="You're a volunteer in this campaign. Ask a manager if you need this."
                actionLabel="Go back"
                onPressAction={navigation.goBack}
            />
        </Screen>
    );
};

/** The `layout` of a route that is for managers. */
export const renderManagerGate = ({ children }) => <ManagerGate>{children}</ManagerGate>;

export default ManagerGate;
