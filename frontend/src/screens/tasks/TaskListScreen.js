import { Screen, ScreenHeader } from "../../components";

const TaskListScreen = () => <Screen header={<ScreenHeader title="Tasks" />} />;

export default TaskListScreen;
