import { Screen, ScreenHeader } from "../../components";

const VolunteerDashboardScreen = () => <Screen header={<ScreenHeader title="Dashboard" />} />;

export default VolunteerDashboardScreen;
