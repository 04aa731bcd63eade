import { useDispatch, useSelector } from "react-redux";
import { useListCampaignsQuery } from "../../api";
import {
    InitialsAvatar,
    ListRow,
    QueryContent,
    RowGroup,
    Screen,
    ScreenHeader,
} from "../../components";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { campaignSelected, selectCampaigns } from "../../store/campaigns/slice";

const CampaignPickerScreen = () => {
    const dispatch = useDispatch();
    const campaigns = useSelector(selectCampaigns);
    const query = useListCampaignsQuery();
    const refreshProps = usePullToRefresh(query.refetch);

    return (
        <Screen header={<ScreenHeader title="Your campaigns" />} {...refreshProps}>
            <QueryContent
                query={{ ...query, data: campaigns }}
                errorTitle="Couldn't load campaigns"
            >
                {() =>
                    campaigns.map((campaign) => (
                        <RowGroup key={campaign.id}>
                            <ListRow
                                title={campaign.name}
                                leading={<InitialsAvatar name={campaign.name} />}
                                onPress={() => dispatch(campaignSelected(campaign.id))}
                            />
                        </RowGroup>
                    ))
                }
            </QueryContent>
        </Screen>
    );
};

export default CampaignPickerScreen;
