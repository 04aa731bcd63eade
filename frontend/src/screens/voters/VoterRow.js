import { useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppIcon, InitialsAvatar, ListRow } from "../../components";
import { NARROW_WINDOW_WIDTH } from "../../theme";
import { joinDetails } from "../../utils/text";
import { formatAddress, formatVoterName } from "../../utils/voters";
import VoterRowStatus from "./VoterRowStatus";

/**
 * A voter in a list. Other props go to ListRow.
 * @param {object} props
 * @param {React.ReactNode} [props.trailing] Replaces the support and claim status. Null omits it.
 */
const VoterRow = ({ voter, trailing = <VoterRowStatus voter={voter} />, ...rowProps }) => {
    const { tones } = useTheme();
    // In a narrow window the name needs the avatar's width.
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const name = formatVoterName(voter);

    const renderMarker = (label, icon, tone) => (
        <View accessible role="img" aria-label={label}>
            <AppIcon name={icon} size={18} color={tones[tone].foreground} />
        </View>
    );

    return (
        <ListRow
            title={name}
            titleLineCount={3}
            titleAccessory={
                <>
                    {voter.isPriority ? renderMarker("Priority", "star", "secondary") : null}
                    {voter.hasVoted ? renderMarker("Voted", "vote", "success") : null}
                </>
            }
            subtitle={joinDetails([formatAddress(voter), voter.precinct])}
            subtitleLineCount={2}
            leading={isNarrow ? null : <InitialsAvatar name={name} tone="primary" />}
            trailing={trailing}
            {...rowProps}
        />
    );
};

export default VoterRow;
