import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import ElectionGate from "./ElectionGate";
import StaleClaimsScreen from "./StaleClaimsScreen";
import VoterDetailScreen from "./VoterDetailScreen";
import VoterFormScreen from "./VoterFormScreen";
import VoterResultsScreen from "./VoterResultsScreen";
import WrongNumbersScreen from "./WrongNumbersScreen";

const renderElectionGate = ({ children }) => (
    <ElectionGate navigationIcon="back">{children}</ElectionGate>
);

export const VOTERS_ROUTES = [
    { name: "VoterResults", component: VoterResultsScreen, layout: renderElectionGate },
    { name: "StaleClaims", component: StaleClaimsScreen, layout: renderElectionGate },
    { name: "WrongNumbers", component: WrongNumbersScreen, layout: renderElectionGate },
    { name: "VoterDetail", component: VoterDetailScreen },
    { name: "VoterForm", component: VoterFormScreen, options: FORM_SCREEN_OPTIONS },
];
