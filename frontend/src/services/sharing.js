import { Share } from "react-native";

export const sharing = {
    /** Opens the share sheet with `message`. It also resolves when the user dismisses the sheet. */
    shareText: async (message) => {
        await Share.share({ message });
    },
};
