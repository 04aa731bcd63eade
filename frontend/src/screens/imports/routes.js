import ExportScreen from "./ExportScreen";
import ImportScreen from "./ImportScreen";
import VotedImportScreen from "./VotedImportScreen";

export const IMPORTS_ROUTES = [
    { name: "Import", component: ImportScreen },
    { name: "VotedImport", component: VotedImportScreen },
    { name: "Export", component: ExportScreen },
];
