import { useDispatch } from "react-redux";
import { api, useResetPasswordMutation } from "../../api";
import { getFieldRules } from "../../api/fieldRules";
import { ActionButton, FormTextField, IconCircle, Screen, ScreenHeader } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServerAction } from "../../hooks/useServerAction";
import { startSession } from "../../store/session/thunks";
import { showSuccessToast } from "../../utils/toasts";
import AuthHeading from "./AuthHeading";
import NewPasswordField from "./NewPasswordField";

const NewPasswordScreen = ({ route }) => {
    const { email } = route.params;
    const dispatch = useDispatch();
    const [resetPassword] = useResetPasswordMutation();
    const { control, resetField, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { resetCode: "", password: "" },
        onSubmit: async (values) => {
            const passwordResetRequest = { email, ...values };
            const session = await resetPassword({ passwordResetRequest }).unwrap();
            await dispatch(startSession(session));
            showSuccessToast("Password changed");
        },
    });
    const [resendCode, isResending] = useServerAction(api.endpoints.requestResetCode, {
        offlineMessage: "Connect to get a new code",
        onSuccess: () => {
            resetField("resetCode");
            showSuccessToast("A new code is on its way. Use the latest one.");
        },
    });

    return (
        <Screen header={<ScreenHeader navigationIcon="back" />}>
            <AuthHeading
                graphic={<IconCircle icon="email-outline" size={64} />}
                title="Check your e-mail"
                message={`If ${email} has an account, a code is on its way. Check your spam folder too.`}
            />
            <FormTextField
                control={control}
                name="resetCode"
                label="Code"
                helperText="8 characters. It works for 15 minutes."
                rules={getFieldRules("PasswordResetRequest.resetCode")}
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("password")}
            />
            <NewPasswordField control={control} onSubmitEditing={submitForm} />
            <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                Save and sign in
            </ActionButton>
            <ActionButton
                variant="text"
                isLoading={isResending}
                onPress={() => resendCode({ resetCodeRequest: { email } })}
            >
                Send a new code
            </ActionButton>
        </Screen>
    );
};

export default NewPasswordScreen;
