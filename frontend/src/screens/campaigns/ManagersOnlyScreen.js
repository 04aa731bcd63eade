import { EmptyState, Screen, ScreenHeader } from "../../components";

/** Replaces a manager's screen that is still open when the user becomes a volunteer. */
const ManagersOnlyScreen = ({ title }) => (
    <Screen isScrollable={false} header={<ScreenHeader title={title} navigationIcon="back" />}>
        <EmptyState
            icon="shield-account-outline"
            tone="neutral"
            title="For managers only"
            message="You're a volunteer in this campaign. Ask a manager to make this change."
        />
    </Screen>
);

export default ManagersOnlyScreen;
