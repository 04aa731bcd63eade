import { useState } from "react";
import { ActionButton, BottomSheet, StatusBadge, VirtualList } from "../../components";
import { getSlotResult } from "../../utils/workList";
import TaskVoterRow from "../tasks/TaskVoterRow";

const INITIAL_EARLIER_ROW_COUNT = 3;
const EARLIER_ROW_INCREMENT = 50;

/** The work list, starting just before `currentSlot`. */
const WorkListSheet = ({ workList, currentSlot, onSelect, onDismiss }) => {
    const [earlierRowCount, setEarlierRowCount] = useState(INITIAL_EARLIER_ROW_COUNT);
    const startIndex = Math.max(workList.indexOf(currentSlot) - earlierRowCount, 0);

    const renderSlot = (slot) => (
        <TaskVoterRow
            voter={slot.voter}
            result={getSlotResult(slot)}
            onPress={() => {
                onSelect(slot);
                onDismiss();
            }}
            {...(slot === currentSlot && { trailing: <StatusBadge label="Now" tone="primary" /> })}
        />
    );
    const earlierButton = (
        <ActionButton
            variant="text"
            icon="chevron-up"
            isCompact
            onPress={() => setEarlierRowCount(earlierRowCount + EARLIER_ROW_INCREMENT)}
        >
            Show earlier voters
        </ActionButton>
    );

    return (
        <BottomSheet
            isVisible
            isFullHeight
            isScrollable={false}
            title="Go to a voter"
            onDismiss={onDismiss}
        >
            <VirtualList
                items={workList.slice(startIndex)}
                getItemKey={(slot) => slot.voter.id}
                renderItem={renderSlot}
                header={startIndex > 0 ? earlierButton : null}
            />
        </BottomSheet>
    );
};

export default WorkListSheet;
