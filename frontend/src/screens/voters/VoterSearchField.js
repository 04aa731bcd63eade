import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { getMaxLength } from "../../api/fieldRules";
import { SearchField } from "../../components";

export const SEARCH_DEBOUNCE_MS = 250;

/** Reports the text when typing pauses, and at once when it is cleared or submitted. */
const VoterSearchField = ({ search, onChange }) => {
    // The text that `onChange` has not received yet.
    const [draft, setDraft] = useState(null);

    const reportText = useDebouncedCallback((text) => {
        setDraft(null);
        onChange(text);
    }, SEARCH_DEBOUNCE_MS);

    const changeText = (text) => {
        setDraft(text);
        reportText(text);
        if (text === "") {
            reportText.flush();
        }
    };

    return (
        <SearchField
            value={draft ?? search}
            placeholder="Name, address or phone"
            maxLength={getMaxLength("VoterFilter.search")}
            onChangeText={changeText}
            onSubmitEditing={() => reportText.flush()}
        />
    );
};

export default VoterSearchField;
