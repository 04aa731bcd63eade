/**
 * Android's AsyncStorage holds 6 MB. The two caches stay within these budgets, which leaves over
 * 1 MB, or about 2,000 entries, for the outreach queue.
 */
export const WORKING_SET_BUDGET_BYTES = 4 * 1024 * 1024;
export const SAVED_RESPONSES_BUDGET_BYTES = 640 * 1024;

/** Returns the size of `value` as JSON in UTF-8. */
export const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Returns the longest prefix of `items` whose sizes add up to at most `budgetBytes`. */
export const takeWithinBudget = (items, budgetBytes, getByteCount = countJsonBytes) => {
    let totalBytes = 0;
    return items.filter((item) => {
        totalBytes += getByteCount(item);
        return totalBytes <= budgetBytes;
    });
};
