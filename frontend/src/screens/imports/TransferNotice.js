import { useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { selectIsOnline } from "../../store/device/slice";

/** Shows the `error` of a transfer with its action or, while offline, `offlineMessage`. */
const TransferNotice = ({ error, offlineMessage, actionLabel = "Retry", onPressAction }) => {
    const isOnline = useSelector(selectIsOnline);

    if (error) {
        return (
            <NoticeBanner
                tone="error"
                icon="alert-circle-outline"
                message={error.message}
                actionLabel={actionLabel}
                onPressAction={onPressAction}
            />
        );
    }
    return isOnline ? null : <NoticeBanner icon="cloud-off-outline" message={offlineMessage} />;
};

export default TransferNotice;
