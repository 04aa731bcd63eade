import { ActionButton, ButtonRow, NoticeBanner } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useClaim } from "../../hooks/useClaim";
import { useClaimRelease } from "../../hooks/useClaimRelease";
import { useVoterContact } from "../../hooks/useVoterContact";
import { canLogOutreach } from "../../utils/voters";
import ContactButton from "./ContactButton";

const MIN_BUTTON_WIDTH = 88;

/** Call, Text, and Release or Claim, under any reason why the voter must not be contacted. */
const VoterActions = ({ voter, taskId }) => {
    const { user, isManager, isElectionClosed } = useCampaign();
    const { restrictionMessage, isPhoneUsable, startCall, startText } = useVoterContact(voter, {
        taskId,
    });
    const [releaseClaim, isReleasing] = useClaimRelease(voter);
    const [claimVoter, isClaiming] = useClaim(voter);

    const isClaimed = Boolean(voter.claimedBy);
    const requiresClaim = !canLogOutreach(voter, user.id);
    const contactProps = {
        voter,
        requiresClaim,
        disabled: !isPhoneUsable || (requiresClaim && isClaimed),
    };

    return (
        <>
            {restrictionMessage ? (
                <NoticeBanner
                    tone={voter.doNotContactReason ? "error" : "warning"}
                    icon={voter.doNotContactReason ? "cancel" : "phone-off-outline"}
                    message={restrictionMessage}
                />
            ) : null}
            {isElectionClosed(voter.electionId) ? null : (
                <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
                    <ContactButton
                        label="Call"
                        icon="phone"
                        onPress={startCall}
                        {...contactProps}
                    />
                    <ContactButton
                        label="Text"
                        icon="message-text"
                        onPress={startText}
                        {...contactProps}
                    />
                    {voter.claimedBy === user.id || (isClaimed && isManager) ? (
                        <ActionButton
                            variant="outlined"
                            isCompact
                            isLoading={isReleasing}
                            onPress={releaseClaim}
                        >
                            Release
                        </ActionButton>
                    ) : null}
                    {!isClaimed && voter.assignedTaskId ? (
                        <ActionButton
                            variant="outlined"
                            isCompact
                            isLoading={isClaiming}
                            onPress={claimVoter}
                        >
                            Claim
                        </ActionButton>
                    ) : null}
                </ButtonRow>
            )}
        </>
    );
};

export default VoterActions;
