import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { hideToast, showErrorToast } from "../utils/toasts";
import { useConfirmation } from "./useConfirmation";

const DISCARD_DIALOG = {
    title: "Discard changes?",
    message: "What you entered hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
};

/**
 * A react-hook-form form with `submitForm` and `isSubmitting`. If `onSubmit` rejects, the server's
 * field errors appear beside their fields, and any other error in a toast with Retry.
 * @param {object} options
 * @param {(values: object) => Promise<void>} options.onSubmit It may navigate away.
 * @param {boolean} [options.confirmsDiscard] Whether leaving with unsaved changes asks first.
 */
export const useRequestForm = ({ defaultValues, onSubmit, confirmsDiscard = true }) => {
    const form = useForm({ defaultValues });
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    // `isSubmitting` is state, which a second press within the same frame would not see.
    const isSubmittingRef = useRef(false);
    const { isDirty, isSubmitting } = form.formState;

    usePreventRemove(confirmsDiscard && isDirty, async ({ data: { action } }) => {
        if (isSubmittingRef.current || (await requestConfirmation(DISCARD_DIALOG))) {
            navigation.dispatch(action);
        }
    });

    const showError = (error, onRetry) => {
        const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
            ([fieldName]) => fieldName in defaultValues,
        );
        fieldErrors.forEach(([fieldName, message]) => form.setError(fieldName, { message }));
        if (fieldErrors.length === 0) {
            showErrorToast(error, onRetry);
        }
    };

    const submitForm = async () => {
        if (isSubmittingRef.current) {
            return;
        }
        isSubmittingRef.current = true;
        // The Retry of an earlier failure would repeat this submission after it has succeeded.
        hideToast();
        try {
            await form.handleSubmit(onSubmit)();
        } catch (error) {
            showError(error, submitForm);
        } finally {
            isSubmittingRef.current = false;
        }
    };

    return { ...form, submitForm, isSubmitting };
};
