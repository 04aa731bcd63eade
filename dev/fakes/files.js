export const HEAD_BYTE_COUNT = 256 * 1024;

/** Fake of services/files.js. `pickFile` reports a cancelled picker until `setNextFile` is called. */
export const createFakeFiles = () => {
    const sharedFiles = [];
    const releasedFileNames = [];
    let nextFile = null;
    let downloadError = null;

    const files = {
        pickFile: async () => {
            if (nextFile === null) {
                return null;
            }
            const { name, bytes, size = bytes.length } = nextFile;
            nextFile = null;
            return {
                name,
                size,
                headBytes: Uint8Array.from(bytes.slice(0, HEAD_BYTE_COUNT)),
                uploadPart: new File([bytes], name, { type: "text/csv" }),
                release: () => {
                    releasedFileNames.push(name);
                },
            };
        },
        downloadAndShare: async ({ url, headers, fileName, signal }) => {
            if (signal?.aborted) {
                throw Object.assign(new Error("The operation was aborted."), {
                    name: "AbortError",
                });
            }
            if (downloadError) {
                throw downloadError;
            }
            sharedFiles.push({ url, headers, fileName });
        },
        clearCache: () => {
            files.cacheClearCount += 1;
        },

        sharedFiles,
        releasedFileNames,
        cacheClearCount: 0,
        /**
         * Sets the result of one `pickFile` call.
         *
         * @param {{ name: string, bytes: Uint8Array, size?: number } | null} file `size` simulates
         *     a large file without allocating it.
         */
        setNextFile: (file) => {
            nextFile = file;
        },
        /** Makes downloads reject with `error`; null restores them. */
        setDownloadError: (error) => {
            downloadError = error;
        },
    };
    return files;
};
