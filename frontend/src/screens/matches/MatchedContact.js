import { useWindowDimensions } from "react-native";
import { InitialsAvatar, ListRow, StatusBadge } from "../../components";
import { NARROW_WINDOW_WIDTH } from "../../theme";
import { MATCH_CONFIDENCE_OPTIONS } from "../../utils/matches";
import { findOption } from "../../utils/options";

/** The contact's half of a match card. */
const MatchedContact = ({ contact }) => {
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const { label, tone } = findOption(MATCH_CONFIDENCE_OPTIONS, contact.confidence);
    const badge = <StatusBadge label={label} tone={tone} />;

    return (
        <ListRow
            title={contact.displayName}
            titleLineCount={2}
            subtitle={isNarrow ? null : "In your contacts"}
            leading={<InitialsAvatar name={contact.displayName} />}
            trailing={isNarrow ? null : badge}
            isPadded={false}
        >
            {isNarrow ? badge : null}
        </ListRow>
    );
};

export default MatchedContact;
