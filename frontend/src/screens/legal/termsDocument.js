export const TERMS_DOCUMENT = {
    title: "Terms",
    headline: "Treat voters and their details with care",
    summary: "By creating an account or using Kinvass, you agree to these terms.",
    sections: [
        {
            icon: "account-key-outline",
            title: "Your account",
            paragraphs: [
                "Use a name your team will recognize and an e-mail address you can read. Keep your password and your campaign's invite code private. You're responsible for what's done with your account.",
            ],
        },
        {
            icon: "card-account-details-outline",
            title: "Using voter information",
            paragraphs: [
                "Use voter information only for the campaign that gave you access to it. Don't sell it, publish it or copy it for another purpose.",
                "If you import or export a list, you're responsible for having the right to use it and for following the rules it came with.",
            ],
        },
        {
            icon: "phone-outline",
            title: "Contacting voters",
            paragraphs: [
                "Follow the election, privacy, calling and texting laws where you campaign. Don't harass, threaten or mislead anyone. When someone asks not to be contacted, record it and stop.",
                "Calls and texts use your own phone plan, and your carrier's charges apply.",
            ],
        },
        {
            icon: "note-text-outline",
            title: "What you log",
            paragraphs: [
                "Outreach and notes belong to the campaign, and stay with it after you leave. Keep them accurate and respectful, and leave out anything the campaign doesn't need.",
            ],
        },
        {
            icon: "exit-to-app",
            title: "Leaving",
            paragraphs: [
                "You can leave a campaign or delete your account at any time. A campaign's only manager must first promote someone else or delete the campaign. Managers can remove members.",
            ],
        },
        {
            icon: "scale-balance",
            title: "No guarantees",
            paragraphs: [
                "Kinvass is provided as it is. Voter lists can be out of date, a contact match is only a suggestion, and the service can be interrupted. Nothing in the app is legal advice.",
            ],
        },
    ],
};
