import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import AccountDeletionScreen from "./AccountDeletionScreen";
import AccountScreen from "./AccountScreen";
import PasswordChangeScreen from "./PasswordChangeScreen";
import SettingsScreen from "./SettingsScreen";

export const SETTINGS_ROUTES = [
    { name: "Settings", component: SettingsScreen },
    { name: "Account", component: AccountScreen },
    { name: "PasswordChange", component: PasswordChangeScreen, options: FORM_SCREEN_OPTIONS },
    { name: "AccountDeletion", component: AccountDeletionScreen },
];
