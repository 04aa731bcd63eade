import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton, HeaderAction, HeroCard, SecondaryText } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useInviteControls } from "../../hooks/useInviteControls";
import { useShareInvite } from "../../hooks/useShareInvite";
import { NARROW_WINDOW_WIDTH, spacing } from "../../theme";
import InviteCodeText from "./InviteCodeText";
import InviteQrSheet from "./InviteQrSheet";

const ClosedJoiningCard = () => {
    const { openJoining, isChangingJoining } = useInviteControls();

    return (
        <HeroCard style={styles.row}>
            <View style={styles.message}>
                <Text variant="titleLarge">Joining is closed</Text>
                <SecondaryText>Nobody new can join with the invite code.</SecondaryText>
            </View>
            <ActionButton
                variant="onHero"
                isCompact
                isLoading={isChangingJoining}
                onPress={openJoining}
            >
                Reopen
            </ActionButton>
        </HeroCard>
    );
};

/** The campaign's invite code with its QR code and Share. It renders nothing for a volunteer. */
const InviteCard = () => {
    const { campaign, isManager } = useCampaign();
    const shareInvite = useShareInvite();
    const [isQrVisible, setIsQrVisible] = useState(false);
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

    if (!isManager) {
        return null;
    }
    if (!campaign.isJoiningOpen) {
        return <ClosedJoiningCard />;
    }

    return (
        <>
            <HeroCard style={styles.card}>
                <SecondaryText>Invite code</SecondaryText>
                <View style={styles.row}>
                    <InviteCodeText inviteCode={campaign.inviteCode} isCompact={isNarrow} />
                    <View style={styles.actions}>
                        <HeaderAction
                            icon="qrcode"
                            label="Show QR code"
                            onPress={() => setIsQrVisible(true)}
                        />
                        <ActionButton
                            variant="onHero"
                            icon={isNarrow ? undefined : "share-variant"}
                            isCompact
                            onPress={shareInvite}
                        >
                            Share
                        </ActionButton>
                    </View>
                </View>
            </HeroCard>
            <InviteQrSheet
                isVisible={isQrVisible}
                campaign={campaign}
                onShare={shareInvite}
                onDismiss={() => setIsQrVisible(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    actions: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
    card: { gap: spacing.sm },
    message: { flexBasis: 140, flexGrow: 1, gap: spacing.xs },
    row: {
        alignItems: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        rowGap: spacing.sm,
    },
});

export default InviteCard;
