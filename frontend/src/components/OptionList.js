import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../theme";
import { normalizeSearchText } from "../utils/searchText";
import CheckRow from "./CheckRow";
import SearchField from "./SearchField";
import SecondaryText from "./SecondaryText";

const filterOptions = (options, searchText) => {
    const query = normalizeSearchText(searchText.trim());
    if (!query) {
        return options;
    }
    return options.filter(({ label, description }) =>
        normalizeSearchText(`${label} ${description ?? ""}`).includes(query),
    );
};

/** The content of OptionSheet. The search ignores case and accents, and resets on unmount. */
const OptionList = ({
    options,
    selectedValues,
    onSelect,
    isMultiple,
    isSearchable,
    searchPlaceholder,
}) => {
    const [searchText, setSearchText] = useState("");

    return (
        <>
            {isSearchable ? (
                <SearchField
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={searchPlaceholder}
                    style={styles.search}
                />
            ) : null}
            <FlatList
                data={filterOptions(options, searchText)}
                extraData={selectedValues}
                keyExtractor={(option) => String(option.value)}
                initialNumToRender={20}
                keyboardShouldPersistTaps="handled"
                renderItem={({ item: option }) => (
                    <CheckRow
                        role={isMultiple ? "checkbox" : "radio"}
                        title={option.label}
                        subtitle={option.description}
                        leading={option.leading}
                        disabled={option.disabled}
                        isChecked={selectedValues.includes(option.value)}
                        onToggle={() => onSelect(option.value)}
                    />
                )}
                ListEmptyComponent={
                    <SecondaryText style={styles.emptyMessage}>
                        {searchText
                            ? "Nothing matches your search."
                            : "Nothing to choose from yet."}
                    </SecondaryText>
                }
            />
        </>
    );
};

const styles = StyleSheet.create({
    search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
    emptyMessage: { padding: spacing.xl, textAlign: "center" },
});

export default OptionList;
