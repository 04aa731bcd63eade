import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size In bytes.
 * @property {Uint8Array} headBytes The first 256 KB. It can end inside a row or a character.
 * @property {object} uploadPart The value for `FormData.append`.
 * @property {() => void} release Deletes the cached copy, which invalidates `uploadPart`. It is
 *     idempotent and never throws.
 */

const HEAD_BYTE_COUNT = 256 * 1024;
const CSV_MIME_TYPE = "text/csv";
const EXPORT_DIRECTORY_NAME = "exports";
// expo-document-picker copies files to this cache directory on both platforms.
const PICKER_DIRECTORY_NAME = "DocumentPicker";
const ANDROID_EXPORT_RETENTION_MS = 5 * 60 * 1000;

/** Never throws: a failed cleanup must not replace the result of an import or export. */
const deleteFromCache = (fileOrDirectory) => {
    try {
        if (fileOrDirectory.exists) {
            fileOrDirectory.delete();
        }
    } catch (error) {
        console.warn(`Failed to delete uri=${fileOrDirectory.uri}`, error);
    }
};

// File.slice loads the whole file into memory; a handle reads only the requested bytes.
const readHeadBytes = (file) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
        return handle.readBytes(HEAD_BYTE_COUNT);
    } finally {
        handle.close();
    }
};

/** The status is only in the message: "has status 403" on iOS, "has status: 403" on Android. */
const attachHttpStatus = (error) => {
    const match = /response has status:? (\d{3})/.exec(error.message);
    return match ? Object.assign(error, { status: Number(match[1]) }) : error;
};

/**
 * Opens the system file picker. It accepts every type, because providers label CSV files
 * inconsistently and a filter would disable valid ones.
 *
 * @returns {Promise<PickedFile | null>} null when the user cancels.
 */
const pickFile = async () => {
    const { canceled, assets } = await getDocumentAsync({
        type: "*/*",
        copyToCacheDirectory: true,
    });
    if (canceled) {
        return null;
    }
    const [{ uri, name }] = assets;
    const file = new File(uri);
    try {
        return {
            name,
            size: file.size,
            headBytes: readHeadBytes(file),
            uploadPart: { uri, name, type: CSV_MIME_TYPE },
            release: () => deleteFromCache(file),
        };
    } catch (error) {
        deleteFromCache(file);
        throw error;
    }
};

/**
 * Streams a CSV file to the cache, opens the share sheet and deletes the file. It resolves when the
 * sheet closes, whether or not the user shared the file. The error of a non-2xx response has
 * `status`, and that of an aborted download has the name "AbortError". Android's downloader also
 * rejects after 10 s without data.
 *
 * @param {object} request
 * @param {string} request.url An absolute URL.
 * @param {Record<string, string>} request.headers
 * @param {string} request.fileName The name that the recipient sees.
 * @param {(receivedByteCount: number) => void} [request.onProgress]
 * @param {AbortSignal} [request.signal] It has no effect once the sheet is open.
 */
const downloadAndShare = async ({ url, headers, fileName, onProgress, signal }) => {
    // One directory per export: a delayed deletion must not remove a newer file of the same name.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    try {
        directory.create({ intermediates: true });
        const destination = new File(directory, fileName.replace(/[\\/:*?"<>|#%[\]{}^`]/g, "-"));
        const file = await File.downloadFileAsync(url, destination, {
            headers,
            signal,
            onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
        });
        await shareAsync(file.uri, { mimeType: CSV_MIME_TYPE });
    } catch (error) {
        deleteFromCache(directory);
        throw attachHttpStatus(error);
    }

    if (Platform.OS === "android") {
        // shareAsync can resolve before the receiving app has read the file.
        setTimeout(() => deleteFromCache(directory), ANDROID_EXPORT_RETENTION_MS);
    } else {
        deleteFromCache(directory);
    }
};

/** Deletes every cached export and picked file, as sign-out requires. It never throws. */
const clearCache = () => {
    deleteFromCache(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteFromCache(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
};

/** Creates the service, and deletes the files that a terminated process left in the cache. */
export const createFileService = () => {
    clearCache();
    return { pickFile, downloadAndShare, clearCache };
};
