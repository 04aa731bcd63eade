import { useNavigation } from "@react-navigation/native";
import { api } from "../api";
import { isSoleManager } from "../utils/members";
import { showSuccessToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useConfirmation } from "./useConfirmation";
import { useMembers } from "./useMembers";
import { useServerAction } from "./useServerAction";
import { useUnsentEntryCheck } from "./useUnsentEntryCheck";

const SOLE_MANAGER_DIALOG = {
    title: "You're the only manager",
    message: "Promote another member to manager before you leave, or delete the campaign.",
    confirmLabel: "See members",
};

/** @returns {[() => Promise<void>, boolean]} The action, and whether its request is running. */
export const useLeaveCampaign = () => {
    const navigation = useNavigation();
    const { campaign, user, isManager } = useCampaign();
    const members = useMembers().data?.items ?? [];
    const requestConfirmation = useConfirmation();
    const confirmUnsentEntries = useUnsentEntryCheck();
    const [sendLeaveRequest, isLeaving] = useServerAction(api.endpoints.leaveCampaign, {
        offlineMessage: "Connect to leave the campaign",
        onSuccess: () => showSuccessToast(`You left ${campaign.name}`),
    });

    const confirmLeaving = async () =>
        (await requestConfirmation({
            title: `Leave ${campaign.name}?`,
            message:
                "Your claims are released and you come off your unfinished tasks. Your " +
                "outreach stays. You'll need an invite code to come back.",
            confirmLabel: "Leave",
            isDestructive: true,
        })) &&
        confirmUnsentEntries({
            campaignId: campaign.id,
            consequence: "They can't be sent after you leave.",
        });

    const leaveCampaign = async () => {
        if (isManager && isSoleManager(members, user.id)) {
            if (await requestConfirmation(SOLE_MANAGER_DIALOG)) {
                navigation.navigate("MemberList");
            }
        } else if (await confirmLeaving()) {
            await sendLeaveRequest({ campaignId: campaign.id });
        }
    };

    return [leaveCampaign, isLeaving];
};
