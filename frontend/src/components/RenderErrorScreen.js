import EmptyState from "./EmptyState";
import Screen from "./Screen";

/** The error boundary's fallback. Without one, an exception in a render closes a release build. */
const RenderErrorScreen = ({ resetErrorBoundary }) => (
    <Screen>
        <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title="Something went wrong"
            message="This screen couldn't be shown. The outreach you saved is safe."
            actionLabel="Retry"
            actionIcon="refresh"
            actionVariant="primary"
            onPressAction={resetErrorBoundary}
        />
    </Screen>
);

export default RenderErrorScreen;
