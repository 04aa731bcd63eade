/** These statements describe the code's behavior. Update them when that behavior changes. */
export const PRIVACY_DOCUMENT = {
    title: "Privacy",
    headline: "Your contacts stay on your phone",
    summary:
        "Kinvass uses your information only to run your campaign's outreach. It has no ads and no analytics, and it never asks for your location.",
    sections: [
        {
            icon: "account-outline",
            title: "Your account",
            paragraphs: [
                "The server stores your name, your e-mail address and a scrambled form of your password. It also keeps your notifications, your notification choices and a record of each phone you're signed in on, with its notification token.",
                "Your e-mail address is used to sign you in and to send a reset code when you ask for one. Your network address is used to limit failed attempts, and can appear in the server's logs.",
            ],
        },
        {
            icon: "account-group-outline",
            title: "What your campaign sees",
            paragraphs: [
                "Members of a campaign can see its voter list, who has claimed each voter, and the outreach logged for them, including your name and your notes.",
                "Managers also see your membership, your task progress and your totals. They can export the voter list and the outreach log.",
            ],
        },
        {
            icon: "account-heart-outline",
            title: "Contact matching",
            paragraphs: [
                "Matching is off until you turn it on, and is used only for voter matching and campaign outreach. Your contacts' names and phone numbers are read on your phone, and only a coded version (a hash) of each number is sent.",
                "A hash can be turned back into its number, so we treat it as just as private. The server compares it with the voter list and doesn't store or log it.",
                "The server keeps only which voters matched and whether you confirmed or dismissed them. Only you see your matches. Confirming one claims the voter, which your team can see. “Remove synced data” deletes your matches.",
            ],
        },
        {
            icon: "cellphone-lock",
            title: "On your phone",
            paragraphs: [
                "So that you can work without a signal, the app saves your tasks, your notifications and the voters you're working with. Signing out erases them. Outreach that hasn't been sent yet is kept until you sign in again.",
                "If you turn on the lock, your phone checks your face or fingerprint. Kinvass learns only whether it matched.",
            ],
        },
        {
            icon: "card-account-details-outline",
            title: "Voter information",
            paragraphs: [
                "Each campaign supplies its own voter list and is responsible for it. Other campaigns can't see it. A voter who wants to be left alone can be marked “Do not contact” by any member.",
                "Calls and texts go through your phone's own apps and from your own number. Kinvass doesn't record calls or read messages.",
            ],
        },
        {
            icon: "delete-outline",
            title: "Deleting your account",
            paragraphs: [
                "You can delete your account in Settings. That removes your sign-in, memberships, matches and notification tokens, and releases your claims.",
                "The outreach you logged, notes included, stays with the campaign and shows “Deleted volunteer” instead of your name. For any other request about your data, ask your campaign's manager.",
            ],
        },
    ],
};
