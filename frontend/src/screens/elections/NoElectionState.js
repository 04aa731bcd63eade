import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** Replaces the content of an election's screen while the campaign has no election. */
const NoElectionState = () => {
    const navigation = useNavigation();
    const { isManager } = useCampaign();

    return (
        <EmptyState
            icon="calendar-plus"
            title="No election yet"
            message={
                isManager
                    ? "Voters and tasks belong to an election. Name it and set the date."
                    : "Voters and tasks appear once your manager adds an election."
            }
            actionLabel={isManager ? "Add an election" : undefined}
            actionVariant="primary"
            onPressAction={() => navigation.navigate("ElectionForm")}
        />
    );
};

export default NoElectionState;
