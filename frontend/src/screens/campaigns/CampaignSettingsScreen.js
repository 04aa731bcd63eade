import { api } from "../../api";
import { IconCircle, ListRow, RowGroup, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useLeaveCampaign } from "../../hooks/useLeaveCampaign";
import { useMembers } from "../../hooks/useMembers";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRefetch } from "../../hooks/useRefetch";
import { formatMemberCount } from "../../utils/members";
import { formatTimeZone, getCountryName } from "../../utils/regions";
import { formatQuantity } from "../../utils/text";
import CampaignCard from "./CampaignCard";

const CampaignSettingsScreen = ({ navigation }) => {
    const { campaign, isManager } = useCampaign();
    const members = useMembers().data?.items;
    const refreshProps = usePullToRefresh(useRefetch(api.endpoints.listCampaigns));
    const [leaveCampaign, isLeaving] = useLeaveCampaign();

    const openForm = () => navigation.navigate("CampaignForm", { campaignId: campaign.id });

    return (
        <Screen
            header={<ScreenHeader title="Campaign settings" navigationIcon="back" />}
            {...refreshProps}
        >
            <CampaignCard campaign={campaign} />
            <RowGroup>
                <ListRow
                    title={isManager ? "Name and region" : "Region"}
                    subtitle={[
                        getCountryName(campaign.regionCode),
                        formatTimeZone(campaign.timeZone),
                    ].join("\n")}
                    leading={<IconCircle icon="earth" />}
                    onPress={isManager ? openForm : undefined}
                />
                <ListRow
                    title="Elections"
                    subtitle={formatQuantity(campaign.elections.length, "election")}
                    leading={<IconCircle icon="vote-outline" />}
                    onPress={() => navigation.navigate("ElectionList")}
                />
                {isManager ? (
                    <ListRow
                        title="Volunteers and invite code"
                        subtitle={members && formatMemberCount(members)}
                        leading={<IconCircle icon="account-group-outline" />}
                        onPress={() => navigation.navigate("MemberList")}
                    />
                ) : null}
            </RowGroup>
            <RowGroup>
                <ListRow
                    title="Leave campaign"
                    leading={<IconCircle icon="exit-to-app" tone="error" />}
                    hasChevron={false}
                    isDestructive
                    disabled={isLeaving}
                    onPress={leaveCampaign}
                />
                {isManager ? (
                    <ListRow
                        title="Delete campaign"
                        leading={<IconCircle icon="trash-can-outline" tone="error" />}
                        isDestructive
                        onPress={() => navigation.navigate("CampaignDeletion")}
                    />
                ) : null}
            </RowGroup>
        </Screen>
    );
};

export default CampaignSettingsScreen;
