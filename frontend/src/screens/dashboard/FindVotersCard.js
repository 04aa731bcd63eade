import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native-paper";
import { ActionButton, ButtonRow, HeroCard, SecondaryText } from "../../components";

const FindVotersCard = () => {
    const navigation = useNavigation();

    return (
        <HeroCard>
            <Text variant="titleLarge">Who will you talk to next?</Text>
            <SecondaryText>Start with people you know, or claim a few voters.</SecondaryText>
            <ButtonRow>
                <ActionButton
                    variant="onHero"
                    isCompact
                    onPress={() => navigation.navigate("MatchesTab")}
                >
                    Find my friends
                </ActionButton>
                <ActionButton
                    variant="onHero"
                    isCompact
                    onPress={() => navigation.navigate("VotersTab")}
                >
                    Browse voters
                </ActionButton>
            </ButtonRow>
        </HeroCard>
    );
};

export default FindVotersCard;
