const path = require("node:path");

// E2E_SERVER_PORT selects another port and database, so that several runs can share a machine.
const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8100);
const SMTP_PORT = SERVER_PORT + 1;
const APP_PORT = SERVER_PORT + 2;
const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql:///postgres");
databaseUrl.pathname = `/kinvass_e2e_${SERVER_PORT}`;

module.exports = {
    ROOT_DIRECTORY,
    DATABASE_URL: databaseUrl.href,
    SERVER_PORT,
    SMTP_PORT,
    APP_PORT,
    SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
    // E2E_APP_URL names a running bundler, which replaces the exported preview.
    APP_URL: process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`,
    MAIL_DIRECTORY: path.join(ROOT_DIRECTORY, `build/mail-${SERVER_PORT}`),
};
