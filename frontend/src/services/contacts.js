import {
    Contact,
    ContactField,
    ContactsSortOrder,
    getPermissionsAsync,
    requestPermissionsAsync,
} from "expo-contacts";

/** @typedef {"granted" | "limited" | "denied" | "undetermined"} ContactPermission */

/**
 * @typedef {object} DeviceContact
 * @property {string} id Valid on this device only.
 * @property {string} displayName The name, else the company, else the first number, else "".
 * @property {string} lastName "" when the contact has none.
 * @property {string[]} phoneNumbers Free text, as the user typed it. It can be empty.
 */

const CONTACT_FIELDS = [
    ContactField.FULL_NAME,
    ContactField.FAMILY_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
];

const convertPermission = ({ status, accessPrivileges }) =>
    accessPrivileges === "limited" ? "limited" : status;

const convertContact = ({ id, fullName, familyName, company, phones }) => {
    const phoneNumbers = (phones ?? []).map((phone) => phone.number).filter(Boolean);
    return {
        id,
        displayName: fullName || company || phoneNumbers[0] || "",
        lastName: familyName ?? "",
        phoneNumbers,
    };
};

/** Read-only access to the address book. Reads reject without the permission. */
export const contacts = {
    /** @returns {Promise<ContactPermission>} "limited" exists on iOS 18 and later only. */
    getPermission: async () => convertPermission(await getPermissionsAsync()),

    /**
     * Shows the system prompt where the system still allows one. Android allows a second prompt
     * after "denied", so call this again before sending the user to the settings.
     *
     * @returns {Promise<ContactPermission>}
     */
    requestPermission: async () => convertPermission(await requestPermissionsAsync()),

    /** @returns {Promise<number>} A total for progress. A short page marks the end of the list. */
    countContacts: () => Contact.getCount(),

    /**
     * @param {{ offset: number, limit: number }} page Keep `limit` at 900 or less: Android binds
     *     one SQLite variable per contact, and allows 999 before Android 12.
     * @returns {Promise<DeviceContact[]>} Includes contacts without numbers, so only the last page
     *     is shorter than `limit`.
     */
    readContactPage: async ({ offset, limit }) => {
        const contactDetails = await Contact.getAllDetails(CONTACT_FIELDS, {
            offset,
            limit,
            // Without sortOrder, Android's query has no ORDER BY and pages could overlap.
            sortOrder: ContactsSortOrder.GivenName,
        });
        return contactDetails.map(convertContact);
    },

    /** Lets the user share more contacts, and resolves when the picker closes. "limited" only. */
    presentAccessPicker: async () => {
        await Contact.presentAccessPicker();
    },
};
