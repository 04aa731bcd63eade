/** `Object.groupBy`, which Hermes lacks. */
export const groupBy = (items, getKey) => {
    const groups = {};
    for (const item of items) {
        const key = getKey(item);
        groups[key] ??= [];
        groups[key].push(item);
    }
    return groups;
};

/** Compares by code unit. On Android, each call of `localeCompare` constructs an ICU collator. */
export const compareStrings = (first, second) => {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
};
