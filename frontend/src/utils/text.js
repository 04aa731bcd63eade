const COUNT_FORMAT = new Intl.NumberFormat("en-US");

/** "1,240" */
export const formatCount = (count) => COUNT_FORMAT.format(count);

/** "1 voter", "1,240 voters" */
export const formatQuantity = (count, singular, plural = `${singular}s`) =>
    `${formatCount(count)} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts`: "12 Alder St · 4-A". */
export const joinDetails = (parts) => parts.filter(Boolean).join(" · ");

/** "Tom Okafor" gives "Tom O." */
export const abbreviateName = (fullName) => {
    const [firstWord, ...otherWords] = fullName.trim().split(/\s+/);
    const [initial] = otherWords.pop() ?? "";
    return initial ? `${firstWord} ${initial}.` : firstWord;
};
