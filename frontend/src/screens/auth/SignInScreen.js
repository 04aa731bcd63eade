import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useSignInMutation } from "../../api";
import { getFieldRules } from "../../api/fieldRules";
import { ActionButton, FormTextField, Logo, Screen, TextLink } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { startSession } from "../../store/session/thunks";
import { spacing } from "../../theme";
import LegalLinks from "../legal/LegalLinks";
import AuthHeading from "./AuthHeading";
import EmailField from "./EmailField";
import InviteNotice from "./InviteNotice";

const SignInScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const [signIn] = useSignInMutation();
    const { control, getValues, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { email: "", password: "" },
        confirmsDiscard: false,
        onSubmit: async (signInRequest) => {
            const session = await signIn({ signInRequest }).unwrap();
            await dispatch(startSession(session));
        },
    });

    const navigateWithEmail = (routeName) =>
        navigation.navigate(routeName, { email: getValues("email") });

    return (
        <Screen>
            <View style={styles.form}>
                <AuthHeading
                    graphic={<Logo />}
                    title="Kinvass"
                    message="Reach the voters who already know you."
                />
                <InviteNotice />
                <EmailField
                    control={control}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus("password")}
                />
                <View>
                    <FormTextField
                        control={control}
                        name="password"
                        label="Password"
                        rules={getFieldRules("SignInRequest.password")}
                        isPassword
                        autoComplete="current-password"
                        enterKeyHint="go"
                        onSubmitEditing={submitForm}
                    />
                    <TextLink onPress={() => navigateWithEmail("ResetRequest")} style={styles.link}>
                        Forgot password?
                    </TextLink>
                </View>
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    Sign in
                </ActionButton>
                <ActionButton variant="outlined" onPress={() => navigateWithEmail("SignUp")}>
                    Create an account
                </ActionButton>
            </View>
            <LegalLinks />
        </Screen>
    );
};

const styles = StyleSheet.create({
    form: { flexGrow: 1, gap: spacing.md, justifyContent: "center", paddingTop: spacing.lg },
    link: { alignSelf: "flex-end" },
});

export default SignInScreen;
