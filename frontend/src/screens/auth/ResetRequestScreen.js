import { useRequestResetCodeMutation } from "../../api";
import { ActionButton, IconCircle, Screen, ScreenHeader } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import AuthHeading from "./AuthHeading";
import EmailField from "./EmailField";

const ResetRequestScreen = ({ navigation, route }) => {
    const [requestResetCode] = useRequestResetCodeMutation();

    const openCodeForm = ({ email }) => navigation.navigate("NewPassword", { email: email.trim() });

    const { control, handleSubmit, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { email: route.params.email },
        confirmsDiscard: false,
        onSubmit: async (resetCodeRequest) => {
            await requestResetCode({ resetCodeRequest }).unwrap();
            openCodeForm(resetCodeRequest);
        },
    });

    return (
        <Screen header={<ScreenHeader navigationIcon="back" />}>
            <AuthHeading
                graphic={<IconCircle icon="lock-reset" size={64} />}
                title="Reset your password"
                message="We'll e-mail you a code to choose a new one."
            />
            <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
            <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                Send code
            </ActionButton>
            <ActionButton variant="text" onPress={handleSubmit(openCodeForm)}>
                I already have a code
            </ActionButton>
        </Screen>
    );
};

export default ResetRequestScreen;
