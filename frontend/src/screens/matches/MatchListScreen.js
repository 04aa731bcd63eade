import { Screen, ScreenHeader } from "../../components";

const MatchListScreen = () => <Screen header={<ScreenHeader title="Contact matches" />} />;

export default MatchListScreen;
