import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import RowGroup from "./RowGroup";
import SkeletonPulse from "./SkeletonPulse";
import SkeletonRow from "./SkeletonRow";

/** The loading state of a list of rows. */
const SkeletonList = ({ rowCount = 8 }) => (
    <SkeletonPulse style={styles.list}>
        <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
                <SkeletonRow key={index} index={index} style={styles.row} />
            ))}
        </RowGroup>
    </SkeletonPulse>
);

const styles = StyleSheet.create({
    list: { flexShrink: 1, overflow: "hidden" },
    row: { height: 62, paddingHorizontal: spacing.lg },
});

export default SkeletonList;
