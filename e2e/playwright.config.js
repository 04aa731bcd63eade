const { defineConfig } = require("@playwright/test");
const fs = require("node:fs");
const path = require("node:path");
const which = require("which");
const {
    APP_PORT,
    APP_URL,
    DATABASE_URL,
    MAIL_DIRECTORY,
    ROOT_DIRECTORY,
    SERVER_PORT,
    SERVER_URL,
    SMTP_PORT,
} = require("./support/addresses");

const PYTHON = "dotenv -e dev/development.env -- poetry -P backend run python";

fs.mkdirSync(path.dirname(MAIL_DIRECTORY), { recursive: true });

const apiServer = {
    command:
        `${PYTHON} -m dev.server.recreate_database && ` +
        `${PYTHON} -m uvicorn dev.server.app:create_dev_app --factory --port ${SERVER_PORT} ` +
        "--log-level warning --timeout-keep-alive 75",
    env: { DATABASE_URL, SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}` },
    url: `${SERVER_URL}/health`,
};
const mailServer = {
    command:
        `${PYTHON} -m aiosmtpd --nosetuid --listen 127.0.0.1:${SMTP_PORT} ` +
        `--class aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
    port: SMTP_PORT,
};
const previewServer = {
    // The proxy option serves index.html for paths such as /join/ABC234.
    command:
        "npm run build:preview && " +
        `http-server dev/build -a 127.0.0.1 --port ${APP_PORT} --silent --proxy "${APP_URL}?"`,
    url: APP_URL,
};
const servers = [apiServer, mailServer, ...(process.env.E2E_APP_URL ? [] : [previewServer])];

module.exports = defineConfig({
    outputDir: path.join(ROOT_DIRECTORY, `build/test-results-${SERVER_PORT}`),
    reporter: "list",
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        locale: "en-US",
        timezoneId: "America/New_York",
        screenshot: "only-on-failure",
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
    },
    projects: [
        { name: "tests", testDir: "tests" },
        { name: "screenshots", testDir: "screenshots" },
        { name: "benchmarks", testDir: "benchmarks" },
    ],
    webServer: servers.map((server) => ({ ...server, cwd: ROOT_DIRECTORY, timeout: 600_000 })),
});
