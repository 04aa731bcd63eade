import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { ActionButton, SecondaryText } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useClaim } from "../../hooks/useClaim";
import { selectIsOnline } from "../../store/device/slice";
import { canLogOutreach } from "../../utils/voters";

/** The detail screen's footer: Log outreach, Claim, or the name of the claim's holder. */
const VoterMainAction = ({ voter, taskId }) => {
    const navigation = useNavigation();
    const { user } = useCampaign();
    const isOnline = useSelector(selectIsOnline);
    const [claimVoter, isClaiming] = useClaim(voter);

    if (canLogOutreach(voter, user.id)) {
        return (
            <ActionButton
                icon="pencil-plus-outline"
                onPress={() => navigation.navigate("LogOutreach", { voterId: voter.id, taskId })}
            >
                Log outreach
            </ActionButton>
        );
    }

    if (voter.claimedBy) {
        return (
            <SecondaryText style={styles.hint}>
                {voter.claimedByName} is reaching out to this voter.
            </SecondaryText>
        );
    }

    return (
        <>
            <SecondaryText style={styles.hint}>
                {isOnline ? "Claim this voter to log outreach." : "Connect to claim this voter."}
            </SecondaryText>
            <ActionButton icon="account-check-outline" isLoading={isClaiming} onPress={claimVoter}>
                Claim
            </ActionButton>
        </>
    );
};

const styles = StyleSheet.create({
    hint: { textAlign: "center" },
});

export default VoterMainAction;
