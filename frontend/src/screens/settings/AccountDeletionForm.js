import { useDispatch, useSelector } from "react-redux";
import {
    ActionButton,
    FormTextField,
    IconCircle,
    ListRow,
    NoticeBanner,
    RowGroup,
    Screen,
} from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useUnsentEntryCheck } from "../../hooks/useUnsentEntryCheck";
import { deleteAccount } from "../../store/session/accountDeletion";
import { selectUser } from "../../store/session/slice";
import { showSuccessToast } from "../../utils/toasts";

const CONFIRMATION_TEXT = "DELETE";
const CONFIRMATION_RULES = {
    validate: (text) =>
        text.trim() === CONFIRMATION_TEXT || `Type ${CONFIRMATION_TEXT} in capital letters.`,
};
const UNSENT_ENTRY_CONSEQUENCE = "Unsent outreach will be lost when your account is deleted.";
const CONSEQUENCES = [
    {
        icon: "account-remove-outline",
        title: "Your account is erased",
        subtitle: "Your sign-in, memberships and contact matches go with it.",
    },
    {
        icon: "hand-back-left-outline",
        title: "Your claims are released",
        subtitle: "You're also taken off your unfinished tasks.",
    },
    {
        icon: "history",
        title: "Your outreach stays",
        subtitle: "Campaigns keep it under the name “Deleted volunteer”.",
    },
];

/** `onLastManagerError` is called when the user has become a sole manager since the form opened. */
const AccountDeletionForm = ({ header, onLastManagerError }) => {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const requestConfirmation = useConfirmation();
    const confirmUnsentEntries = useUnsentEntryCheck();

    const confirmDeletion = async () =>
        (await confirmUnsentEntries({ consequence: UNSENT_ENTRY_CONSEQUENCE })) &&
        requestConfirmation({
            title: "Delete your account?",
            message: `The account for ${user.email} will be deleted for good.`,
            confirmLabel: "Delete",
            isDestructive: true,
        });

    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { confirmationText: "" },
        confirmsDiscard: false,
        onSubmit: async () => {
            if (!(await confirmDeletion())) {
                return;
            }
            const { error } = await dispatch(deleteAccount());
            if (error?.errorCode === "last_manager") {
                onLastManagerError();
            }
            if (error) {
                throw error;
            }
            showSuccessToast("Your account was deleted");
        },
    });

    return (
        <Screen
            header={header}
            footer={
                <ActionButton variant="destructive" isLoading={isSubmitting} onPress={submitForm}>
                    Delete my account
                </ActionButton>
            }
        >
            <NoticeBanner tone="error" icon="alert-outline" message="This can't be undone." />
            <RowGroup>
                {CONSEQUENCES.map(({ icon, ...rowProps }) => (
                    <ListRow
                        key={icon}
                        leading={<IconCircle icon={icon} tone="neutral" />}
                        {...rowProps}
                    />
                ))}
            </RowGroup>
            <FormTextField
                control={control}
                name="confirmationText"
                label={`Type ${CONFIRMATION_TEXT} to confirm`}
                rules={CONFIRMATION_RULES}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
        </Screen>
    );
};

export default AccountDeletionForm;
