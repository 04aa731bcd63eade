import { Text } from "react-native-paper";
import { IconCircle, ListRow, StatusBadge, SurfaceCard } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useLocalProgress } from "../../hooks/useLocalProgress";
import { formatLongDate } from "../../utils/dates";
import { findOption } from "../../utils/options";
import { findAssignment, getTaskStatusOption, TASK_TYPE_OPTIONS } from "../../utils/tasks";
import { fillScript, PLACEHOLDER_VOTER } from "../../utils/taskScripts";
import ScriptCard from "./ScriptCard";
import TaskProgressMeter from "./TaskProgressMeter";

/** The head of the task detail. A volunteer sees the status and progress of their own assignment. */
const TaskSummaryCard = ({ task: serverTask }) => {
    const { campaign, user, isManager, today } = useCampaign();
    const task = useLocalProgress(serverTask);
    const assignment = isManager ? undefined : findAssignment(task, user.id);
    const type = findOption(TASK_TYPE_OPTIONS, task.type);
    const status = getTaskStatusOption(task, assignment, today);

    return (
        <>
            <SurfaceCard>
                <Text role="heading" aria-level={2} variant="headlineSmall">
                    {task.title}
                </Text>
                <ListRow
                    isPadded={false}
                    title={type.label}
                    subtitle={task.dueDate ? `Due ${formatLongDate(task.dueDate)}` : "No due date"}
                    leading={<IconCircle icon={type.icon} tone={type.tone} />}
                    trailing={<StatusBadge label={status.label} tone={status.tone} />}
                />
                {task.description ? (
                    <Text variant="bodyLarge" selectable>
                        {task.description}
                    </Text>
                ) : null}
                <TaskProgressMeter progress={assignment ?? task} />
            </SurfaceCard>
            <ScriptCard
                segments={fillScript(task.script, { voter: PLACEHOLDER_VOTER, user, campaign })}
            />
        </>
    );
};

export default TaskSummaryCard;
