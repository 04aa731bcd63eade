import { getFieldRules } from "../../api/fieldRules";
import { ActionButton, FormTextField, Screen, ScreenHeader } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";

const FIELDS = [
    { name: "firstName", label: "First name" },
    { name: "lastName", label: "Last name", helperText: "The only required field." },
    { name: "phone", label: "Phone", inputMode: "tel" },
    { name: "addressLine", label: "Street address" },
    { name: "city", label: "City" },
    { name: "postalCode", label: "Postal code", autoCapitalize: "characters" },
    { name: "precinct", label: "Precinct" },
    {
        name: "externalId",
        label: "Voter ID",
        autoCapitalize: "none",
        helperText: "The ID from your voter file. It can't be changed later.",
    },
];

/** A screen with a field for each key of `defaultValues`. */
const VoterForm = ({ title, subtitle, defaultValues, onSubmit }) => {
    const { control, setFocus, submitForm, isSubmitting } = useRequestForm({
        defaultValues,
        onSubmit,
    });
    const fields = FIELDS.filter(({ name }) => name in defaultValues);

    const renderField = (field, index) => {
        const nextField = fields[index + 1];
        return (
            <FormTextField
                key={field.name}
                control={control}
                rules={getFieldRules(`VoterCreationRequest.${field.name}`)}
                autoCapitalize="words"
                // Autofill would offer the manager's own details.
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint={nextField ? "next" : "done"}
                submitBehavior={nextField ? "submit" : "blurAndSubmit"}
                onSubmitEditing={nextField ? () => setFocus(nextField.name) : submitForm}
                {...field}
            />
        );
    };

    return (
        <Screen
            header={<ScreenHeader title={title} subtitle={subtitle} navigationIcon="close" />}
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    Save
                </ActionButton>
            }
        >
            {fields.map(renderField)}
        </Screen>
    );
};

export default VoterForm;
