import { findBestContact } from "./matches";

test.each([
    ["Ahmadi", { displayName: "Noor Ahmadi", lastName: "Ahmadi" }, "name_phone"],
    ["FERNANDEZ", { displayName: "Lucía Fernández", lastName: "Fernández" }, "name_phone"],
    ["O ROURKE", { displayName: "Siobhan O’Rourke", lastName: "O’Rourke" }, "name_phone"],
    ["Garcia Lopez", { displayName: "Ana Garcia-Lopez", lastName: "Garcia-Lopez" }, "name_phone"],
    ["Baines", { displayName: "Walt Baines (coach)", lastName: "Baines (coach)" }, "name_phone"],
    ["Baines", { displayName: "Walt Baines", lastName: "" }, "name_phone"],
    ["Baines", { displayName: "Coach Walt", lastName: "" }, "phone"],
    ["Lee", { displayName: "Lee Marchetti", lastName: "Marchetti" }, "phone"],
    ["Lee", { displayName: "Lee", lastName: "" }, "phone"],
    ["Clark", { displayName: "Imani Clarke", lastName: "Clarke" }, "phone"],
    ["-", { displayName: "Mom", lastName: "" }, "phone"],
])("voter lastName=%s and contact=%j give confidence=%s", (lastName, contact, expected) => {
    expect(findBestContact({ lastName }, [contact]).confidence).toBe(expected);
});

test("prefers the contact with the voter's last name when several share the number", () => {
    const contacts = [
        { displayName: "Home", lastName: "" },
        { displayName: "Omar Bashir", lastName: "Bashir" },
    ];

    expect(findBestContact({ lastName: "Bashir" }, contacts).displayName).toBe("Omar Bashir");
});

test("returns null when the device stores no contact for the voter", () => {
    expect(findBestContact({ lastName: "Bashir" }, undefined)).toBeNull();
});
