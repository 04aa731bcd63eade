import { AxiosError } from "axios";
import openApiDocument from "../../backend/openapi.json";

const convertToCamelCase = (name) =>
    name.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());

const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
        method,
        operationName: convertToCamelCase(operationId),
        pattern: new RegExp(`^${convertToCamelCase(path).replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`),
    })),
);

/**
 * An in-memory API with the routes of openapi.json. It has no business rules: each operation
 * returns what a test sets, and 501 otherwise. Operations have their generated endpoint's name.
 */
export const createFakeApi = () => {
    const handlers = new Map();
    const requests = [];
    let isReachable = true;

    /** `handler` takes `{ body, params, pathParams, token }` and returns `{ status, data }`. */
    const setHandler = (operationName, handler) => {
        if (!ROUTES.some((route) => route.operationName === operationName)) {
            throw new Error(`operationName=${operationName} is not in openapi.json`);
        }
        handlers.set(operationName, handler);
    };

    const handleUnsetOperation = ({ operationName }) => ({
        status: 501,
        data: { errorCode: "not_set", message: `No response is set for ${operationName}` },
    });

    const adapter = async (config) => {
        if (!isReachable) {
            throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
        }
        const { operationName, pattern } = ROUTES.find(
            (route) => route.method === config.method && route.pattern.test(config.url),
        );
        const request = {
            operationName,
            body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
            params: config.params ?? {},
            pathParams: { ...pattern.exec(config.url).groups },
            token: config.headers.Authorization?.replace("Bearer ", ""),
        };
        requests.push(request);
        const handler = handlers.get(operationName) ?? handleUnsetOperation;
        const { status, data } = await handler(request, config);
        const body = typeof data === "string" ? data : JSON.stringify(data);
        return { status, data: body, headers: {}, config };
    };

    return {
        adapter,

        requests,
        getRequests: (operationName) =>
            requests.filter((request) => request.operationName === operationName),
        setHandler,
        /** `response` is the body, null for a 204, or a function from the request to either. */
        setResponse: (operationName, response) =>
            setHandler(operationName, async (request) => {
                const data = typeof response === "function" ? await response(request) : response;
                return { status: data === null ? 204 : 200, data };
            }),
        setError: (operationName, { status, errorCode = "error", message, fieldErrors = {} }) =>
            setHandler(operationName, () => ({
                status,
                data: { errorCode, message, fieldErrors },
            })),
        setTimeoutError: (operationName) =>
            setHandler(operationName, () => {
                throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT);
            }),
        setReachable: (value) => {
            isReachable = value;
        },
    };
};
