import { ActionButton, BottomSheet, ChipGroup, FieldLabel, QueryContent } from "../../components";
import { useMembers } from "../../hooks/useMembers";
import { isActiveMember } from "../../utils/members";
import { TASK_TYPE_OPTIONS } from "../../utils/tasks";

const TYPE_FILTER_OPTIONS = [{ value: undefined, label: "Any type" }, ...TASK_TYPE_OPTIONS];

const buildAssigneeOptions = (members) => [
    { value: undefined, label: "Anyone" },
    ...members
        .filter(isActiveMember)
        .map(({ userId, displayName }) => ({ value: userId, label: displayName })),
];

const TaskFilterSheet = ({ taskFilter, onChange, onDismiss }) => {
    const membersQuery = useMembers();

    return (
        <BottomSheet
            isVisible
            title="Filter tasks"
            onDismiss={onDismiss}
            footer={<ActionButton onPress={onDismiss}>Done</ActionButton>}
        >
            <FieldLabel>Type</FieldLabel>
            <ChipGroup
                label="Type"
                options={TYPE_FILTER_OPTIONS}
                value={taskFilter.type}
                onChange={(type) => onChange({ ...taskFilter, type })}
            />
            <FieldLabel>Assigned to</FieldLabel>
            <QueryContent query={membersQuery} errorTitle="Couldn't load volunteers">
                {({ items }) => (
                    <ChipGroup
                        label="Assigned to"
                        options={buildAssigneeOptions(items)}
                        value={taskFilter.assigneeId}
                        onChange={(assigneeId) => onChange({ ...taskFilter, assigneeId })}
                    />
                )}
            </QueryContent>
        </BottomSheet>
    );
};

export default TaskFilterSheet;
