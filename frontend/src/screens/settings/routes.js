import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";

export const SETTINGS_ROUTES = [
    { name: "Settings", getComponent: () => require("./SettingsScreen").default },
    { name: "Account", getComponent: () => require("./AccountScreen").default },
    {
        name: "PasswordChange",
        getComponent: () => require("./PasswordChangeScreen").default,
        options: FORM_SCREEN_OPTIONS,
    },
    { name: "AccountDeletion", getComponent: () => require("./AccountDeletionScreen").default },
];
