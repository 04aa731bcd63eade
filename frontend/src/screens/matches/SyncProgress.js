import { Text } from "react-native-paper";
import { useSelector } from "react-redux";
import { ProgressMeter } from "../../components";
import {
    selectReadContactCount,
    selectTotalContactCount,
} from "../../store/contactSync/progressSlice";
import { formatCount } from "../../utils/text";

/** The progress of the running contact sync. The parent sets the gap between its two lines. */
const SyncProgress = () => {
    const readCount = useSelector(selectReadContactCount);
    const totalCount = useSelector(selectTotalContactCount);
    const isReadComplete = readCount > 0 && readCount >= totalCount;

    return (
        <>
            <Text role="status" aria-live="polite" variant="titleMedium">
                {isReadComplete ? "Checking the voter list…" : "Reading your contacts…"}
            </Text>
            <ProgressMeter
                value={readCount}
                total={totalCount}
                label={
                    totalCount > 0
                        ? `${formatCount(readCount)} of ${formatCount(totalCount)}`
                        : "Starting"
                }
                accessibilityLabel="Contacts read"
            />
        </>
    );
};

export default SyncProgress;
