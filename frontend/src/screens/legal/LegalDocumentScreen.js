import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import {
    ActionButton,
    HeroCard,
    IconCircle,
    Screen,
    ScreenHeader,
    SecondaryText,
    SurfaceCard,
} from "../../components";
import { spacing } from "../../theme";
import { PRIVACY_DOCUMENT } from "./privacyDocument";
import { TERMS_DOCUMENT } from "./termsDocument";

const PAGES_BY_ROUTE_NAME = {
    Privacy: { document: PRIVACY_DOCUMENT, linkLabel: "Read the terms", linkRouteName: "Terms" },
    Terms: { document: TERMS_DOCUMENT, linkLabel: "Read about privacy", linkRouteName: "Privacy" },
};

const LegalDocumentScreen = ({ navigation, route }) => {
    const { document, linkLabel, linkRouteName } = PAGES_BY_ROUTE_NAME[route.name];

    return (
        <Screen header={<ScreenHeader title={document.title} navigationIcon="back" />}>
            <HeroCard>
                <Text variant="titleLarge">{document.headline}</Text>
                <SecondaryText variant="bodyLarge">{document.summary}</SecondaryText>
            </HeroCard>
            {document.sections.map(({ icon, title, paragraphs }) => (
                <SurfaceCard key={title}>
                    <View style={styles.sectionHeading}>
                        <IconCircle icon={icon} />
                        <Text
                            role="heading"
                            aria-level={2}
                            variant="titleLarge"
                            style={styles.title}
                        >
                            {title}
                        </Text>
                    </View>
                    {paragraphs.map((paragraph) => (
                        <Text key={paragraph} variant="bodyLarge">
                            {paragraph}
                        </Text>
                    ))}
                </SurfaceCard>
            ))}
            <ActionButton variant="outlined" onPress={() => navigation.replace(linkRouteName)}>
                {linkLabel}
            </ActionButton>
        </Screen>
    );
};

const styles = StyleSheet.create({
    sectionHeading: { alignItems: "center", flexDirection: "row", gap: spacing.md },
    title: { flex: 1 },
});

export default LegalDocumentScreen;
