import EqualColumns from "./EqualColumns";

/** Lays buttons out at equal widths, and wraps them when each would be under `minButtonWidth`. */
const ButtonRow = ({ minButtonWidth = 108, style, children }) => (
    <EqualColumns minColumnWidth={minButtonWidth} style={style}>
        {children}
    </EqualColumns>
);

export default ButtonRow;
