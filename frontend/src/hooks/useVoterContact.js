import { useNavigation } from "@react-navigation/native";
import { getContactRestriction } from "../utils/contactRestrictions";
import { showErrorToast } from "../utils/toasts";
import { useServices } from "./useServices";

const CALL_ERROR = { errorCode: "call_not_started", message: "The call wasn't started." };
const TEXT_ERROR = { errorCode: "text_unavailable", message: "This phone can't send texts." };

/** Calls or texts `voter` through the phone's own apps. The user returns to Log outreach. */
export const useVoterContact = (voter, { taskId } = {}) => {
    const navigation = useNavigation();
    const { phone } = useServices();
    const restrictionMessage = getContactRestriction(voter);
    const isPhoneUsable = Boolean(voter.phoneE164) && !restrictionMessage;

    const openOutreachForm = (method) =>
        navigation.navigate("LogOutreach", { voterId: voter.id, taskId, method });

    const startCall = async () => {
        if (!isPhoneUsable) {
            return;
        }
        try {
            await phone.startCall(voter.phoneE164);
            // No event marks the end of a call on iOS, so the form opens now, behind the dialer.
            openOutreachForm("call");
        } catch {
            showErrorToast(CALL_ERROR, startCall);
        }
    };

    const startText = async () => {
        if (!isPhoneUsable) {
            return;
        }
        try {
            if ((await phone.composeText({ phoneE164: voter.phoneE164 })) !== "cancelled") {
                openOutreachForm("text");
            }
        } catch {
            showErrorToast(TEXT_ERROR, startText);
        }
    };

    return { restrictionMessage, isPhoneUsable, startCall, startText };
};
