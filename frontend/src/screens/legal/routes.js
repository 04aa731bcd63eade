export const LEGAL_ROUTES = [
    { name: "Privacy", getComponent: () => require("./LegalDocumentScreen").default },
    { name: "Terms", getComponent: () => require("./LegalDocumentScreen").default },
];
