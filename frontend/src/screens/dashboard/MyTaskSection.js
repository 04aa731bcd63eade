import { useNavigation } from "@react-navigation/native";
import { SectionHeader } from "../../components";
import TaskCard from "../tasks/TaskCard";

const MAX_VISIBLE_TASK_COUNT = 3;

const MyTaskSection = ({ tasks = [] }) => {
    const navigation = useNavigation();
    if (tasks.length === 0) {
        return null;
    }

    return (
        <>
            <SectionHeader
                title="My tasks"
                actionLabel="See all"
                onPressAction={() => navigation.navigate("MyOpenTasks")}
            />
            {tasks.slice(0, MAX_VISIBLE_TASK_COUNT).map((task) => (
                <TaskCard key={task.id} task={task} isPersonal />
            ))}
        </>
    );
};

export default MyTaskSection;
