import { useState } from "react";
import { Keyboard } from "react-native";
import { ChipGroup } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useServices } from "../../hooks/useServices";
import { addCalendarDays, formatShortDate } from "../../utils/dates";
import { findOption } from "../../utils/options";

const CUSTOM_DATE = "custom";

/** Chooses a calendar date, or null, from presets or with the device's date picker. */
const FollowUpChips = ({ label, value, onChange }) => {
    const { DatePicker } = useServices();
    const { today } = useCampaign();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const presetOptions = [
        { value: addCalendarDays(today, 1), label: "Tomorrow" },
        { value: addCalendarDays(today, 7), label: "In a week" },
    ];
    const isCustom = value !== null && !findOption(presetOptions, value);
    const customOption = {
        value: CUSTOM_DATE,
        label: isCustom ? formatShortDate(value) : "Pick a date",
        icon: "calendar",
    };

    const selectOption = (optionValue) => {
        if (optionValue === CUSTOM_DATE) {
            Keyboard.dismiss();
            setIsPickerOpen(true);
        } else {
            onChange(optionValue);
        }
    };

    const confirmDate = (date) => {
        setIsPickerOpen(false);
        onChange(date);
    };

    return (
        <>
            <ChipGroup
                label={label}
                options={[...presetOptions, customOption]}
                value={isCustom ? CUSTOM_DATE : value}
                onChange={selectOption}
            />
            {isPickerOpen ? (
                <DatePicker
                    title={label}
                    value={value}
                    minimumDate={today}
                    onConfirm={confirmDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            ) : null}
        </>
    );
};

export default FollowUpChips;
