import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Button, Dialog, HelperText, Portal, TextInput } from "react-native-paper";

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const findDateError = (text, minimumDate) => {
    if (!ISO_DATE_PATTERN.test(text) || !isValid(parseISO(text))) {
        return "Enter a date as YYYY-MM-DD";
    }
    if (minimumDate && text < minimumDate) {
        return `Choose ${minimumDate} or later`;
    }
    return null;
};

/** Fake of services/DatePicker.js: the native picker renders nothing in Jest or a browser. */
export const FakeDatePicker = ({ title, value, minimumDate, onConfirm, onDismiss }) => {
    const [text, setText] = useState(value ?? "");
    const [errorMessage, setErrorMessage] = useState(null);

    const submitDate = () => {
        const dateError = findDateError(text, minimumDate);
        setErrorMessage(dateError);
        if (dateError === null) {
            onConfirm(text);
        }
    };

    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss}>
                <Dialog.Title>{title}</Dialog.Title>
                <Dialog.Content>
                    <TextInput
                        mode="outlined"
                        label="Date"
                        accessibilityLabel="Date"
                        placeholder="YYYY-MM-DD"
                        autoFocus
                        value={text}
                        error={errorMessage !== null}
                        onChangeText={setText}
                        onSubmitEditing={submitDate}
                    />
                    {errorMessage !== null && <HelperText type="error">{errorMessage}</HelperText>}
                </Dialog.Content>
                <Dialog.Actions>
                    <Button onPress={onDismiss}>Cancel</Button>
                    <Button onPress={submitDate}>OK</Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
};
