import { useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../hooks/useServices";
import { formatLongDate } from "../utils/dates";
import PickerField from "./PickerField";

/** A PickerField that opens the device's date picker. `value` is "yyyy-MM-dd" or null. */
const DateField = ({ label, value, minimumDate, onChange, ...fieldProps }) => {
    const { DatePicker } = useServices();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const openPicker = () => {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    };

    const confirmDate = (date) => {
        setIsPickerOpen(false);
        onChange(date);
    };

    return (
        <>
            <PickerField
                label={label}
                icon="calendar"
                displayValue={value && formatLongDate(value)}
                onPress={openPicker}
                {...fieldProps}
            />
            {isPickerOpen ? (
                <DatePicker
                    title={label}
                    value={value}
                    minimumDate={minimumDate}
                    onConfirm={confirmDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            ) : null}
        </>
    );
};

export default DateField;
