import { useChangePasswordMutation } from "../../api";
import { getFieldRules } from "../../api/fieldRules";
import { ActionButton, FormTextField, NoticeBanner, Screen, ScreenHeader } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { showSuccessToast } from "../../utils/toasts";
import NewPasswordField from "../auth/NewPasswordField";

const PasswordChangeScreen = ({ navigation }) => {
    const { haptics } = useServices();
    const [changePassword] = useChangePasswordMutation();
    const { control, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { currentPassword: "", newPassword: "" },
        onSubmit: async (passwordChangeRequest) => {
            await changePassword({ passwordChangeRequest }).unwrap();
            haptics.signalSuccess();
            showSuccessToast("Password changed");
            navigation.goBack();
        },
    });

    return (
        <Screen
            header={<ScreenHeader title="Change password" navigationIcon="close" />}
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    Save password
                </ActionButton>
            }
        >
            <FormTextField
                control={control}
                name="currentPassword"
                label="Current password"
                helperText="Forgot it? Sign out, then tap “Forgot password?”"
                rules={getFieldRules("PasswordChangeRequest.currentPassword")}
                isPassword
                autoComplete="current-password"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("newPassword")}
            />
            <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
            <NoticeBanner
                tone="primary"
                icon="cellphone-lock"
                message="You'll stay signed in here, and be signed out everywhere else."
            />
        </Screen>
    );
};

export default PasswordChangeScreen;
