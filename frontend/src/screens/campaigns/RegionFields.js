import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { OptionSheet, PickerField } from "../../components";
import {
    getCountryName,
    listCountryOptions,
    listTimeZoneOptions,
    proposeTimeZone,
} from "../../utils/regions";
import NativePickerField from "./NativePickerField";

/** The `regionCode` and `timeZone` fields. `deviceTimeZone` is offered in every country. */
const RegionFields = ({ control, deviceTimeZone }) => {
    const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);
    const countryOptions = useMemo(() => listCountryOptions(), []);
    const { field: regionField, fieldState: regionState } = useController({
        control,
        name: "regionCode",
        rules: { required: "Choose a country." },
    });
    const { field: timeZoneField, fieldState: timeZoneState } = useController({
        control,
        name: "timeZone",
        rules: { required: "Choose a time zone." },
    });

    const selectCountry = (regionCode) => {
        regionField.onChange(regionCode);
        timeZoneField.onChange(
            proposeTimeZone(regionCode, timeZoneField.value) ||
                proposeTimeZone(regionCode, deviceTimeZone),
        );
    };

    return (
        <>
            <PickerField
                label="Country"
                displayValue={getCountryName(regionField.value)}
                errorMessage={regionState.error?.message}
                helperText="For phone numbers that have no country code."
                onPress={() => setIsCountrySheetVisible(true)}
            />
            <OptionSheet
                isVisible={isCountrySheetVisible}
                title="Country"
                options={countryOptions}
                selectedValues={[regionField.value]}
                isSearchable
                searchPlaceholder="Search countries"
                onSelect={selectCountry}
                onDismiss={() => setIsCountrySheetVisible(false)}
            />
            <NativePickerField
                label="Time zone"
                options={listTimeZoneOptions(regionField.value, [
                    deviceTimeZone,
                    timeZoneField.value,
                ])}
                value={timeZoneField.value}
                onChange={timeZoneField.onChange}
                errorMessage={timeZoneState.error?.message}
                helperText="For due dates and the countdown to election day."
            />
        </>
    );
};

export default RegionFields;
