import { BottomSheet, StatusBadge, VirtualList } from "../../components";
import { getSlotResult } from "../../utils/workList";
import TaskVoterRow from "../tasks/TaskVoterRow";

/** The whole work list, scrolled to `currentSlot`. */
const WorkListSheet = ({ workList, currentSlot, onSelect, onDismiss }) => (
    <BottomSheet
        isVisible
        isFullHeight
        isScrollable={false}
        title="Go to a voter"
        onDismiss={onDismiss}
    >
        <VirtualList
            items={workList}
            getItemKey={(slot) => slot.voter.id}
            initialScrollIndex={Math.max(workList.indexOf(currentSlot) - 2, 0)}
            renderItem={(slot) => (
                <TaskVoterRow
                    voter={slot.voter}
                    result={getSlotResult(slot)}
                    onPress={() => {
                        onSelect(slot);
                        onDismiss();
                    }}
                    {...(slot === currentSlot && {
                        trailing: <StatusBadge label="Now" tone="primary" />,
                    })}
                />
            )}
        />
    </BottomSheet>
);

export default WorkListSheet;
