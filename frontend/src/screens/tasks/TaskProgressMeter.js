import { ProgressMeter } from "../../components";
import { formatProgress } from "../../utils/tasks";

/** The progress of a task or an assignment. It renders nothing if `progress` has no voters. */
const TaskProgressMeter = ({ progress }) =>
    progress.voterCount > 0 ? (
        <ProgressMeter
            value={progress.completedCount}
            total={progress.voterCount}
            label={formatProgress(progress)}
        />
    ) : null;

export default TaskProgressMeter;
