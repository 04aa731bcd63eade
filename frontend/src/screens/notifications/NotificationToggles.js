import { useDispatch, useSelector } from "react-redux";
import { api } from "../../api";
import { FieldLabel, NoticeBanner, RowGroup, SkeletonList, SwitchRow } from "../../components";
import { useSavedQuery } from "../../hooks/useSavedQuery";
import {
    followUpRemindersToggled,
    selectAreFollowUpRemindersEnabled,
} from "../../store/notifications/slice";
import { NOTIFICATION_TYPE_OPTIONS } from "../../utils/notifications";
import NotificationTypeSwitch from "./NotificationTypeSwitch";
import PushPermissionNotice from "./PushPermissionNotice";

const SwitchGroup = () => {
    const dispatch = useDispatch();
    const areFollowUpRemindersEnabled = useSelector(selectAreFollowUpRemindersEnabled);
    const { data: settings, error, refetch } = useSavedQuery(api.endpoints.getNotificationSettings);

    if (!settings && error) {
        return (
            <NoticeBanner
                tone="error"
                icon="alert-circle-outline"
                message="Couldn't load your notification choices."
                actionLabel="Retry"
                onPressAction={() => refetch()}
            />
        );
    }
    if (!settings) {
        return <SkeletonList rowCount={NOTIFICATION_TYPE_OPTIONS.length} />;
    }
    return (
        <RowGroup>
            {NOTIFICATION_TYPE_OPTIONS.map(({ value, label }) => (
                <NotificationTypeSwitch
                    key={value}
                    type={value}
                    label={label}
                    isEnabled={!settings.mutedTypes.includes(value)}
                />
            ))}
            <SwitchRow
                title="Follow-ups due"
                value={areFollowUpRemindersEnabled}
                onValueChange={(value) => dispatch(followUpRemindersToggled(value))}
            />
        </RowGroup>
    );
};

/** The "Notify me about" section of Settings. It needs no selected campaign. */
const NotificationToggles = () => (
    <>
        <FieldLabel role="heading" aria-level={2}>
            Notify me about
        </FieldLabel>
        <PushPermissionNotice />
        <SwitchGroup />
    </>
);

export default NotificationToggles;
