import { Screen, ScreenHeader } from "../../components";

const SettingsScreen = () => <Screen header={<ScreenHeader title="Settings" />} />;

export default SettingsScreen;
