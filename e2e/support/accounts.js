const { randomUUID } = require("node:crypto");
const { SERVER_URL } = require("./addresses");
const { getButton, getField } = require("./locators");

const PASSWORD = `password-${randomUUID()}`;

/** Calls the API and returns the parsed body. `body` is JSON data or a FormData. */
const sendRequest = async (token, method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(SERVER_URL + path, {
        method,
        headers: {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(isJson && { "Content-Type": "application/json" }),
        },
        body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
        throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
};

const buildAccount = ({ token, user }, password) => ({
    token,
    user,
    password,
    sendRequest: (method, path, body) => sendRequest(token, method, path, body),
});

const generateEmail = () => `${randomUUID()}@example.org`;

const createAccount = async (displayName) => {
    const body = { email: generateEmail(), password: PASSWORD, displayName };
    return buildAccount(await sendRequest(null, "POST", "/auth/signup", body), PASSWORD);
};

const signInAccount = async ({ email, password }) =>
    buildAccount(await sendRequest(null, "POST", "/auth/login", { email, password }), password);

/** Creates an account through the UI, starting on the sign-in screen. */
const submitSignUp = async (page, displayName) => {
    await getButton(page, "Create an account").click();
    await getField(page, "Your name").fill(displayName);
    await getField(page, "E-mail").fill(generateEmail());
    await getField(page, "Password").fill(PASSWORD);
    await getButton(page, "Create account").click();
};

module.exports = { createAccount, signInAccount, submitSignUp };
