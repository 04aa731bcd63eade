import EmptyState from "./EmptyState";

/**
 * A failed load with a Retry button.
 * @param {object} props
 * @param {{ errorCode: string, message: string }} [props.error] `message` is text for users.
 */
const ErrorState = ({ title = "Something went wrong", error, onRetry, children }) => (
    <EmptyState
        icon={error?.errorCode === "network_error" ? "cloud-off-outline" : "cloud-alert-outline"}
        tone="error"
        title={title}
        message={error?.message ?? "Please try again."}
        actionLabel="Retry"
        actionIcon="refresh"
        actionVariant="primary"
        onPressAction={onRetry}
    >
        {children}
    </EmptyState>
);

export default ErrorState;
