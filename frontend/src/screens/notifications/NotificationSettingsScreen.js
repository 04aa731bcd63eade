import { Screen, ScreenHeader, SecondaryText } from "../../components";
import NotificationToggles from "./NotificationToggles";

const NotificationSettingsScreen = () => (
    <Screen header={<ScreenHeader title="Notification settings" navigationIcon="back" />}>
        <NotificationToggles />
        <SecondaryText>
            Reminders for tasks and follow-ups come in the morning, even without a signal. While
            Kinvass is closed, other alerts wait until your phone next checks, which can take hours.
        </SecondaryText>
    </Screen>
);

export default NotificationSettingsScreen;
