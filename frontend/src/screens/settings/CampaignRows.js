import { useNavigation } from "@react-navigation/native";
import { FieldLabel, ListRow, RowGroup } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** The rows of Settings that belong to the selected campaign. */
const CampaignRows = () => {
    const { navigate } = useNavigation();
    const { campaign, isManager } = useCampaign();

    return (
        <>
            <FieldLabel role="heading" aria-level={2}>
                This campaign
            </FieldLabel>
            <RowGroup>
                <ListRow
                    title="Campaign settings"
                    subtitle={campaign.name}
                    onPress={() => navigate("CampaignSettings")}
                />
                <ListRow title="My activity" onPress={() => navigate("MyActivity")} />
                {isManager ? (
                    <ListRow title="Contact matches" onPress={() => navigate("MatchList")} />
                ) : null}
                <ListRow title="Switch campaign" onPress={() => navigate("CampaignPicker")} />
            </RowGroup>
        </>
    );
};

export default CampaignRows;
