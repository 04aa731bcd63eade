import { OverflowMenu, QueryContent, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useInviteControls } from "../../hooks/useInviteControls";
import { useMembers } from "../../hooks/useMembers";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatMemberCount } from "../../utils/members";
import MemberDirectory from "./MemberDirectory";

/** The Volunteers tab, and with a back button the stack screen MemberList. */
const VolunteerListScreen = ({ navigation, route }) => {
    const { campaign } = useCampaign();
    const query = useMembers();
    const refreshProps = usePullToRefresh(query.refetch);
    const { regenerateCode, openJoining, closeJoining } = useInviteControls();
    const isTab = route.name === "VolunteersTab";

    const menuItems = [
        { title: "Get a new invite code", icon: "autorenew", onPress: regenerateCode },
        campaign.isJoiningOpen
            ? { title: "Close joining", icon: "lock-outline", onPress: closeJoining }
            : { title: "Reopen joining", icon: "lock-open-variant-outline", onPress: openJoining },
        isTab && {
            title: "Campaign settings",
            icon: "cog-outline",
            onPress: () => navigation.navigate("CampaignSettings"),
        },
    ];

    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader
                    title="Volunteers"
                    subtitle={query.data && formatMemberCount(query.data.items)}
                    navigationIcon={isTab ? undefined : "back"}
                    actions={<OverflowMenu title={campaign.name} items={menuItems} />}
                />
            }
        >
            <QueryContent query={query} errorTitle="Couldn't load volunteers">
                {({ items }) => <MemberDirectory members={items} {...refreshProps} />}
            </QueryContent>
        </Screen>
    );
};

export default VolunteerListScreen;
