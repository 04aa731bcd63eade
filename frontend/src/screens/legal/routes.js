import LegalDocumentScreen from "./LegalDocumentScreen";

export const LEGAL_ROUTES = [
    { name: "Privacy", component: LegalDocumentScreen },
    { name: "Terms", component: LegalDocumentScreen },
];
