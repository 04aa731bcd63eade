import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSelector } from "react-redux";
import { useJoinCampaignMutation } from "../../api";
import { getFieldRules } from "../../api/fieldRules";
import {
    ActionButton,
    FormTextField,
    IconCircle,
    Screen,
    ScreenHeader,
    SecondaryText,
} from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { selectCurrentCampaign } from "../../store/campaigns/slice";
import { spacing } from "../../theme";
import { extractInviteCode } from "../../utils/invites";
import { showSuccessToast } from "../../utils/toasts";

const JoinCampaignForm = ({ navigation, linkedCode }) => {
    const { haptics } = useServices();
    const currentCampaign = useSelector(selectCurrentCampaign);
    const [joinCampaign] = useJoinCampaignMutation();
    const { control, setValue, clearErrors, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { inviteCode: linkedCode ?? "" },
        confirmsDiscard: false,
        onSubmit: async (joinRequest) => {
            const campaign = await joinCampaign({ joinRequest }).unwrap();
            haptics.signalSuccess();
            showSuccessToast(`Welcome to ${campaign.name}`);
            // The store selects the campaign, which replaces this screen only if that is a change.
            if (campaign.id === currentCampaign?.id) {
                navigation.popTo("CampaignTabs");
            }
        },
    });

    const changeInviteCode = (text) => {
        setValue("inviteCode", extractInviteCode(text));
        clearErrors("inviteCode");
    };

    return (
        <Screen
            header={<ScreenHeader title="Join a campaign" navigationIcon="close" />}
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    Join campaign
                </ActionButton>
            }
        >
            <View style={styles.introduction}>
                <IconCircle icon={linkedCode ? "email-open-outline" : "key-outline"} size={64} />
                <Text role="heading" aria-level={2} variant="titleLarge" style={styles.centered}>
                    {linkedCode ? "You're invited" : "Enter your invite code"}
                </Text>
                <SecondaryText style={styles.centered}>
                    You join as a volunteer. The team will see your name and the outreach you log.
                </SecondaryText>
            </View>
            <FormTextField
                control={control}
                name="inviteCode"
                label="Invite code"
                rules={getFieldRules("JoinRequest.inviteCode")}
                helperText="6 letters and digits, from your campaign manager."
                autoFocus={!linkedCode}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onChangeText={changeInviteCode}
                onSubmitEditing={submitForm}
                contentStyle={styles.code}
            />
        </Screen>
    );
};

/** The key resets the form when a link arrives while the screen is open. */
const JoinCampaignScreen = ({ navigation, route }) => {
    const linkedCode = route.params?.inviteCode;

    return <JoinCampaignForm key={linkedCode} navigation={navigation} linkedCode={linkedCode} />;
};

const styles = StyleSheet.create({
    centered: { textAlign: "center" },
    code: { fontSize: 24, fontWeight: "700", letterSpacing: 6, textAlign: "center" },
    introduction: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.sm },
});

export default JoinCampaignScreen;
