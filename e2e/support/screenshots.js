const { AxeBuilder } = require("@axe-core/playwright");
const { expect } = require("@playwright/test");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../build/screenshots");
const TRANSITION_TIMEOUT_MS = 400;
// The last variant is the default one, which the test continues with.
const VARIANTS = [
    { colorScheme: "light", width: 320, height: 640 },
    { colorScheme: "dark", width: 320, height: 640 },
    { colorScheme: "dark", width: 390, height: 844 },
    { colorScheme: "light", width: 390, height: 844 },
];

const findSeriousViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Saves the current screen in both themes at both widths, and checks it with axe. */
const captureScreen = async (page, name) => {
    for (const { colorScheme, width, height } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        const filePath = path.join(OUTPUT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`);
        await page.screenshot({ path: filePath });
    }
    expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
};

module.exports = { captureScreen, findSeriousViolations };
