import { useController } from "react-hook-form";
import TextField from "./TextField";

/** A TextField bound to the react-hook-form field `name`. It shows that field's error. */
const FormTextField = ({ control, name, rules, errorMessage, ...textFieldProps }) => {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name, rules });

    return (
        <TextField
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            errorMessage={fieldState.error?.message ?? errorMessage}
            {...textFieldProps}
        />
    );
};

export default FormTextField;
