import ActionButton from "./ActionButton";
import BottomSheet from "./BottomSheet";
import ButtonRow from "./ButtonRow";
import OptionList from "./OptionList";

/**
 * A sheet of choices. A single choice dismisses it; with `isMultiple` it has a Done button.
 * @param {object} props
 * @param {Array<{ value: *, label: string, description?: string, leading?: React.ReactNode, disabled?: boolean }>} props.options
 * @param {(value: *) => void} props.onSelect Receives the pressed value, whether selected or not.
 */
const OptionSheet = ({
    isVisible,
    title,
    options,
    selectedValues = [],
    onSelect,
    onDismiss,
    isMultiple = false,
    isSearchable = false,
    searchPlaceholder,
    footer,
}) => {
    const selectValue = (value) => {
        onSelect(value);
        if (!isMultiple) {
            onDismiss();
        }
    };

    const sheetFooter = isMultiple ? (
        <ButtonRow>
            {footer}
            <ActionButton onPress={() => onDismiss()}>Done</ActionButton>
        </ButtonRow>
    ) : (
        footer
    );

    return (
        <BottomSheet
            isVisible={isVisible}
            title={title}
            onDismiss={onDismiss}
            isScrollable={false}
            isPadded={false}
            isFullHeight={isSearchable}
            footer={sheetFooter}
        >
            <OptionList
                options={options}
                selectedValues={selectedValues}
                onSelect={selectValue}
                isMultiple={isMultiple}
                isSearchable={isSearchable}
                searchPlaceholder={searchPlaceholder}
            />
        </BottomSheet>
    );
};

export default OptionSheet;
