/** Fails if a production bundle contains a file from dev/ or exceeds the size limit. */
const fs = require("node:fs");
const path = require("node:path");

const BUILD_DIRECTORY = path.resolve(__dirname, "../../frontend/build");
const MAX_BUNDLE_BYTES = 6_000_000;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

const { fileMetadata } = readJson(path.join(BUILD_DIRECTORY, "metadata.json"));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(BUILD_DIRECTORY, bundle);
    const byteCount = fs.statSync(bundlePath).size;
    const { sources } = readJson(`${bundlePath}.map`);
    const devSources = sources.filter((source) => /^\/dev\/|@kinvass\/dev/.test(source));

    if (devSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
    }
    if (byteCount > MAX_BUNDLE_BYTES) {
        throw new Error(`${platform}: byteCount=${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
    }
    console.log(`${platform}: ${byteCount} bytes, ${sources.length} sources, none from dev/`);
}
