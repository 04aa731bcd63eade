import { createFakeServices } from "./fakes";
import { createBrowserFiles } from "./fakes/browserFiles";
import { createFakeContacts } from "./fakes/contacts";
import { createFakeLinks } from "./fakes/links";
import { createFakeNetwork } from "./fakes/network";
import { createFakeSecureStorage } from "./fakes/secureStorage";
import { createFakeStorage } from "./fakes/storage";
import demoContacts from "./fixtures/demo_contacts.json";

/** Exposes the localStorage keys that start with `prefix` through the methods of a Map. */
const createLocalStorageMap = (prefix) => ({
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
        Object.keys(localStorage)
            .filter((key) => key.startsWith(prefix))
            .map((key) => key.slice(prefix.length)),
});

const createDemoContacts = () => {
    const contacts = createFakeContacts();
    contacts.setContacts(demoContacts);
    return contacts;
};

const createBrowserNetwork = () => {
    const network = createFakeNetwork();
    network.setConnected(navigator.onLine);
    window.addEventListener("online", () => network.setConnected(true));
    window.addEventListener("offline", () => network.setConnected(false));
    return network;
};

/** Maps the page's path to the initial URL: /join/ABC234 becomes kinvass://join/ABC234. */
const createBrowserLinks = () => {
    const links = createFakeLinks();
    const { pathname, search } = window.location;
    links.setInitialUrl(pathname === "/" ? null : `kinvass://${pathname.slice(1)}${search}`);
    return links;
};

/**
 * Creates the services of the browser preview and of Playwright: the fakes, with a real server
 * connection, real files, a demo address book and storage that survives a reload.
 */
export const createBrowserServices = ({ serverUrl }) =>
    createFakeServices({
        serverUrl,
        httpAdapter: "xhr",
        openSocket: (url) => new WebSocket(url),
        contacts: createDemoContacts(),
        files: createBrowserFiles(),
        links: createBrowserLinks(),
        network: createBrowserNetwork(),
        secureStorage: createFakeSecureStorage(createLocalStorageMap("secureStorage:")),
        storage: createFakeStorage(createLocalStorageMap("storage:")),
    });
