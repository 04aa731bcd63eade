import { getFieldRules } from "../../api/fieldRules";
import { FormTextField } from "../../components";

/** The `displayName` field of the account forms. */
const NameField = (fieldProps) => (
    <FormTextField
        name="displayName"
        label="Your name"
        helperText="Your team sees this name."
        rules={getFieldRules("SignUpRequest.displayName")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default NameField;
