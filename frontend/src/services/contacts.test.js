import { Contact, getPermissionsAsync } from "expo-contacts";
import { contacts } from "./contacts";

jest.mock("expo-contacts", () => ({
    Contact: { getAllDetails: jest.fn() },
    ContactField: {
        FULL_NAME: "fullName",
        FAMILY_NAME: "familyName",
        COMPANY: "company",
        PHONES: "phones",
    },
    ContactsSortOrder: { GivenName: "givenName" },
    getPermissionsAsync: jest.fn(),
}));

const readContact = async (details) => {
    Contact.getAllDetails.mockResolvedValue([{ id: "1", ...details }]);
    const [contact] = await contacts.readContactPage({ offset: 0, limit: 1 });
    return contact;
};

test.each([
    [{ status: "granted", accessPrivileges: "all" }, "granted"],
    [{ status: "granted", accessPrivileges: "limited" }, "limited"],
    [{ status: "granted" }, "granted"],
    [{ status: "denied", accessPrivileges: "none" }, "denied"],
    [{ status: "undetermined" }, "undetermined"],
])("maps permission response %j to %s", async (response, expectedPermission) => {
    getPermissionsAsync.mockResolvedValue(response);

    expect(await contacts.getPermission()).toBe(expectedPermission);
});

test("requests a sorted page of names and numbers", async () => {
    Contact.getAllDetails.mockResolvedValue([]);

    await contacts.readContactPage({ offset: 500, limit: 250 });

    expect(Contact.getAllDetails).toHaveBeenLastCalledWith(
        ["fullName", "familyName", "company", "phones"],
        { offset: 500, limit: 250, sortOrder: "givenName" },
    );
});

test("converts a contact", async () => {
    const contact = await readContact({
        fullName: "Ana Ruiz",
        familyName: "Ruiz",
        phones: [{ id: "2", label: "mobile", number: "(202) 555-0143" }],
    });

    expect(contact).toEqual({
        id: "1",
        displayName: "Ana Ruiz",
        lastName: "Ruiz",
        phoneNumbers: ["(202) 555-0143"],
    });
});

test("omits phone entries without a number", async () => {
    const contact = await readContact({ phones: [{ id: "2" }, { id: "3", number: null }] });

    expect(contact.phoneNumbers).toEqual([]);
});

test("retains a contact whose fields are null", async () => {
    const contact = await readContact({ fullName: null, familyName: null, phones: null });

    expect(contact).toEqual({ id: "1", displayName: "", lastName: "", phoneNumbers: [] });
});

test("uses the company when the name is empty", async () => {
    const contact = await readContact({ fullName: "", company: "Ruiz Bakery" });

    expect(contact.displayName).toBe("Ruiz Bakery");
});
