import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { getMaxLength } from "../../api/fieldRules";
import { SearchField } from "../../components";

export const SEARCH_DEBOUNCE_MS = 250;

/** Reports the text when typing pauses, and at once when it is cleared or submitted. */
const VoterSearchField = ({ search, onChange }) => {
    // The text until it comes back as `search`, which takes an extra commit inside a sheet.
    const [draft, setDraft] = useState(null);
    if (draft === search) {
        setDraft(null);
    }

    const reportText = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);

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
