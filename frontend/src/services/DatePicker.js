import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState, Platform, ScrollView, StyleSheet } from "react-native";
import { Button, Dialog, Portal, useTheme } from "react-native-paper";

// Both conversions use the device's time zone, as the native pickers do. `new Date(isoDate)` and
// `toISOString` use UTC and would shift the day.
const formatIsoDate = (date) => lightFormat(date, "yyyy-MM-dd");
const parseIsoDate = (isoDate) => (isoDate ? parseISO(isoDate) : undefined);

const getInitialDate = (value, minimumDate) => {
    const isoDate = value || formatIsoDate(new Date());
    return minimumDate && isoDate < minimumDate ? minimumDate : isoDate;
};

/** Android rejects a dismissal while the activity is stopped, so retry on the next state change. */
const closeAndroidDialog = async () => {
    try {
        await DateTimePickerAndroid.dismiss("date");
    } catch {
        const subscription = AppState.addEventListener("change", () => {
            subscription.remove();
            closeAndroidDialog();
        });
    }
};

// The library's declarative Android component reopens the dialog whenever a callback prop changes.
const AndroidDatePicker = ({ value, minimumDate, onConfirm, onDismiss }) => {
    const confirmDate = useEffectEvent((date) => onConfirm(formatIsoDate(date)));
    const dismissPicker = useEffectEvent(() => onDismiss());
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: "date",
            value: parseIsoDate(getInitialDate(value, minimumDate)),
            minimumDate: parseIsoDate(minimumDate),
            onValueChange: (_event, date) => confirmDate(date),
            onDismiss: () => dismissPicker(),
            onError: () => dismissPicker(),
        }),
    );

    useEffect(() => {
        openDialog();
        // The dialog has its own window, which would stay above the biometric lock.
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "background") {
                dismissPicker();
            }
        });
        return () => {
            subscription.remove();
            closeAndroidDialog();
        };
    }, []);

    return null;
};

const IosDatePicker = ({ title, value, minimumDate, onConfirm, onDismiss }) => {
    const theme = useTheme();
    const [selectedDate, setSelectedDate] = useState(() => getInitialDate(value, minimumDate));

    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
                <Dialog.Title>{title}</Dialog.Title>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.calendar}>
                    <DateTimePicker
                        mode="date"
                        display="inline"
                        value={parseIsoDate(selectedDate)}
                        minimumDate={parseIsoDate(minimumDate)}
                        accentColor={theme.colors.primary}
                        themeVariant={theme.dark ? "dark" : "light"}
                        onValueChange={(_event, date) => setSelectedDate(formatIsoDate(date))}
                    />
                </ScrollView>
                <Dialog.Actions>
                    <Button contentStyle={styles.button} onPress={() => onDismiss()}>
                        Cancel
                    </Button>
                    <Button contentStyle={styles.button} onPress={() => onConfirm(selectedDate)}>
                        OK
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
};

/**
 * The platform's date picker. It opens on mount; unmount it in `onConfirm` and in `onDismiss`.
 * Every date is a "yyyy-MM-dd" string.
 *
 * @param {object} props
 * @param {string} props.title Android's dialog has no title.
 * @param {string | null} props.value The initial selection; null selects today.
 * @param {string} [props.minimumDate]
 * @param {(isoDate: string) => void} props.onConfirm
 * @param {() => void} props.onDismiss On Android, also called when the app enters the background.
 */
export const DatePicker = (props) =>
    Platform.OS === "android" ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;

const styles = StyleSheet.create({
    // The inline calendar is about 320 points wide, which Paper's margins clip on a small iPhone.
    dialog: { marginHorizontal: 12, maxHeight: "90%" },
    calendar: { alignItems: "center" },
    button: { minHeight: 44 },
});
