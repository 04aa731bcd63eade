/**
 * Fake of services/contacts.js. Initially the address book is empty, the permission is
 * "undetermined" and a request grants it.
 */
export const createFakeContacts = () => {
    let permission = "undetermined";
    let requestResult = "granted";
    let addressBook = [];

    const assertReadPermission = () => {
        if (permission !== "granted" && permission !== "limited") {
            throw new Error(`Contacts cannot be read with permission=${permission}`);
        }
    };

    const contacts = {
        getPermission: async () => permission,
        requestPermission: async () => {
            contacts.permissionRequestCount += 1;
            // iOS shows the prompt once; later requests return the stored decision.
            if (permission === "undetermined") {
                permission = requestResult;
            }
            return permission;
        },
        countContacts: async () => {
            assertReadPermission();
            return addressBook.length;
        },
        readContactPage: async ({ offset, limit }) => {
            assertReadPermission();
            contacts.pageRequests.push({ offset, limit });
            return addressBook.slice(offset, offset + limit);
        },
        presentAccessPicker: async () => {
            contacts.accessPickerOpenCount += 1;
        },

        pageRequests: [],
        permissionRequestCount: 0,
        accessPickerOpenCount: 0,
        setPermission: (value) => {
            permission = value;
        },
        setRequestResult: (value) => {
            requestResult = value;
        },
        setContacts: (value) => {
            addressBook = value;
        },
    };
    return contacts;
};
