/** Generates openapi.json and the app's API modules. With --check, fails if one is out of date. */
const { generateEndpoints } = require("@rtk-query/codegen-openapi");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { default: openapiTS, astToString } = require("openapi-typescript");
const prettier = require("prettier");
const typescript = require("typescript");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const OPENAPI_PATH = path.join(ROOT_DIRECTORY, "backend/openapi.json");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend/src/api/generated");
const HEADER = "// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n";

const writeOrCheckFile = (filePath, content) => {
    if (!process.argv.includes("--check")) {
        fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, "utf8") !== content) {
        console.error(`${filePath} is out of date: run \`npm run generate:api\``);
        process.exitCode = 1;
    }
};

const writeOrCheckModule = async (fileName, source) => {
    const filepath = path.join(OUTPUT_DIRECTORY, fileName);
    const options = await prettier.resolveConfig(filepath);
    writeOrCheckFile(filepath, await prettier.format(HEADER + source, { ...options, filepath }));
};

const generateEndpointModule = async () => {
    // The generator emits TypeScript only.
    const source = await generateEndpoints({
        schemaFile: OPENAPI_PATH,
        apiFile: "../baseApi",
        apiImport: "baseApi",
        exportName: "api",
        hooks: true,
        tag: true,
    });
    const compilerOptions = { target: "ESNext", module: "ESNext" };
    return typescript.transpileModule(source, { compilerOptions }).outputText;
};

/** Lists the length limits of each request field, so that forms apply the server's own values. */
const generateLengthLimitModule = (document) => {
    const lengthLimits = {};
    for (const [schemaName, schema] of Object.entries(document.components.schemas)) {
        for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
            const { minLength, maxLength } = field.anyOf?.[0] ?? field;
            if (minLength || maxLength) {
                lengthLimits[`${schemaName}.${fieldName}`] = { minLength, maxLength };
            }
        }
    }
    return `export const LENGTH_LIMITS = ${JSON.stringify(lengthLimits)};`;
};

const main = async () => {
    const command = ["-C", "backend", "run", "python", "-m", "kinvass.openapi"];
    const document = JSON.parse(execFileSync("poetry", command, { cwd: ROOT_DIRECTORY }));
    writeOrCheckFile(OPENAPI_PATH, `${JSON.stringify(document, null, 2)}\n`);
    await writeOrCheckModule("endpoints.js", await generateEndpointModule());
    await writeOrCheckModule("lengthLimits.js", generateLengthLimitModule(document));
    await writeOrCheckModule("schema.d.ts", astToString(await openapiTS(document)));
};

main();
