/** Thunks that send and receive files. A transfer has no deadline, and fails only if it stalls. */
import { sendSessionRequest } from "./baseApi";
import { getAffectedTags } from "./cacheTags";
import { api } from "./generated/endpoints";
import { buildRequestUrl, NETWORK_ERROR, TIMEOUT_ERROR } from "./httpClient";

export const STALL_TIMEOUT_MS = 60_000;

const EXPORT_REFUSED_ERROR = {
    errorCode: "export_refused",
    message: "The server couldn't prepare the file. Try again.",
};

/** Runs `transfer(reportProgress)`, and aborts `controller` when progress stops. */
const runWithStallTimeout = async (controller, transfer) => {
    let timeoutId;
    let hasStalled = false;
    const restartTimeout = () => {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => {
            hasStalled = true;
            controller.abort();
        }, STALL_TIMEOUT_MS);
    };

    restartTimeout();
    const result = await transfer(restartTimeout);
    clearTimeout(timeoutId);
    return result.error && hasStalled ? { error: TIMEOUT_ERROR } : result;
};

/** Resolves with `{ data }` or `{ error }`. `onProgress` receives the number of bytes sent. */
export const uploadImportFile =
    ({ url, file, electionId, importOptions, controller, onProgress }) =>
    async (dispatch, getState, extra) => {
        const body = new FormData();
        body.append("electionId", electionId);
        body.append("importOptions", JSON.stringify(importOptions));
        body.append("file", file.uploadPart);

        const result = await runWithStallTimeout(controller, (reportProgress) => {
            const onUploadProgress = ({ loaded }) => {
                reportProgress();
                onProgress(loaded);
            };
            const { signal } = controller;
            const request = { url, method: "POST", body, timeout: 0, signal, onUploadProgress };
            return sendSessionRequest(request, { dispatch, getState, extra });
        });
        if (result.data) {
            extra.haptics.signalSuccess();
        }
        // Without a status, the server may have committed an import whose response was lost.
        if (!result.error?.status) {
            dispatch(api.util.invalidateTags(getAffectedTags(["imports"])));
        }
        return result;
    };

/** Resolves with `{}` or `{ error }`. `onProgress` receives the number of bytes received. */
export const shareExportFile =
    ({ url, params, fileName, controller, onProgress }) =>
    (dispatch, getState, services) =>
        runWithStallTimeout(controller, async (reportProgress) => {
            try {
                await services.files.downloadAndShare({
                    url: buildRequestUrl(services, { url, params }),
                    headers: { Authorization: `Bearer ${getState().session.token}` },
                    fileName,
                    signal: controller.signal,
                    onProgress: (byteCount) => {
                        reportProgress();
                        onProgress(byteCount);
                    },
                });
                return {};
            } catch (error) {
                if (!error.status) {
                    return { error: NETWORK_ERROR };
                }
                // The downloader hides the body. A refetch reveals an ended session or a lost role.
                dispatch(api.util.invalidateTags(["campaigns"]));
                return { error: EXPORT_REFUSED_ERROR };
            }
        });
