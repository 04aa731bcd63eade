import { api } from "../api";
import { showSuccessToast } from "../utils/toasts";
import { useCampaign } from "./useCampaign";
import { useConfirmation } from "./useConfirmation";
import { useServerAction } from "./useServerAction";

/** Returns a manager's actions on `member`. `onSuccess` is called after any of them succeeds. */
export const useMemberActions = (member, { onSuccess }) => {
    const { campaign, user } = useCampaign();
    const requestConfirmation = useConfirmation();
    const { displayName } = member;
    const memberArg = { campaignId: campaign.id, memberId: member.userId };

    const reportSuccess = (message) => {
        showSuccessToast(message);
        onSuccess();
    };

    const [sendRole, isChangingRole] = useServerAction(api.endpoints.setMemberRole, {
        offlineMessage: "Connect to change a role",
        onSuccess: (data, { memberRoleRequest: { role } }) =>
            reportSuccess(`${displayName} is now a ${role}`),
    });
    const [sendRemoval, isRemoving] = useServerAction(api.endpoints.removeMember, {
        offlineMessage: "Connect to remove a member",
        onSuccess: () => reportSuccess(`${displayName} was removed, and the invite code changed`),
    });
    const [sendRestoration, isRestoring] = useServerAction(api.endpoints.restoreMember, {
        offlineMessage: "Connect to restore a member",
        onSuccess: () => reportSuccess(`${displayName} is a volunteer again`),
    });

    const changeRole = async (role, dialogProps) => {
        if (await requestConfirmation(dialogProps)) {
            await sendRole({ ...memberArg, memberRoleRequest: { role } });
        }
    };

    const promoteMember = () =>
        changeRole("manager", {
            title: `Make ${displayName} a manager?`,
            message:
                "Managers can export the voter list, assign tasks, remove members and delete " +
                "the campaign.",
            confirmLabel: "Promote",
        });

    const demoteMember = () =>
        changeRole("volunteer", {
            title:
                member.userId === user.id
                    ? "Step down as manager?"
                    : `Make ${displayName} a volunteer?`,
            message: "Claims and tasks stay as they are. Only a manager can undo this.",
            confirmLabel: "Change role",
        });

    const removeMember = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${displayName}?`,
            message:
                "Their claims are released and they come off their unfinished tasks. Their " +
                "outreach stays. The invite code changes too, so share the new one.",
            confirmLabel: "Remove",
            isDestructive: true,
        });
        if (isConfirmed) {
            await sendRemoval(memberArg);
        }
    };

    return {
        promoteMember,
        demoteMember,
        removeMember,
        restoreMember: () => sendRestoration(memberArg),
        isRunning: isChangingRole || isRemoving || isRestoring,
    };
};
