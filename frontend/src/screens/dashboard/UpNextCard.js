import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
    ActionButton,
    ButtonRow,
    HeroCard,
    InitialsAvatar,
    ListRow,
    SecondaryText,
} from "../../components";
import { useVoterContact } from "../../hooks/useVoterContact";
import { spacing } from "../../theme";
import { formatVoterName } from "../../utils/voters";

const UpNextCard = ({ voter, reason, taskId }) => {
    const navigation = useNavigation();
    const { restrictionMessage, startCall, startText } = useVoterContact(voter, { taskId });
    const name = formatVoterName(voter);
    const params = { voterId: voter.id, taskId };

    return (
        <HeroCard style={styles.card}>
            <SecondaryText>Up next</SecondaryText>
            <ListRow
                title={name}
                subtitle={reason}
                leading={<InitialsAvatar name={name} size={48} tone="tertiary" />}
                isPadded={false}
                onPress={() => navigation.navigate("VoterDetail", params)}
            />
            {voter.phoneE164 && !restrictionMessage ? (
                <ButtonRow>
                    <ActionButton
                        variant="onHero"
                        icon="phone"
                        isCompact
                        onPress={() => startCall()}
                    >
                        Call
                    </ActionButton>
                    <ActionButton
                        variant="onHero"
                        icon="message-text"
                        isCompact
                        onPress={() => startText()}
                    >
                        Text
                    </ActionButton>
                </ButtonRow>
            ) : (
                <ActionButton
                    variant="onHero"
                    icon="pencil-plus-outline"
                    isCompact
                    onPress={() => navigation.navigate("LogOutreach", params)}
                >
                    Log outreach
                </ActionButton>
            )}
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});

export default UpNextCard;
