import { useSelector } from "react-redux";
import { useGetAccountQuery } from "../../api";
import { InitialsAvatar, ListRow, RowGroup, Screen, ScreenHeader } from "../../components";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { selectUser } from "../../store/session/slice";
import NotificationToggles from "../notifications/NotificationToggles";
import CampaignRows from "./CampaignRows";
import LockSetting from "./LockSetting";
import SignOutRow from "./SignOutRow";

/** The Settings tab, and the stack screen that the campaign picker opens. */
const SettingsScreen = ({ navigation, route }) => {
    const isTab = route.name === "SettingsTab";
    const user = useSelector(selectUser);
    // The response updates `user`, so a name changed on another phone appears here.
    const { refetch } = useGetAccountQuery();
    const refreshProps = usePullToRefresh(refetch);

    return (
        <Screen
            header={<ScreenHeader title="Settings" navigationIcon={isTab ? undefined : "back"} />}
            {...refreshProps}
        >
            <RowGroup>
                <ListRow
                    title={user.displayName}
                    subtitle={user.email}
                    subtitleLineCount={1}
                    leading={<InitialsAvatar name={user.displayName} />}
                    accessibilityHint="Change your name or password"
                    onPress={() => navigation.navigate("Account")}
                />
            </RowGroup>
            <LockSetting />
            {isTab ? <CampaignRows /> : null}
            <NotificationToggles />
            <RowGroup>
                <ListRow title="Privacy and terms" onPress={() => navigation.navigate("Privacy")} />
                <SignOutRow />
                <ListRow
                    title="Delete account"
                    isDestructive
                    hasChevron={false}
                    onPress={() => navigation.navigate("AccountDeletion")}
                />
            </RowGroup>
        </Screen>
    );
};

export default SettingsScreen;
