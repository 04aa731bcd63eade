const path = require("node:path");

// E2E_SERVER_PORT selects another port and database, so that several runs can share a machine.
const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8100);
const SMTP_PORT = SERVER_PORT + 1;
const APP_PORT = SERVER_PORT + 2;

module.exports = {
    SERVER_PORT,
    SMTP_PORT,
    APP_PORT,
    SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
    // E2E_APP_URL names a running bundler, which replaces the exported preview.
    APP_URL: process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`,
    MAIL_DIRECTORY: path.resolve(__dirname, `../../build/mail-${SERVER_PORT}`),
};
