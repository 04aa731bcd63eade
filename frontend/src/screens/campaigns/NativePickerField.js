import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { ActionButton, BottomSheet, PickerField } from "../../components";
import { findOption } from "../../utils/options";

const EMPTY_OPTION = { value: "", label: "Choose…" };

/**
 * A PickerField over the platform's picker. On iOS that is an inline wheel, which needs a sheet.
 * Android's opens its own dialog, so it lies transparently on top of the field.
 */
const NativePickerField = ({ label, options, value, onChange, ...fieldProps }) => {
    const { colors } = useTheme();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const selectedOption = findOption(options, value);
    // A picker always shows a selection, and reports no change when that item is chosen.
    const pickerOptions = selectedOption ? options : [EMPTY_OPTION, ...options];
    const closeSheet = () => setIsSheetVisible(false);

    const renderPicker = (style) => (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.onSurface }}
            style={style}
        >
            {pickerOptions.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
        </Picker>
    );

    return (
        <View>
            <PickerField
                label={label}
                displayValue={selectedOption?.label}
                onPress={() => setIsSheetVisible(true)}
                {...fieldProps}
            />
            {Platform.OS === "ios" ? null : renderPicker(styles.overlay)}
            <BottomSheet
                isVisible={isSheetVisible}
                title={label}
                isScrollable={false}
                onDismiss={closeSheet}
                footer={<ActionButton onPress={closeSheet}>Done</ActionButton>}
            >
                {renderPicker({ backgroundColor: colors.surface, color: colors.onSurface })}
            </BottomSheet>
        </View>
    );
};

const styles = StyleSheet.create({
    overlay: { height: "100%", opacity: 0, position: "absolute", width: "100%" },
});

export default NativePickerField;
