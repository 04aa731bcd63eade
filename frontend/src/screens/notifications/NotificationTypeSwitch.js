import { useState } from "react";
import { useDispatch } from "react-redux";
import { api } from "../../api";
import { SwitchRow } from "../../components";
import { useServerAction } from "../../hooks/useServerAction";

/** The switch of one notification type. It shows the new value while the request is pending. */
const NotificationTypeSwitch = ({ type, label, isEnabled }) => {
    const dispatch = useDispatch();
    const [requestedValue, setRequestedValue] = useState(isEnabled);
    const [updateSetting, isSaving] = useServerAction(api.endpoints.updateNotificationSetting, {
        offlineMessage: "Connect to change notifications",
        onSuccess: (settings) =>
            dispatch(
                api.util.updateQueryData("getNotificationSettings", undefined, () => settings),
            ),
    });

    const changeValue = (value) => {
        if (!isSaving) {
            setRequestedValue(value);
            updateSetting({ notificationSettingRequest: { type, isEnabled: value } });
        }
    };

    return (
        <SwitchRow
            title={label}
            value={isSaving ? requestedValue : isEnabled}
            onValueChange={changeValue}
        />
    );
};

export default NotificationTypeSwitch;
