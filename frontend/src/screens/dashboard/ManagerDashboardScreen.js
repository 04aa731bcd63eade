import { Screen, ScreenHeader } from "../../components";

const ManagerDashboardScreen = () => <Screen header={<ScreenHeader title="Dashboard" />} />;

export default ManagerDashboardScreen;
