import { yieldToEventLoop } from "../../utils/eventLoop";
import { normalizePhone } from "../../utils/phones";

/** @typedef {{ id: string, displayName: string, lastName: string }} ContactReference */

// A page is parsed and hashed in one task, so its size bounds the time that rendering is blocked.
export const CONTACT_PAGE_SIZE = 200;

const hashContactPhones = (crypto, contact, regionCode) => {
    const phones = contact.phoneNumbers.map((text) => normalizePhone(text, regionCode));
    return Promise.all(
        [...new Set(phones)].filter(Boolean).map((phone) => crypto.hashSha256(phone)),
    );
};

/**
 * Reads the visible contacts, and indexes them by the SHA-256 digest of each usable number.
 * @param {(progress: { readCount: number, totalCount: number }) => void} options.onProgress
 * @returns {Promise<{ contactCount: number, contactsByHash: Map<string, ContactReference[]> }>}
 */
export const indexAddressBook = async ({ contacts, crypto }, { regionCode, onProgress }) => {
    const contactsByHash = new Map();

    const indexContact = async (contact) => {
        const { id, displayName, lastName } = contact;
        for (const hash of await hashContactPhones(crypto, contact, regionCode)) {
            const indexedContacts = contactsByHash.get(hash) ?? [];
            contactsByHash.set(hash, [...indexedContacts, { id, displayName, lastName }]);
        }
    };

    const totalCount = await contacts.countContacts();
    let readCount = 0;
    let page;
    do {
        page = await contacts.readContactPage({ offset: readCount, limit: CONTACT_PAGE_SIZE });
        await Promise.all(page.map(indexContact));
        readCount += page.length;
        onProgress({ readCount, totalCount });
        await yieldToEventLoop();
    } while (page.length === CONTACT_PAGE_SIZE);

    return { contactCount: readCount, contactsByHash };
};
