import { useNavigation } from "@react-navigation/native";
import {
    BottomSheet,
    IconCircle,
    InitialsAvatar,
    ListRow,
    RowGroup,
    StatTile,
    TileRow,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useMemberActions } from "../../hooks/useMemberActions";
import { formatJoinDate, isActiveMember } from "../../utils/members";
import RoleBadge from "./RoleBadge";

/** A member's counts, and the manager's actions on that member. */
const MemberSheet = ({ member, isSoleManager, onDismiss }) => {
    const navigation = useNavigation();
    const { campaign, user } = useCampaign();
    const actions = useMemberActions(member, { onSuccess: onDismiss });
    const isActive = isActiveMember(member);
    const actionRowProps = { hasChevron: false, disabled: actions.isRunning };

    const openActivity = () => {
        onDismiss();
        navigation.navigate("TeamActivity", { userId: member.userId, title: member.displayName });
    };

    return (
        <BottomSheet isVisible title="Member" onDismiss={onDismiss}>
            <ListRow
                isPadded={false}
                title={member.displayName}
                subtitle={formatJoinDate(member, campaign.timeZone)}
                leading={<InitialsAvatar name={member.displayName} size={48} />}
                trailing={<RoleBadge role={member.role} status={member.status} />}
            />
            <TileRow>
                <StatTile value={member.claimCount} label="Claimed" />
                <StatTile value={member.outreachCount} label="Logged" />
                <StatTile value={member.openTaskCount} label="Open tasks" />
            </TileRow>
            <RowGroup>
                <ListRow
                    title="See activity"
                    leading={<IconCircle icon="history" />}
                    onPress={openActivity}
                />
                {isActive && member.role === "volunteer" ? (
                    <ListRow
                        {...actionRowProps}
                        title="Make manager"
                        leading={<IconCircle icon="account-arrow-up-outline" />}
                        onPress={actions.promoteMember}
                    />
                ) : null}
                {isActive && member.role === "manager" ? (
                    <ListRow
                        {...actionRowProps}
                        title="Make volunteer"
                        subtitle={isSoleManager ? "Promote another manager first" : undefined}
                        leading={<IconCircle icon="account-arrow-down-outline" />}
                        disabled={isSoleManager || actions.isRunning}
                        onPress={actions.demoteMember}
                    />
                ) : null}
                {isActive && member.userId !== user.id ? (
                    <ListRow
                        {...actionRowProps}
                        title="Remove from campaign"
                        leading={<IconCircle icon="account-remove-outline" tone="error" />}
                        isDestructive
                        onPress={actions.removeMember}
                    />
                ) : null}
                {isActive ? null : (
                    <ListRow
                        {...actionRowProps}
                        title="Restore as volunteer"
                        leading={<IconCircle icon="account-reactivate-outline" tone="success" />}
                        onPress={actions.restoreMember}
                    />
                )}
            </RowGroup>
        </BottomSheet>
    );
};

export default MemberSheet;
