import { useState } from "react";
import { api } from "../../api";
import {
    InitialsAvatar,
    ListRow,
    NoticeBanner,
    OverflowMenu,
    RowGroup,
    SectionHeader,
} from "../../components";
import { useLocalProgress } from "../../hooks/useLocalProgress";
import { useServerAction } from "../../hooks/useServerAction";
import { findOption } from "../../utils/options";
import { TASK_STATUS_OPTIONS } from "../../utils/tasks";
import { formatQuantity } from "../../utils/text";
import { showSuccessToast } from "../../utils/toasts";
import MemberPickerSheet from "./MemberPickerSheet";
import TaskProgressMeter from "./TaskProgressMeter";

const COLLAPSED_ROW_COUNT = 8;

const countRemainingVoters = (assignment) => assignment.voterCount - assignment.completedCount;

const hasRemainingWork = (assignment) =>
    assignment.status !== "done" || countRemainingVoters(assignment) > 0;

const describeRemainingWork = (assignment) =>
    countRemainingVoters(assignment) > 0
        ? formatQuantity(countRemainingVoters(assignment), "remaining voter")
        : "this task";

/** The progress of each assignee. With `canManage`, each row offers a handover. */
const TaskAssignees = ({ task, canManage }) => {
    const { assignments } = useLocalProgress(task);
    const [isExpanded, setIsExpanded] = useState(false);
    const [handoverSource, setHandoverSource] = useState(null);
    const [handOverTask] = useServerAction(api.endpoints.handOverTask, {
        offlineMessage: "Connect to hand this over",
        onSuccess: ({ assignments: newAssignments }, { taskHandoverRequest: { toUserId } }) => {
            const { displayName } = newAssignments.find(({ userId }) => userId === toUserId);
            showSuccessToast(`Handed over to ${displayName}`);
        },
    });
    const visibleAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);

    const submitHandover = (toUserId) =>
        handOverTask({
            taskId: task.id,
            taskHandoverRequest: { fromUserId: handoverSource.userId, toUserId },
        });

    const renderMenu = (assignment) => (
        <OverflowMenu
            label={`Options for ${assignment.displayName}`}
            title={assignment.displayName}
            items={[
                {
                    title: `Hand over ${describeRemainingWork(assignment)}`,
                    icon: "account-arrow-right-outline",
                    disabled: !hasRemainingWork(assignment),
                    onPress: () => setHandoverSource(assignment),
                },
            ]}
        />
    );

    if (assignments.length === 0) {
        return (
            <NoticeBanner
                icon="account-question-outline"
                message={canManage ? "Unassigned. Edit the task to add volunteers." : "Unassigned"}
            />
        );
    }

    return (
        <>
            <SectionHeader
                title="Volunteers"
                actionLabel={
                    visibleAssignments.length < assignments.length &&
                    `Show all ${assignments.length}`
                }
                onPressAction={() => setIsExpanded(true)}
            />
            <RowGroup>
                {visibleAssignments.map((assignment) => (
                    <ListRow
                        key={assignment.userId}
                        title={assignment.displayName}
                        titleLineCount={2}
                        subtitle={findOption(TASK_STATUS_OPTIONS, assignment.status).label}
                        leading={<InitialsAvatar name={assignment.displayName} />}
                        trailingAction={canManage ? renderMenu(assignment) : null}
                    >
                        <TaskProgressMeter progress={assignment} />
                    </ListRow>
                ))}
            </RowGroup>
            {handoverSource ? (
                <MemberPickerSheet
                    title={`Hand ${describeRemainingWork(handoverSource)} to`}
                    excludedUserId={handoverSource.userId}
                    onSelect={submitHandover}
                    onDismiss={() => setHandoverSource(null)}
                />
            ) : null}
        </>
    );
};

export default TaskAssignees;
