import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { OptionSheet, OverflowMenu } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useVoterCorrections } from "../../hooks/useVoterCorrections";
import { DO_NOT_CONTACT_OPTIONS } from "../../utils/contactRestrictions";
import { formatVoterName } from "../../utils/voters";

/** The detail screen's menu. Do not contact belongs to the person, so a closed election keeps it. */
const VoterMenu = ({ voter }) => {
    const navigation = useNavigation();
    const { isManager, isElectionClosed } = useCampaign();
    const { updateFlags, markDoNotContact, removeDoNotContact, deleteVoter } =
        useVoterCorrections(voter);
    const [isReasonSheetVisible, setIsReasonSheetVisible] = useState(false);
    const canEdit = isManager && !isElectionClosed(voter.electionId);
    const canDelete = canEdit && !voter.claimedBy && !voter.contactCount;
    const canAllowContact = isManager && Boolean(voter.doNotContactReason);

    return (
        <>
            <OverflowMenu
                title={formatVoterName(voter)}
                items={[
                    canEdit && {
                        title: voter.isPriority ? "Remove priority" : "Mark as priority",
                        icon: voter.isPriority ? "star-off-outline" : "star-outline",
                        onPress: () => updateFlags({ isPriority: !voter.isPriority }),
                    },
                    canEdit && {
                        title: voter.hasVoted ? "Mark as not voted" : "Mark as voted",
                        icon: voter.hasVoted ? "undo-variant" : "vote-outline",
                        onPress: () => updateFlags({ hasVoted: !voter.hasVoted }),
                    },
                    canEdit && {
                        title: "Edit voter",
                        icon: "pencil-outline",
                        onPress: () => navigation.navigate("VoterForm", { voterId: voter.id }),
                    },
                    canAllowContact && {
                        title: "Allow contact again",
                        icon: "account-reactivate-outline",
                        onPress: removeDoNotContact,
                    },
                    !voter.doNotContactReason && {
                        title: "Do not contact",
                        icon: "cancel",
                        onPress: () => setIsReasonSheetVisible(true),
                    },
                    canDelete && {
                        title: "Delete voter",
                        icon: "trash-can-outline",
                        isDestructive: true,
                        onPress: deleteVoter,
                    },
                ]}
            />
            <OptionSheet
                isVisible={isReasonSheetVisible}
                title="Why not contact them?"
                options={DO_NOT_CONTACT_OPTIONS}
                onSelect={markDoNotContact}
                onDismiss={() => setIsReasonSheetVisible(false)}
            />
        </>
    );
};

export default VoterMenu;
