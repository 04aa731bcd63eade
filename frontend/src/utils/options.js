/** Returns the row of an option table that has `value`. */
export const findOption = (options, value) => options.find((option) => option.value === value);

/** Returns `values` with `value` removed if it is present, and appended otherwise. */
export const toggleValue = (values, value) =>
    values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
