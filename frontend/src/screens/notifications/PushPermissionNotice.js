import { useDispatch, useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { useServices } from "../../hooks/useServices";
import { selectPushPermission } from "../../store/notifications/slice";
import { registerForPush } from "../../store/notifications/thunks";

/** Says that the phone shows no alerts, and offers the prompt or the system settings. */
const PushPermissionNotice = () => {
    const dispatch = useDispatch();
    const { links } = useServices();
    const permission = useSelector(selectPushPermission);
    if (permission === null || permission === "granted") {
        return null;
    }

    const canPrompt = permission === "undetermined";
    return (
        <NoticeBanner
            tone="neutral"
            icon="bell-off-outline"
            message="Alerts are off, so notifications only appear in the app."
            actionLabel={canPrompt ? "Turn on" : "Phone settings"}
            onPressAction={() => (canPrompt ? dispatch(registerForPush()) : links.openSettings())}
        />
    );
};

export default PushPermissionNotice;
