import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import {
    InitialsAvatar,
    ListRow,
    SecondaryText,
    StatusBadge,
    SurfaceCard,
    TextLink,
} from "../../components";
import { spacing } from "../../theme";
import { formatTimestamp } from "../../utils/dates";
import { findOption } from "../../utils/options";
import { OUTREACH_RESULT_OPTIONS } from "../../utils/outreach";
import { joinDetails } from "../../utils/text";
import { formatAddress, formatVoterName, SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";

const STREET_SIDE_LABELS = { odd: "Odd side", even: "Even side" };
const MAX_HOUSEMATE_LINKS = 6;
// At headline size, a longer address would push the name off a small screen.
const MAX_HEADLINE_LENGTH = 28;

const describeLastContact = ({ lastResult, lastContactAt, supportLevel }) =>
    joinDetails([
        findOption(SUPPORT_LEVEL_OPTIONS, supportLevel)?.label,
        findOption(OUTREACH_RESULT_OPTIONS, lastResult)?.label ?? "Not contacted yet",
        lastContactAt && formatTimestamp(lastContactAt),
    ]);

/** The voter of `slot`. A canvass leads with the address; a press on a housemate switches to them. */
const CurrentVoterCard = ({
    slot,
    housemates,
    isCanvass,
    onOpenVoter,
    onSelectHousemate,
    children,
}) => {
    const { voter, streetSide } = slot;
    const name = formatVoterName(voter);
    const address = formatAddress(voter) || "No address";
    const note = voter.latestEntry?.note;
    const hiddenHousemateCount = housemates.length - MAX_HOUSEMATE_LINKS;

    return (
        <SurfaceCard aria-live="polite" style={styles.card}>
            {isCanvass ? (
                <View style={styles.addressLine}>
                    <Text
                        role="heading"
                        aria-level={2}
                        variant={
                            address.length > MAX_HEADLINE_LENGTH ? "titleLarge" : "headlineSmall"
                        }
                        style={styles.address}
                    >
                        {address}
                    </Text>
                    {streetSide ? <StatusBadge label={STREET_SIDE_LABELS[streetSide]} /> : null}
                </View>
            ) : null}
            <ListRow
                isPadded={false}
                title={name}
                subtitle={describeLastContact(voter)}
                leading={<InitialsAvatar name={name} tone="primary" />}
                trailing={
                    voter.isPriority ? (
                        <StatusBadge icon="star" label="Priority" tone="secondary" />
                    ) : null
                }
                onPress={onOpenVoter}
            />
            {children}
            {note ? <SecondaryText numberOfLines={2}>{`“${note}”`}</SecondaryText> : null}
            {housemates.length > 0 ? (
                <View style={styles.housemates}>
                    <SecondaryText>Also at this address:</SecondaryText>
                    {housemates.slice(0, MAX_HOUSEMATE_LINKS).map((housemate) => (
                        <TextLink
                            key={housemate.voter.id}
                            onPress={() => onSelectHousemate(housemate)}
                            style={styles.housemateLink}
                        >
                            {formatVoterName(housemate.voter)}
                        </TextLink>
                    ))}
                    {hiddenHousemateCount > 0 ? (
                        <SecondaryText>{`and ${hiddenHousemateCount} more`}</SecondaryText>
                    ) : null}
                </View>
            ) : null}
        </SurfaceCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    addressLine: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
    address: { flex: 1 },
    housemates: {
        alignItems: "center",
        columnGap: spacing.md,
        flexDirection: "row",
        flexWrap: "wrap",
        marginBottom: -spacing.sm,
    },
    housemateLink: { maxWidth: "100%" },
});

export default CurrentVoterCard;
