import { EmptyState } from "../../components";

/** Replaces a voter list whose search or filter matches nobody. */
const NoMatchingVotersState = ({ isSaved, actionLabel, onPressAction }) => (
    <EmptyState
        icon="account-search-outline"
        tone="neutral"
        title="No voters match"
        message={
            isSaved
                ? "Only your claims, tasks and matches are saved. Connect to search everyone."
                : "Check the spelling, or try fewer words and filters."
        }
        actionLabel={actionLabel}
        onPressAction={onPressAction}
    />
);

export default NoMatchingVotersState;
