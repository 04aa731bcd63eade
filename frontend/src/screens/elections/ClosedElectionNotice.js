import { useNavigation } from "@react-navigation/native";
import { NoticeBanner } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** Renders the read-only notice if the election with `electionId` is closed. */
const ClosedElectionNotice = ({ electionId }) => {
    const navigation = useNavigation();
    const { isManager, isElectionClosed } = useCampaign();

    return isElectionClosed(electionId) ? (
        <NoticeBanner
            tone="neutral"
            icon="lock-outline"
            message="This election is closed, so it's read-only."
            actionLabel={isManager ? "Manage" : undefined}
            onPressAction={() => navigation.navigate("ElectionList")}
        />
    ) : null;
};

export default ClosedElectionNotice;
