import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSelector } from "react-redux";
import { useUpdateAccountMutation } from "../../api";
import {
    ActionButton,
    IconCircle,
    InitialsAvatar,
    ListRow,
    RowGroup,
    Screen,
    ScreenHeader,
    SecondaryText,
} from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { selectUser } from "../../store/session/slice";
import { spacing } from "../../theme";
import { showSuccessToast } from "../../utils/toasts";
import NameField from "../auth/NameField";

const AccountScreen = ({ navigation }) => {
    const user = useSelector(selectUser);
    const { haptics } = useServices();
    const [updateAccount] = useUpdateAccountMutation();
    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { displayName: user.displayName },
        onSubmit: async (accountUpdateRequest) => {
            await updateAccount({ accountUpdateRequest }).unwrap();
            haptics.signalSuccess();
            showSuccessToast("Name saved");
            navigation.goBack();
        },
    });

    return (
        <Screen
            header={<ScreenHeader title="Your account" navigationIcon="back" />}
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    Save
                </ActionButton>
            }
        >
            <View style={styles.identity}>
                <InitialsAvatar name={user.displayName} size={80} />
                <Text variant="titleLarge" style={[styles.text, styles.name]}>
                    {user.displayName}
                </Text>
                <SecondaryText style={styles.text}>{user.email}</SecondaryText>
            </View>
            <NameField control={control} enterKeyHint="done" onSubmitEditing={submitForm} />
            <RowGroup>
                <ListRow
                    title="Change password"
                    leading={<IconCircle icon="key-outline" />}
                    onPress={() => navigation.navigate("PasswordChange")}
                />
            </RowGroup>
        </Screen>
    );
};

const styles = StyleSheet.create({
    identity: { alignItems: "center", paddingVertical: spacing.md },
    text: { maxWidth: "100%", textAlign: "center" },
    name: { marginTop: spacing.md },
});

export default AccountScreen;
