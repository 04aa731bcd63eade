import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ActionButton, StatusBadge, SurfaceCard } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useMatchActions } from "../../hooks/useMatchActions";
import { spacing } from "../../theme";
import { findBestContact, getVoterStatusBadge } from "../../utils/matches";
import MatchedContact from "./MatchedContact";
import MatchedVoter from "./MatchedVoter";
import SwipeToReview from "./SwipeToReview";
import UnpairedVoter from "./UnpairedVoter";

/**
 * A contact and a voter with the same phone number, and the actions of the match's status.
 * @param {object} props
 * @param {object[]} [props.contacts] The contacts on this device that have the voter's number.
 */
const MatchCard = ({ match, contacts }) => {
    const navigation = useNavigation();
    const { user, isElectionClosed } = useCampaign();
    const openVoter = () => navigation.navigate("VoterDetail", { voterId: match.voterId });
    const actions = useMatchActions(match, { openVoter });

    const isEditable = !isElectionClosed(match.voter.electionId);
    const canReview = isEditable && match.status === "suggested";
    const canRestore = isEditable && match.status === "dismissed";
    const contact = findBestContact(match.voter, contacts);
    const statusBadge = getVoterStatusBadge(match, user.id);

    const card = (
        <SurfaceCard style={styles.card}>
            {contact ? (
                <>
                    <MatchedContact contact={contact} />
                    <MatchedVoter voter={match.voter} onPress={openVoter} />
                </>
            ) : (
                <UnpairedVoter voter={match.voter} onPress={openVoter} />
            )}
            {statusBadge ? <StatusBadge {...statusBadge} /> : null}
            {canReview ? (
                <View style={styles.buttons}>
                    <ActionButton
                        variant="outlined"
                        isCompact
                        isLoading={actions.isDismissing}
                        disabled={actions.isConfirming}
                        onPress={actions.dismissMatch}
                        style={styles.button}
                    >
                        Dismiss
                    </ActionButton>
                    <ActionButton
                        isCompact
                        isLoading={actions.isConfirming}
                        disabled={actions.isDismissing}
                        onPress={actions.confirmMatch}
                        style={styles.button}
                    >
                        Confirm and claim
                    </ActionButton>
                </View>
            ) : null}
            {canRestore ? (
                <ActionButton
                    variant="outlined"
                    icon="restore"
                    isCompact
                    isLoading={actions.isRestoring}
                    onPress={actions.restoreMatch}
                >
                    Restore
                </ActionButton>
            ) : null}
        </SurfaceCard>
    );

    return canReview ? (
        <SwipeToReview
            isEnabled={!actions.isConfirming && !actions.isDismissing}
            onConfirm={actions.confirmMatch}
            onDismiss={actions.dismissMatch}
        >
            {card}
        </SwipeToReview>
    ) : (
        card
    );
};

const styles = StyleSheet.create({
    card: { gap: 10, paddingTop: spacing.md },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    button: { flexGrow: 1 },
});

export default MatchCard;
