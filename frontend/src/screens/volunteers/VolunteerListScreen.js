import { Screen, ScreenHeader } from "../../components";

const VolunteerListScreen = () => <Screen header={<ScreenHeader title="Volunteers" />} />;

export default VolunteerListScreen;
