import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useSignUpMutation } from "../../api";
import { ActionButton, Logo, Screen, ScreenHeader, SecondaryText } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { startSession } from "../../store/session/thunks";
import LegalLinks from "../legal/LegalLinks";
import AuthHeading from "./AuthHeading";
import EmailField from "./EmailField";
import InviteNotice from "./InviteNotice";
import NameField from "./NameField";
import NewPasswordField from "./NewPasswordField";

const SignUpScreen = ({ route }) => {
    const dispatch = useDispatch();
    const [signUp] = useSignUpMutation();
    const { control, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { displayName: "", email: route.params.email, password: "" },
        onSubmit: async (signUpRequest) => {
            const session = await signUp({ signUpRequest }).unwrap();
            await dispatch(startSession(session));
        },
    });

    return (
        <Screen header={<ScreenHeader navigationIcon="back" />}>
            <AuthHeading
                graphic={<Logo size={64} />}
                title="Create your account"
                message="Then join a campaign, or start your own."
            />
            <InviteNotice />
            <NameField
                control={control}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("email")}
            />
            <EmailField
                control={control}
                helperText="For signing in and resetting your password."
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("password")}
            />
            <NewPasswordField control={control} label="Password" onSubmitEditing={submitForm} />
            <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                Create account
            </ActionButton>
            <View style={styles.legal}>
                <SecondaryText style={styles.consent}>
                    By creating an account, you agree to the terms.
                </SecondaryText>
                <LegalLinks />
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    legal: { marginTop: "auto" },
    consent: { textAlign: "center" },
});

export default SignUpScreen;
