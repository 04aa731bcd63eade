import { create as createAxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} RequestError
 * @property {number} [status] The HTTP status, set only if the API itself answered.
 * @property {string} errorCode
 * @property {string} message Text for users.
 * @property {Record<string, string>} [fieldErrors]
 */

export const TIMEOUT_ERROR = {
    errorCode: "timeout",
    message: "The server took too long to answer. Check your connection.",
};
export const NETWORK_ERROR = {
    errorCode: "network_error",
    message: "Can't reach the server. Check your connection.",
};

const httpClient = createAxiosInstance({
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
});

/** @param {string} message Names the action that needs a connection: "Connect to claim". */
export const createOfflineError = (message) => ({ ...NETWORK_ERROR, message });

/** Returns the absolute URL of a request that another client sends. */
export const buildRequestUrl = ({ serverUrl }, { url, params }) =>
    httpClient.getUri({ baseURL: serverUrl, url, params });

/** @param {RequestError} [error] */
export const isConnectionError = (error) =>
    [TIMEOUT_ERROR.errorCode, NETWORK_ERROR.errorCode].includes(error?.errorCode);

/** A response that is not the API's JSON comes from a proxy or a captive portal. */
const interpretResponse = ({ status, data }) => {
    if (status === 204) {
        return { data: null };
    }
    if (status < 300 && typeof data === "object") {
        return { data };
    }
    return { error: data?.errorCode ? { status, ...data } : NETWORK_ERROR };
};

/**
 * Sends one request to the API. It never rejects.
 * @param {{ serverUrl: string, httpAdapter: * }} services
 * @param {import("axios").AxiosRequestConfig & { token?: string, body?: * }} request
 * @returns {Promise<{ data: * } | { error: RequestError }>}
 */
export const sendRequest = async (services, { token, body, ...config }) => {
    try {
        const response = await httpClient.request({
            baseURL: services.serverUrl,
            adapter: services.httpAdapter,
            headers: token ? { Authorization: `Bearer ${token}` } : {},
            data: body,
            ...config,
        });
        return interpretResponse(response);
    } catch (error) {
        return { error: error.code === "ETIMEDOUT" ? TIMEOUT_ERROR : NETWORK_ERROR };
    }
};
