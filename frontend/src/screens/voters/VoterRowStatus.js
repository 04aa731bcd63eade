import { Text, useTheme } from "react-native-paper";
import { useSelector } from "react-redux";
import { StatusBadge } from "../../components";
import { selectUser } from "../../store/session/slice";
import { abbreviateName, joinDetails } from "../../utils/text";
import SupportBadge from "./SupportBadge";

const getHolderLabel = ({ claimedBy, claimedByName }, userId) => {
    if (!claimedBy) {
        return "Unclaimed";
    }
    return claimedBy === userId ? "Yours" : abbreviateName(claimedByName ?? "Claimed");
};

/** The support level and the claim's holder, at the end of a VoterRow. */
const VoterRowStatus = ({ voter }) => {
    const { colors, tones } = useTheme();
    const userId = useSelector(selectUser)?.id;
    const isOwnClaim = voter.claimedBy === userId;
    const holderColor = isOwnClaim ? colors.primary : colors.onSurfaceVariant;

    return (
        <>
            {voter.doNotContactReason ? (
                <StatusBadge label="Do not contact" tone="error" />
            ) : (
                <SupportBadge supportLevel={voter.supportLevel} />
            )}
            <Text
                variant={isOwnClaim ? "labelMedium" : "bodySmall"}
                numberOfLines={1}
                style={{ color: voter.isClaimStale ? tones.warning.foreground : holderColor }}
            >
                {joinDetails([voter.isClaimStale && "Stale", getHolderLabel(voter, userId)])}
            </Text>
        </>
    );
};

export default VoterRowStatus;
