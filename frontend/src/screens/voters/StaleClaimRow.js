import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { ActionButton, StatusBadge } from "../../components";
import { useClaimRelease } from "../../hooks/useClaimRelease";
import { spacing } from "../../theme";
import { abbreviateName } from "../../utils/text";
import { countIdleClaimDays, formatVoterName } from "../../utils/voters";
import VoterRow from "./VoterRow";

const StaleClaimRow = ({ voter, isReadOnly }) => {
    const navigation = useNavigation();
    const [releaseClaim, isReleasing] = useClaimRelease(voter);

    return (
        <VoterRow
            voter={voter}
            subtitle={`Claimed by ${abbreviateName(voter.claimedByName)}`}
            trailing={null}
            trailingAction={
                isReadOnly ? null : (
                    <ActionButton
                        variant="text"
                        isCompact
                        aria-label={`Release ${formatVoterName(voter)}`}
                        isLoading={isReleasing}
                        onPress={releaseClaim}
                    >
                        Release
                    </ActionButton>
                )
            }
            onPress={() => navigation.navigate("VoterDetail", { voterId: voter.id })}
        >
            <StatusBadge
                label={`Idle ${countIdleClaimDays(voter)} days`}
                tone="warning"
                style={styles.badge}
            />
        </VoterRow>
    );
};

const styles = StyleSheet.create({
    badge: { marginTop: spacing.xs },
});

export default StaleClaimRow;
