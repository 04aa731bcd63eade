import { useState } from "react";
import { ActionButton, NoticeBanner } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useServices } from "../../hooks/useServices";
import { getContactRestriction } from "../../utils/contactRestrictions";
import { showErrorToast } from "../../utils/toasts";
import { formatPhone } from "../../utils/voters";

const CALL_ERROR = { errorCode: "call_failed", message: "The call didn't start." };
const TEXT_ERROR = { errorCode: "text_failed", message: "This phone can't send texts." };

/** The Call or Text button of a phone task, or the reason why `voter` has none. */
const PhoneAction = ({ voter, taskType, textBody, onTextSent }) => {
    const { phone } = useServices();
    const { campaign } = useCampaign();
    const [isComposing, setIsComposing] = useState(false);
    const { phoneE164 } = voter;
    const restriction = getContactRestriction(voter);

    if (restriction || !phoneE164) {
        return (
            <NoticeBanner icon="phone-off-outline" message={restriction ?? "No phone number."} />
        );
    }

    const startCall = () =>
        phone.startCall(phoneE164).catch(() => showErrorToast(CALL_ERROR, startCall));

    const startText = async () => {
        setIsComposing(true);
        const status = await phone
            .composeText({ phoneE164, body: textBody })
            .catch(() => showErrorToast(TEXT_ERROR, startText));
        setIsComposing(false);
        // Android always reports "unknown", so there the user taps "Text sent".
        if (status === "sent") {
            onTextSent();
        }
    };

    const phoneText = formatPhone(phoneE164, campaign.regionCode);
    return taskType === "calls" ? (
        <ActionButton icon="phone" onPress={startCall}>{`Call ${phoneText}`}</ActionButton>
    ) : (
        <ActionButton
            icon="message-text"
            isLoading={isComposing}
            onPress={startText}
        >{`Text ${phoneText}`}</ActionButton>
    );
};

export default PhoneAction;
