import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDispatch } from "react-redux";
import { useSignInMutation } from "../../api";
import { getFieldRules } from "../../api/fieldRules";
import { ActionButton, FormTextField, Logo, Screen, SecondaryText } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { startSession } from "../../store/session/thunks";
import { spacing } from "../../theme";
import EmailField from "./EmailField";

const SignInScreen = () => {
    const dispatch = useDispatch();
    const [signIn] = useSignInMutation();
    const { control, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { email: "", password: "" },
        confirmsDiscard: false,
        onSubmit: async (signInRequest) => {
            const session = await signIn({ signInRequest }).unwrap();
            await dispatch(startSession(session));
        },
    });

    return (
        <Screen>
            <View style={styles.brand}>
                <Logo />
                <Text role="heading" variant="headlineMedium">
                    Kinvass
                </Text>
                <SecondaryText variant="bodyLarge">
                    Reach the voters who already know you.
                </SecondaryText>
            </View>
            <EmailField
                control={control}
                enterKeyHint="next"
                onSubmitEditing={() => setFocus("password")}
            />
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
            <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                Sign in
            </ActionButton>
        </Screen>
    );
};

const styles = StyleSheet.create({
    brand: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xxl },
});

export default SignInScreen;
