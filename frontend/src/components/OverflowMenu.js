import { useState } from "react";
import { useTheme } from "react-native-paper";
import AppIcon from "./AppIcon";
import BottomSheet from "./BottomSheet";
import HeaderAction from "./HeaderAction";
import ListRow from "./ListRow";

/**
 * A three-dot button that opens a sheet of actions. It renders nothing if `items` has no action.
 * @param {object} props
 * @param {Array<{ title: string, icon?: string, onPress: () => void, isDestructive?: boolean, disabled?: boolean }>} props.items Falsy items are ignored.
 */
const OverflowMenu = ({ label = "More options", title = label, items }) => {
    const { colors } = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const visibleItems = items.filter(Boolean);

    if (visibleItems.length === 0) {
        return null;
    }

    const selectItem = (item) => {
        setIsOpen(false);
        item.onPress();
    };

    return (
        <>
            <HeaderAction icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
            <BottomSheet
                isVisible={isOpen}
                title={title}
                isPadded={false}
                onDismiss={() => setIsOpen(false)}
            >
                {visibleItems.map((item) => (
                    <ListRow
                        key={item.title}
                        title={item.title}
                        leading={
                            item.icon ? (
                                <AppIcon
                                    name={item.icon}
                                    color={
                                        item.isDestructive ? colors.error : colors.onSurfaceVariant
                                    }
                                />
                            ) : null
                        }
                        hasChevron={false}
                        isDestructive={item.isDestructive}
                        disabled={item.disabled}
                        onPress={() => selectItem(item)}
                    />
                ))}
            </BottomSheet>
        </>
    );
};

export default OverflowMenu;
