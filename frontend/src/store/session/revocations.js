/** The tokens of ended sessions, which are kept until the server has revoked them. */
import { sendRequest } from "../../api/httpClient";

const PENDING_TOKENS_KEY = "pendingRevocations";

const readPendingTokens = async ({ secureStorage }) =>
    JSON.parse(await secureStorage.getItem(PENDING_TOKENS_KEY)) ?? [];

const writePendingTokens = ({ secureStorage }, tokens) =>
    tokens.length > 0
        ? secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens))
        : secureStorage.removeItem(PENDING_TOKENS_KEY);

export const enqueueRevocation = async (services, token) =>
    writePendingTokens(services, [...(await readPendingTokens(services)), token]);

export const flushRevocations = async (services) => {
    for (const token of await readPendingTokens(services)) {
        const request = { method: "POST", url: "/auth/logout", token };
        const { error } = await sendRequest(services, request);
        if (!error || error.errorCode === "invalid_session") {
            // Read again: another sign-out can add a token during the request.
            const pendingTokens = await readPendingTokens(services);
            const remainingTokens = pendingTokens.filter((pendingToken) => pendingToken !== token);
            await writePendingTokens(services, remainingTokens);
        }
    }
};
