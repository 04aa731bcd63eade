import { getFieldRules } from "../../api/fieldRules";
import { FormTextField } from "../../components";

/** The `email` field of the account forms. */
const EmailField = (fieldProps) => (
    <FormTextField
        name="email"
        label="E-mail"
        rules={getFieldRules("SignInRequest.email")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default EmailField;
