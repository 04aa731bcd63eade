import { Children } from "react";
import { useWindowDimensions } from "react-native";
import EqualColumns from "./EqualColumns";

const MIN_TILE_WIDTH = 88;

/** Lays StatTiles out at equal widths: up to three in a row, and four as two rows of two. */
const TileRow = ({ style, children }) => {
    const { width } = useWindowDimensions();
    const hasTwoColumns = Children.toArray(children).length === 4;

    return (
        <EqualColumns minColumnWidth={hasTwoColumns ? width / 3 : MIN_TILE_WIDTH} style={style}>
            {children}
        </EqualColumns>
    );
};

export default TileRow;
