import { darkTheme, lightTheme } from ".";

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
    background: ["onSurface", "onSurfaceVariant", "primary"],
    surface: ["onSurface", "onSurfaceVariant", "primary"],
    surfaceVariant: ["onSurface", "onSurfaceVariant", "primary", "error"],
    primary: ["onPrimary"],
    secondary: ["onSecondary"],
    tertiary: ["onTertiary"],
    error: ["onError"],
    hero: ["onHero", "onHeroVariant"],
    inverseSurface: ["inverseOnSurface", "inversePrimary", "inverseError"],
};

// Relative luminance as defined by WCAG 2.
const getLuminance = (hexColor) => {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
        const channel = parseInt(hexChannel, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (foreground, background) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const colorPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => [foreground, background]),
);

describe.each([
    ["light", lightTheme],
    ["dark", darkTheme],
])("%s theme contrast", (_, { colors, tones }) => {
    test.each(colorPairs)("%s on %s is at least 4.5:1", (foreground, background) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
            MIN_CONTRAST_RATIO,
        );
    });

    describe.each(Object.entries(tones))("%s tone", (_, tone) => {
        test.each([
            ["its container", tone.background],
            ["surface", colors.surface],
            ["background", colors.background],
        ])("on %s is at least 4.5:1", (_, background) => {
            expect(getContrastRatio(tone.foreground, background)).toBeGreaterThanOrEqual(
                MIN_CONTRAST_RATIO,
            );
        });
    });
});
