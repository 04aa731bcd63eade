import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { ActionButton, BottomSheet, SecondaryText } from "../../components";
import { brandColors, radius, spacing } from "../../theme";
import { createInviteLink } from "../../utils/invites";
import InviteCodeText from "./InviteCodeText";

const QR_CODE_SIZE = 208;

const InviteQrSheet = ({ isVisible, campaign, onShare, onDismiss }) => (
    <BottomSheet
        isVisible={isVisible}
        title={`Join ${campaign.name}`}
        onDismiss={onDismiss}
        footer={
            <ActionButton variant="tonal" icon="share-variant" onPress={onShare}>
                Share the link
            </ActionButton>
        }
    >
        <View style={styles.content}>
            <View
                accessible
                role="img"
                aria-label="QR code of the invite link"
                style={styles.qrCode}
            >
                <QRCode value={createInviteLink(campaign.inviteCode)} size={QR_CODE_SIZE} />
            </View>
            <InviteCodeText inviteCode={campaign.inviteCode} />
            <SecondaryText style={styles.caption}>
                Install Kinvass, then scan this with your camera or enter the code in the app.
            </SecondaryText>
        </View>
    </BottomSheet>
);

const styles = StyleSheet.create({
    caption: { textAlign: "center" },
    content: { alignItems: "center", gap: spacing.md, paddingBottom: spacing.sm },
    // Scanners need a light margin in the dark theme too.
    qrCode: { backgroundColor: brandColors.white, borderRadius: radius.lg, padding: spacing.xl },
});

export default InviteQrSheet;
