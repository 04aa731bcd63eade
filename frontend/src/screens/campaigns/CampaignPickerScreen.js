import { useDispatch, useSelector } from "react-redux";
import { api, useListCampaignsQuery } from "../../api";
import {
    ActionButton,
    EmptyState,
    HeaderAction,
    QueryContent,
    Screen,
    ScreenHeader,
    SkeletonList,
} from "../../components";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRefetch } from "../../hooks/useRefetch";
import {
    campaignSelected,
    selectCampaigns,
    selectCurrentCampaign,
    selectRemovalNotices,
} from "../../store/campaigns/slice";
import CampaignCard from "./CampaignCard";
import RemovalNotice from "./RemovalNotice";

const CampaignPickerScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const campaigns = useSelector(selectCampaigns);
    const currentCampaign = useSelector(selectCurrentCampaign);
    const removalNotices = useSelector(selectRemovalNotices);
    const { error, isFetching, refetch } = useListCampaignsQuery();
    const refreshProps = usePullToRefresh(useRefetch(api.endpoints.listCampaigns));

    const openCampaign = (campaign) => {
        if (campaign === currentCampaign) {
            navigation.popTo("CampaignTabs");
        } else {
            dispatch(campaignSelected(campaign.id));
        }
    };

    const settingsAction = (
        <HeaderAction
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
        />
    );

    return (
        <Screen
            header={
                <ScreenHeader
                    title="Your campaigns"
                    navigationIcon={currentCampaign ? "back" : undefined}
                    actions={currentCampaign ? null : settingsAction}
                />
            }
            footer={
                <>
                    <ActionButton
                        icon="key-outline"
                        onPress={() => navigation.navigate("JoinCampaign")}
                    >
                        Join with code
                    </ActionButton>
                    <ActionButton
                        variant="outlined"
                        icon="plus"
                        onPress={() => navigation.navigate("CampaignForm")}
                    >
                        Create campaign
                    </ActionButton>
                </>
            }
            {...refreshProps}
        >
            {removalNotices.map((campaign) => (
                <RemovalNotice key={campaign.id} campaign={campaign} />
            ))}
            <QueryContent
                query={{ data: campaigns, error: isFetching ? undefined : error, refetch }}
                errorTitle="Couldn't load campaigns"
                skeleton={<SkeletonList rowCount={2} />}
                isEmpty={() => campaigns.length === 0}
                emptyState={
                    <EmptyState
                        icon="bullhorn-outline"
                        title="No campaigns yet"
                        message="Volunteering? Join with the code from your campaign manager. Running a campaign? Create it here."
                    />
                }
            >
                {() =>
                    campaigns.map((campaign) => (
                        <CampaignCard
                            key={campaign.id}
                            campaign={campaign}
                            isCurrent={campaign === currentCampaign}
                            onPress={() => openCampaign(campaign)}
                        />
                    ))
                }
            </QueryContent>
        </Screen>
    );
};

export default CampaignPickerScreen;
