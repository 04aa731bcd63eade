import { useMemo } from "react";
import { ThemeProvider, useTheme } from "react-native-paper";
import SurfaceCard from "./SurfaceCard";

/** The indigo card that leads a screen. Text, SecondaryText and icons inside it turn light. */
const HeroCard = ({ style, children, ...cardProps }) => {
    const theme = useTheme();
    const heroTheme = useMemo(
        () => ({
            ...theme,
            colors: {
                ...theme.colors,
                onSurface: theme.colors.onHero,
                onSurfaceVariant: theme.colors.onHeroVariant,
            },
        }),
        [theme],
    );

    return (
        <SurfaceCard
            style={[{ backgroundColor: theme.colors.hero, borderColor: theme.colors.hero }, style]}
            {...cardProps}
        >
            <ThemeProvider theme={heroTheme}>{children}</ThemeProvider>
        </SurfaceCard>
    );
};

export default HeroCard;
