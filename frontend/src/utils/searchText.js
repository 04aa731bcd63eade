const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case without accents. */
export const normalizeSearchText = (text) =>
    text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
