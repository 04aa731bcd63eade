import { renderManagerGate } from "../campaigns/ManagerGate";

export const IMPORTS_ROUTES = [
    {
        name: "Import",
        getComponent: () => require("./ImportScreen").default,
        layout: renderManagerGate,
    },
    {
        name: "VotedImport",
        getComponent: () => require("./VotedImportScreen").default,
        layout: renderManagerGate,
    },
    {
        name: "Export",
        getComponent: () => require("./ExportScreen").default,
        layout: renderManagerGate,
    },
];
