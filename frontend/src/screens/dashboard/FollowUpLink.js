import { useNavigation } from "@react-navigation/native";
import { IconCircle, ListRow, RowGroup } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useFollowUps } from "../../hooks/useFollowUps";
import { formatRelativeDate } from "../../utils/dates";
import { formatQuantity } from "../../utils/text";

const FollowUpLink = () => {
    const navigation = useNavigation();
    const { today } = useCampaign();
    const voters = useFollowUps();
    if (voters.length === 0) {
        return null;
    }

    return (
        <RowGroup>
            <ListRow
                title={formatQuantity(voters.length, "follow-up")}
                subtitle={`First one due ${formatRelativeDate(voters[0].followUpDate, today)}`}
                leading={<IconCircle icon="calendar-clock" tone="tertiary" />}
                onPress={() => navigation.navigate("FollowUps")}
            />
        </RowGroup>
    );
};

export default FollowUpLink;
