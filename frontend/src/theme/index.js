import { DarkTheme, DefaultTheme } from "@react-navigation/native";
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle all of Paper.
import { configureFonts, DefaultTheme as paperTheme } from "react-native-paper";
import { darkPalette, lightPalette } from "./palettes";
import { radius } from "./tokens";

export { brandColors } from "./palettes";
export * from "./tokens";

/**
 * A key of `theme.tones`.
 * @typedef {"primary" | "secondary" | "tertiary" | "success" | "warning" | "opposition" | "error" | "neutral"} Tone
 */

const createFont = (fontSize, lineHeight, fontWeight) => ({
    fontSize,
    lineHeight,
    fontWeight,
    letterSpacing: 0,
});

const fonts = configureFonts({
    config: {
        headlineLarge: createFont(32, 38, "700"),
        headlineMedium: createFont(28, 34, "700"),
        headlineSmall: createFont(24, 30, "700"),
        titleLarge: createFont(18, 24, "700"),
        titleMedium: createFont(16, 22, "500"),
        titleSmall: createFont(14, 20, "500"),
        bodyLarge: createFont(16, 24, "400"),
        bodyMedium: createFont(14, 20, "400"),
        bodySmall: createFont(12, 16, "400"),
        labelLarge: createFont(14, 20, "500"),
        labelMedium: createFont(12, 16, "500"),
        labelSmall: createFont(11, 16, "500"),
    },
});

const createTheme = ({ colors, tones, supportColors, shadows }) => ({
    ...paperTheme,
    roundness: radius.sm,
    fonts,
    tones,
    supportColors,
    shadows,
    colors: {
        ...paperTheme.colors,
        ...colors,
        primaryContainer: tones.primary.background,
        onPrimaryContainer: tones.primary.foreground,
        secondary: tones.secondary.foreground,
        secondaryContainer: tones.secondary.background,
        onSecondaryContainer: tones.secondary.foreground,
        tertiary: tones.tertiary.foreground,
        tertiaryContainer: tones.tertiary.background,
        onTertiaryContainer: tones.tertiary.foreground,
        error: tones.error.foreground,
        errorContainer: tones.error.background,
        onErrorContainer: tones.error.foreground,
        onBackground: colors.onSurface,
        surfaceVariant: tones.neutral.background,
        // Paper tints elevated surfaces lilac by default.
        elevation: {
            level0: "transparent",
            level1: colors.surface,
            level2: colors.surface,
            level3: colors.surface,
            level4: colors.surface,
            level5: colors.surface,
        },
    },
});

export const lightTheme = createTheme(lightPalette);

export const darkTheme = { ...createTheme(darkPalette), dark: true, mode: "adaptive" };

/** Converts `lightTheme` or `darkTheme` to a React Navigation theme. */
export const getNavigationTheme = (theme) => ({
    ...(theme.dark ? DarkTheme : DefaultTheme),
    colors: {
        primary: theme.colors.primary,
        background: theme.colors.background,
        card: theme.colors.surface,
        text: theme.colors.onSurface,
        border: theme.colors.outlineVariant,
        notification: theme.colors.badge,
    },
});
