import { getFieldRules } from "../../api/fieldRules";
import { FormTextField } from "../../components";

const RULES = getFieldRules("SignUpRequest.password");

/** The last field of a form in which the user chooses a password. */
const NewPasswordField = (fieldProps) => (
    <FormTextField
        name="password"
        label="New password"
        helperText={`At least ${RULES.minLength.value} characters.`}
        rules={RULES}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        {...fieldProps}
    />
);

export default NewPasswordField;
