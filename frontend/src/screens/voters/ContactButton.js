import { ActionButton } from "../../components";
import { useClaim } from "../../hooks/useClaim";
import { useConfirmation } from "../../hooks/useConfirmation";
import { formatVoterName } from "../../utils/voters";

/** Runs `onPress`. If `requiresClaim`, it asks and claims the voter first. */
const ContactButton = ({ voter, label, requiresClaim, onPress, ...buttonProps }) => {
    const requestConfirmation = useConfirmation();
    const [claimVoter, isClaiming] = useClaim(voter, { onSuccess: onPress });

    const confirmClaim = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Claim ${formatVoterName(voter)} first?`,
            message:
                "A claim tells your team that you're reaching out, and lets you log the result.",
            confirmLabel: `Claim and ${label.toLowerCase()}`,
        });
        if (isConfirmed) {
            await claimVoter();
        }
    };

    return (
        <ActionButton
            variant="tonal"
            isCompact
            isLoading={isClaiming}
            onPress={requiresClaim ? confirmClaim : onPress}
            {...buttonProps}
        >
            {label}
        </ActionButton>
    );
};

export default ContactButton;
