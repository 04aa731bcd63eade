import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { SecondaryText, TextLink } from "../../components";
import { spacing } from "../../theme";

const LegalLinks = () => {
    const navigation = useNavigation();

    return (
        <View style={styles.links}>
            <TextLink isMuted onPress={() => navigation.navigate("Privacy")}>
                Privacy
            </TextLink>
            <SecondaryText aria-hidden>·</SecondaryText>
            <TextLink isMuted onPress={() => navigation.navigate("Terms")}>
                Terms
            </TextLink>
        </View>
    );
};

const styles = StyleSheet.create({
    links: {
        alignItems: "center",
        flexDirection: "row",
        gap: spacing.sm,
        justifyContent: "center",
    },
});

export default LegalLinks;
