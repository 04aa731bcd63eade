import { useNavigation } from "@react-navigation/native";
import { IconCircle, ListRow, StatusBadge, SurfaceCard } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useLocalProgress } from "../../hooks/useLocalProgress";
import { findOption } from "../../utils/options";
import {
    describeAssignees,
    describeDueDate,
    findAssignment,
    getTaskStatusOption,
    TASK_TYPE_OPTIONS,
} from "../../utils/tasks";
import { joinDetails } from "../../utils/text";
import TaskProgressMeter from "./TaskProgressMeter";

/**
 * A task in a list. A press opens its detail.
 * @param {object} props
 * @param {boolean} [props.isPersonal] Shows a manager their own assignment, as a volunteer sees it.
 */
const TaskCard = ({ task: serverTask, isPersonal = false }) => {
    const navigation = useNavigation();
    const { user, isManager, today } = useCampaign();
    const task = useLocalProgress(serverTask);
    const assignment = isPersonal || !isManager ? findAssignment(task, user.id) : undefined;
    const type = findOption(TASK_TYPE_OPTIONS, task.type);
    const status = getTaskStatusOption(task, assignment, today);

    return (
        <SurfaceCard onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}>
            <ListRow
                isPadded={false}
                title={task.title}
                subtitle={joinDetails([
                    assignment ? type.label : describeAssignees(task),
                    describeDueDate(task, today),
                ])}
                leading={<IconCircle icon={type.icon} tone={type.tone} />}
                trailing={<StatusBadge label={status.label} tone={status.tone} />}
            />
            <TaskProgressMeter progress={assignment ?? task} />
        </SurfaceCard>
    );
};

export default TaskCard;
