import { InitialsAvatar, ListRow, StatusBadge } from "../../components";
import { formatAddress, formatVoterName } from "../../utils/voters";

/** The voter of a match whose contact is not stored on this device. */
const UnpairedVoter = ({ voter, onPress }) => (
    <ListRow
        title={formatVoterName(voter)}
        subtitle={formatAddress(voter)}
        leading={<InitialsAvatar name={formatVoterName(voter)} />}
        trailing={voter.isPriority && <StatusBadge label="Priority" icon="star" tone="secondary" />}
        hasChevron
        isPadded={false}
        onPress={onPress}
    />
);

export default UnpairedVoter;
