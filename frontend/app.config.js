/** Returns KINVASS_SERVER_URL without a trailing slash, and throws unless it is an HTTPS URL. */
const readServerUrl = () => {
    const serverUrl = process.env.KINVASS_SERVER_URL ?? "";
    if (!serverUrl.startsWith("https://") || !URL.canParse(serverUrl)) {
        throw new Error(
            `KINVASS_SERVER_URL="${serverUrl}" is not an https:// URL. ` +
                "Set it to the API's address, such as https://api.example.org.",
        );
    }
    return new URL(serverUrl).href.replace(/\/+$/, "");
};

module.exports = ({ config }) => ({
    ...config,
    extra: { ...config.extra, serverUrl: readServerUrl() },
});
