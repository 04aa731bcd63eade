import { ChipGroup } from "../../components";
import { TASK_STATUS_OPTIONS } from "../../utils/tasks";

const STATUS_FILTER_OPTIONS = [{ value: undefined, label: "All" }, ...TASK_STATUS_OPTIONS];

const TaskStatusChips = ({ statusFilter, onChange }) => (
    <ChipGroup
        isScrollable
        label="Status"
        options={STATUS_FILTER_OPTIONS}
        value={statusFilter}
        onChange={onChange}
    />
);

export default TaskStatusChips;
