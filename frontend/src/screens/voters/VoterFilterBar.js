import { useState } from "react";
import { ActionButton, ChipRow, ChoiceChip, OptionSheet } from "../../components";
import { toggleValue } from "../../utils/options";
import {
    CLAIM_STATUS_OPTIONS,
    getVoterFilterLabels,
    SUPPORT_FILTER_OPTIONS,
    updateVoterFilter,
} from "../../utils/voterFilter";
import MoreFiltersSheet from "./MoreFiltersSheet";
import PrecinctSheet from "./PrecinctSheet";
import VoterSearchField from "./VoterSearchField";

const DROPDOWN_TITLES = { precinct: "Precinct", claimStatus: "Claim", supportLevel: "Support" };
const CLAIM_OPTIONS = [{ value: null, label: "All voters" }, ...CLAIM_STATUS_OPTIONS];

/** The search field, chips and sheets that edit a voter filter of the selected election. */
const VoterFilterBar = ({ voterFilter, onChange }) => {
    const [openSheetName, setOpenSheetName] = useState(null);
    const labels = getVoterFilterLabels(voterFilter);
    const isPrioritySelected = voterFilter.isPriority === true;

    const closeSheet = () => setOpenSheetName(null);
    const setField = (name, value) => onChange(updateVoterFilter(voterFilter, { [name]: value }));
    const hasOwnChip = (name) =>
        name in DROPDOWN_TITLES || (name === "isPriority" && isPrioritySelected);

    const getMultipleChoiceProps = (name) => ({
        selectedValues: voterFilter[name] ?? [],
        onSelect: (value) => setField(name, toggleValue(voterFilter[name] ?? [], value)),
        onDismiss: closeSheet,
        footer: (
            <ActionButton
                variant="outlined"
                disabled={!labels[name]}
                onPress={() => setField(name, null)}
            >
                Clear
            </ActionButton>
        ),
    });

    return (
        <>
            <VoterSearchField
                search={voterFilter.search ?? ""}
                onChange={(search) => setField("search", search)}
            />
            <ChipRow>
                {Object.keys(labels)
                    .filter((name) => name !== "search" && !hasOwnChip(name))
                    .map((name) => (
                        <ChoiceChip
                            key={name}
                            label={labels[name]}
                            icon="close"
                            isSelected
                            onPress={() => setField(name, null)}
                        />
                    ))}
                {Object.entries(DROPDOWN_TITLES).map(([name, title]) => (
                    <ChoiceChip
                        key={name}
                        label={labels[name] ?? title}
                        isSelected={name in labels}
                        hasCaret
                        onPress={() => setOpenSheetName(name)}
                    />
                ))}
                <ChoiceChip
                    label="Priority"
                    isSelected={isPrioritySelected}
                    onPress={() => setField("isPriority", isPrioritySelected ? null : true)}
                />
                <ChoiceChip
                    label="More"
                    icon="tune-variant"
                    onPress={() => setOpenSheetName("more")}
                />
            </ChipRow>
            {openSheetName === "precinct" ? (
                <PrecinctSheet {...getMultipleChoiceProps("precinct")} />
            ) : null}
            <OptionSheet
                isVisible={openSheetName === "claimStatus"}
                title={DROPDOWN_TITLES.claimStatus}
                options={CLAIM_OPTIONS}
                selectedValues={[voterFilter.claimStatus ?? null]}
                onSelect={(status) => setField("claimStatus", status)}
                onDismiss={closeSheet}
            />
            <OptionSheet
                isVisible={openSheetName === "supportLevel"}
                isMultiple
                title={DROPDOWN_TITLES.supportLevel}
                options={SUPPORT_FILTER_OPTIONS}
                {...getMultipleChoiceProps("supportLevel")}
            />
            {openSheetName === "more" ? (
                <MoreFiltersSheet
                    voterFilter={voterFilter}
                    onChange={onChange}
                    onDismiss={closeSheet}
                />
            ) : null}
        </>
    );
};

export default VoterFilterBar;
