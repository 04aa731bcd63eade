/** Words that headers run together, as in "RSTREETNAME". Longer words protect their substrings. */
const EMBEDDED_WORDS = new RegExp(
    [
        "ethnicity|community|household|surname|forename|telephones?|voterbase",
        "first|last|full|middle|name|voters?|state|county|precinct|e?mail(?:ing)?",
        "address(?:es)?|add(?=num)|street|house|number|apartment|unit|direction(?:al)?|type",
        "city|zip|code|phone",
    ].join("|"),
    "g",
);

const MAX_HEADER_LENGTH = 100;

const SPELLINGS_BY_WORD = {
    address: ["add", "addr", "addresses", "adresse", "direccion"],
    city: ["ciudad", "suburb", "town", "ville"],
    direction: ["dir", "directional"],
    first: ["f", "given", "nombre", "prenom"],
    "first name": ["forename"],
    id: ["identification", "identifier"],
    last: ["apellido", "apellidos", "family", "l", "nom"],
    "last name": ["surname"],
    mobile: ["cell", "cellular", "celular", "sms", "wireless"],
    number: ["#", "nbr", "no", "num"],
    phone: ["landline", "ph", "tel", "telefono", "telephone", "telephones"],
    "post direction": ["postdir"],
    "pre direction": ["predir"],
    precinct: ["pct", "prec"],
    registration: ["reg", "regn", "registrant", "vr"],
    street: ["st", "str"],
    "street number": ["stnum", "stno"],
    unit: ["apartment", "apt", "flat", "suite"],
    voter: ["elector", "voters"],
    zip: ["postal"],
};
const WORDS_BY_SPELLING = new Map(
    Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
        spellings.map((spelling) => [spelling, word]),
    ),
);

/** Returns the words of `header` in one spelling: "RegStNum" gives "registration street number". */
export const normalizeHeader = (header) => {
    const spellings = header
        .slice(0, MAX_HEADER_LENGTH)
        .normalize("NFD")
        .replace(/[\u0300-\u036f]|\(.*\)/g, "")
        .replace(/([a-z])([A-Z])/g, "$1 $2")
        .replace(/([A-Z])([A-Z][a-z])/g, "$1 $2")
        .toLowerCase()
        .replace(EMBEDDED_WORDS, " $& ")
        .match(/[a-z]+|\d+|#/g);
    return (spellings ?? []).map((word) => WORDS_BY_SPELLING.get(word) ?? word).join(" ");
};
