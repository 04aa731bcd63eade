import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native-paper";
import { ActionButton, ButtonRow, HeroCard, SecondaryText } from "../../components";
import { useNextVoter } from "../../hooks/useNextVoter";
import UpNextCard from "./UpNextCard";

/** The best voter to contact or, if there is none, the ways to find one. */
const UpNextSection = () => {
    const navigation = useNavigation();
    const { isKnown, suggestion } = useNextVoter();

    if (suggestion) {
        return <UpNextCard {...suggestion} />;
    }
    return (
        isKnown && (
            <HeroCard>
                <Text variant="titleLarge">Who will you talk to next?</Text>
                <SecondaryText>
                    Nobody is waiting on you. Start with people you know, or claim a few voters.
                </SecondaryText>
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
        )
    );
};

export default UpNextSection;
