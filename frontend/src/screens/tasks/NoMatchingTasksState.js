import { EmptyState } from "../../components";

const NoMatchingTasksState = ({ onClearFilter }) => (
    <EmptyState
        icon="clipboard-search-outline"
        tone="neutral"
        title="No tasks match"
        message="Try another filter."
        actionLabel="Show all tasks"
        onPressAction={onClearFilter}
    />
);

export default NoMatchingTasksState;
