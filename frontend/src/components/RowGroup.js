import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import RowDivider from "./RowDivider";
import SurfaceCard from "./SurfaceCard";

/** A card with dividers between its non-null children. It renders nothing if it has none. */
const RowGroup = ({ style, children, ...cardProps }) => {
    const rows = Children.toArray(children).filter(Boolean);

    if (rows.length === 0) {
        return null;
    }

    return (
        <SurfaceCard style={[styles.group, style]} {...cardProps}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 ? <RowDivider /> : null}
                    {row}
                </Fragment>
            ))}
        </SurfaceCard>
    );
};

const styles = StyleSheet.create({
    group: { gap: 0, overflow: "hidden", padding: 0 },
});

export default RowGroup;
