import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconCircle, ListRow, RowGroup, SecondaryText } from "../../components";
import { spacing } from "../../theme";

const INTRO_HEADING = {
    icon: "account-heart-outline",
    tone: "secondary",
    title: "See which friends\nare voters here",
    message: "People listen to someone they know.",
};

const ACCESS_DENIED_HEADING = {
    icon: "account-lock-outline",
    tone: "warning",
    title: "Contacts access is off",
    message:
        "Kinvass needs to read the numbers in your contacts to find them on the voter list. " +
        "Allow Contacts in your phone's settings, then come back.",
};

const PRIVACY_FACTS = [
    {
        icon: "cellphone-lock",
        title: "Names stay on this phone",
        subtitle: "Only a coded form of each number is sent, and it isn't kept.",
    },
    {
        icon: "message-off-outline",
        title: "Nobody is messaged",
        subtitle: "You decide who to talk to.",
    },
    {
        icon: "trash-can-outline",
        title: "Remove it any time",
        subtitle: "One step clears every match.",
    },
];

/** Explains what contact sync does with the user's data, and why it needs the permission. */
const SyncExplanation = ({ isAccessDenied }) => {
    const { icon, tone, title, message } = isAccessDenied ? ACCESS_DENIED_HEADING : INTRO_HEADING;

    return (
        <>
            <View aria-live="polite" style={styles.heading}>
                <IconCircle icon={icon} tone={tone} size={96} />
                <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.text}>
                    {title}
                </Text>
                <SecondaryText style={styles.text}>{message}</SecondaryText>
            </View>
            <RowGroup>
                {PRIVACY_FACTS.map((fact) => (
                    <ListRow
                        key={fact.title}
                        title={fact.title}
                        subtitle={fact.subtitle}
                        leading={<IconCircle icon={fact.icon} />}
                    />
                ))}
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    heading: { alignItems: "center", gap: spacing.sm, padding: spacing.md },
    text: { textAlign: "center" },
});

export default SyncExplanation;
