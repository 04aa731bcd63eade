import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import ManagerGate, { renderManagerGate } from "../campaigns/ManagerGate";
import ElectionGate from "./ElectionGate";

const renderElectionGate = ({ children }) => (
    <ElectionGate navigationIcon="back">{children}</ElectionGate>
);

const renderReviewGates = (layoutProps) => (
    <ManagerGate>{renderElectionGate(layoutProps)}</ManagerGate>
);

export const VOTERS_ROUTES = [
    {
        name: "VoterResults",
        getComponent: () => require("./VoterResultsScreen").default,
        layout: renderElectionGate,
    },
    {
        name: "StaleClaims",
        getComponent: () => require("./StaleClaimsScreen").default,
        layout: renderReviewGates,
    },
    {
        name: "WrongNumbers",
        getComponent: () => require("./WrongNumbersScreen").default,
        layout: renderReviewGates,
    },
    { name: "VoterDetail", getComponent: () => require("./VoterDetailScreen").default },
    {
        name: "VoterForm",
        getComponent: () => require("./VoterFormScreen").default,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
