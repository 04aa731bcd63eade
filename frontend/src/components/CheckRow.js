import { useTheme } from "react-native-paper";
import AppIcon from "./AppIcon";
import ListRow from "./ListRow";

const ICONS_BY_ROLE = {
    checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
    radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
};

/** A row that is one checkbox, or one radio button with `role="radio"`. Calls `onToggle(!isChecked)`. */
const CheckRow = ({ isChecked, onToggle, role = "checkbox", ...rowProps }) => {
    const { colors } = useTheme();
    const icons = ICONS_BY_ROLE[role];

    return (
        <ListRow
            role={role}
            aria-checked={Boolean(isChecked)}
            onPress={() => onToggle(!isChecked)}
            trailing={
                <AppIcon
                    name={isChecked ? icons.checked : icons.unchecked}
                    color={isChecked ? colors.primary : colors.onSurfaceVariant}
                />
            }
            {...rowProps}
        />
    );
};

export default CheckRow;
