import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { HeroCard, InitialsAvatar, ListRow, SecondaryText } from "../../components";
import { spacing } from "../../theme";
import { formatVoterName } from "../../utils/voters";
import UpNextActions from "./UpNextActions";

/** `task` is the user's task that lists `voter`, if there is one. */
const UpNextCard = ({ voter, reason, task }) => {
    const navigation = useNavigation();
    const name = formatVoterName(voter);

    return (
        <HeroCard style={styles.card}>
            <SecondaryText>Up next</SecondaryText>
            <ListRow
                title={name}
                titleLineCount={2}
                subtitle={reason}
                leading={<InitialsAvatar name={name} size={48} tone="tertiary" />}
                isPadded={false}
                onPress={() => navigation.navigate("VoterDetail", { voterId: voter.id })}
            />
            <UpNextActions voter={voter} task={task} />
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});

export default UpNextCard;
