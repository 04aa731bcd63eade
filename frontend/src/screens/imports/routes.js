import { renderManagerGate } from "../campaigns/ManagerGate";
import ExportScreen from "./ExportScreen";
import ImportScreen from "./ImportScreen";
import VotedImportScreen from "./VotedImportScreen";

export const IMPORTS_ROUTES = [
    { name: "Import", component: ImportScreen, layout: renderManagerGate },
    { name: "VotedImport", component: VotedImportScreen, layout: renderManagerGate },
    { name: "Export", component: ExportScreen, layout: renderManagerGate },
];
