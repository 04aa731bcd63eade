import { Screen, ScreenHeader } from "../../components";

const VoterListScreen = () => <Screen header={<ScreenHeader title="Voters" />} />;

export default VoterListScreen;
