import { HEAD_BYTE_COUNT } from "./files";

/** Resolves with the selected File, or with null when the dialog is cancelled. */
const openFileDialog = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), {
            type: "file",
            hidden: true,
        });
        const closeDialog = () => {
            resolve(input.files[0] ?? null);
            input.remove();
        };
        input.addEventListener("change", closeDialog);
        input.addEventListener("cancel", closeDialog);
        document.body.append(input);
        input.click();
    });

const downloadBlob = async ({ url, headers, onProgress, signal }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
        const { status } = response;
        throw Object.assign(new Error(`Download failed with status=${status}`), { status });
    }
    const chunks = [];
    let receivedByteCount = 0;
    await response.body.pipeTo(
        new WritableStream({
            write: (chunk) => {
                chunks.push(chunk);
                receivedByteCount += chunk.length;
                onProgress?.(receivedByteCount);
            },
        }),
    );
    return new Blob(chunks, { type: "text/csv" });
};

const saveBlob = (blob, fileName) => {
    const objectUrl = URL.createObjectURL(blob);
    Object.assign(document.createElement("a"), { href: objectUrl, download: fileName }).click();
    URL.revokeObjectURL(objectUrl);
};

/** Browser counterpart of services/files.js: the browser's file dialog and download. */
export const createBrowserFiles = () => {
    const sharedFiles = [];

    return {
        pickFile: async () => {
            const file = await openFileDialog();
            if (file === null) {
                return null;
            }
            return {
                name: file.name,
                size: file.size,
                headBytes: new Uint8Array(await file.slice(0, HEAD_BYTE_COUNT).arrayBuffer()),
                uploadPart: file,
                release: () => {},
            };
        },
        downloadAndShare: async ({ url, headers, fileName, onProgress, signal }) => {
            saveBlob(await downloadBlob({ url, headers, onProgress, signal }), fileName);
            sharedFiles.push({ url, headers, fileName });
        },
        clearCache: () => {},

        sharedFiles,
    };
};
