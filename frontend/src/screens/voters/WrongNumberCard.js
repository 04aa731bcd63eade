import { useNavigation } from "@react-navigation/native";
import { api } from "../../api";
import {
    ActionButton,
    ButtonRow,
    IconCircle,
    ListRow,
    SecondaryText,
    SurfaceCard,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useServerAction } from "../../hooks/useServerAction";
import { formatTimestamp } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { showSuccessToast } from "../../utils/toasts";
import { formatPhone, formatVoterName } from "../../utils/voters";

const OFFLINE_MESSAGE = "Connect to review this number";

const WrongNumberCard = ({ report }) => {
    const navigation = useNavigation();
    const { campaign, isElectionClosed } = useCampaign();
    const requestConfirmation = useConfirmation();
    const [confirmReport, isConfirming] = useServerAction(api.endpoints.confirmWrongNumber, {
        offlineMessage: OFFLINE_MESSAGE,
        onSuccess: () => showSuccessToast("Number removed"),
    });
    const [rejectReport, isRejecting] = useServerAction(api.endpoints.rejectWrongNumber, {
        offlineMessage: OFFLINE_MESSAGE,
        onSuccess: () => showSuccessToast("Number kept. It can be called again."),
    });
    const { id: reportId, voter } = report;
    const name = formatVoterName(voter);
    const phone = formatPhone(report.phoneE164, campaign.regionCode);

    const removeNumber = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${phone}?`,
            message: `${name} loses this number in every election, and an import won't bring it back.`,
            confirmLabel: "Remove number",
            isDestructive: true,
        });
        if (isConfirmed) {
            await confirmReport({ reportId });
        }
    };

    return (
        <SurfaceCard>
            <ListRow
                title={name}
                subtitle={phone}
                leading={<IconCircle icon="phone-remove-outline" tone="warning" />}
                isPadded={false}
                onPress={() => navigation.navigate("VoterDetail", { voterId: voter.id })}
            />
            <SecondaryText>
                {joinDetails([
                    `Reported by ${report.reportedByName}`,
                    formatTimestamp(report.reportedAt),
                ])}
                {report.note ? `\n“${report.note}”` : null}
            </SecondaryText>
            {isElectionClosed(voter.electionId) ? null : (
                <ButtonRow>
                    <ActionButton
                        variant="outlined"
                        isCompact
                        aria-label={`Keep ${phone}`}
                        isLoading={isRejecting}
                        disabled={isConfirming}
                        onPress={() => rejectReport({ reportId })}
                    >
                        Keep
                    </ActionButton>
                    <ActionButton
                        variant="tonal"
                        isCompact
                        aria-label={`Remove ${phone}`}
                        isLoading={isConfirming}
                        disabled={isRejecting}
                        onPress={removeNumber}
                    >
                        Remove
                    </ActionButton>
                </ButtonRow>
            )}
        </SurfaceCard>
    );
};

export default WrongNumberCard;
