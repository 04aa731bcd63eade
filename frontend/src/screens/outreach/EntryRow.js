import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { IconCircle, ListRow, SecondaryText, StatusBadge } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { getContactRestriction } from "../../utils/contactRestrictions";
import { formatRelativeDate, formatTimestamp } from "../../utils/dates";
import { findOption } from "../../utils/options";
import {
    describeEntryResult,
    getEntryTone,
    OUTREACH_METHOD_OPTIONS,
    SYNC_STATE_OPTIONS,
} from "../../utils/outreach";
import { joinDetails } from "../../utils/text";
import { formatVoterName } from "../../utils/voters";
import EntryMenu from "./EntryMenu";
import FailedEntryActions from "./FailedEntryActions";

/**
 * One entry, queued or from the server. With `onPressVoter`, the voter's name is the row's title.
 * @param {object} props
 * @param {string} [props.electionName] Set for an entry of another election than the screen's.
 */
const EntryRow = ({ entry, electionName, showsAuthor = true, onPressVoter }) => {
    const { user, isManager, isElectionClosed, today } = useCampaign();
    const method = findOption(OUTREACH_METHOD_OPTIONS, entry.method);
    const syncState = findOption(SYNC_STATE_OPTIONS, entry.syncState);
    const isOwn = entry.userId === user.id;
    const canVoid =
        Boolean(entry.id) && (isOwn || isManager) && !isElectionClosed(entry.electionId);
    const details = joinDetails([
        method.label,
        showsAuthor && (isOwn ? "You" : entry.userName),
        formatTimestamp(entry.occurredAt),
        electionName,
    ]);

    return (
        <>
            <ListRow
                title={onPressVoter ? formatVoterName(entry.voter) : describeEntryResult(entry)}
                titleAccessory={
                    syncState ? (
                        <StatusBadge
                            label={syncState.label}
                            tone={syncState.tone}
                            style={styles.badge}
                        />
                    ) : null
                }
                leading={<IconCircle icon={method.icon} tone={getEntryTone(entry)} />}
                trailingAction={canVoid ? <EntryMenu entry={entry} /> : null}
                hasChevron={false}
                onPress={onPressVoter}
            >
                {onPressVoter ? (
                    <Text variant="bodyMedium">{describeEntryResult(entry)}</Text>
                ) : null}
                <SecondaryText>{details}</SecondaryText>
                {entry.note ? <Text variant="bodyMedium">{entry.note}</Text> : null}
                {entry.followUpDate ? (
                    <SecondaryText>
                        Follow up {formatRelativeDate(entry.followUpDate, today)}
                    </SecondaryText>
                ) : null}
                {entry.doNotContactReason ? (
                    <SecondaryText>{getContactRestriction(entry)}</SecondaryText>
                ) : null}
            </ListRow>
            {entry.syncState === "failed" ? <FailedEntryActions entry={entry} /> : null}
        </>
    );
};

const styles = StyleSheet.create({
    badge: { marginLeft: "auto" },
});

export default EntryRow;
