import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import ManagerGate, { renderManagerGate } from "../campaigns/ManagerGate";
import ElectionGate from "./ElectionGate";
import StaleClaimsScreen from "./StaleClaimsScreen";
import VoterDetailScreen from "./VoterDetailScreen";
import VoterFormScreen from "./VoterFormScreen";
import VoterResultsScreen from "./VoterResultsScreen";
import WrongNumbersScreen from "./WrongNumbersScreen";

const renderElectionGate = ({ children }) => (
    <ElectionGate navigationIcon="back">{children}</ElectionGate>
);

const renderReviewGates = (layoutProps) => (
    <ManagerGate>{renderElectionGate(layoutProps)}</ManagerGate>
);

export const VOTERS_ROUTES = [
    { name: "VoterResults", component: VoterResultsScreen, layout: renderElectionGate },
    { name: "StaleClaims", component: StaleClaimsScreen, layout: renderReviewGates },
    { name: "WrongNumbers", component: WrongNumbersScreen, layout: renderReviewGates },
    { name: "VoterDetail", component: VoterDetailScreen },
    {
        name: "VoterForm",
        component: VoterFormScreen,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
