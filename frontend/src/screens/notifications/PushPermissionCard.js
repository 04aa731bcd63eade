import { useDispatch, useSelector } from "react-redux";
import { ActionButton, ButtonRow, IconCircle, ListRow, SurfaceCard } from "../../components";
import {
    permissionCardDismissed,
    selectIsPermissionCardVisible,
} from "../../store/notifications/slice";
import { registerForPush } from "../../store/notifications/thunks";

/** Explains alerts before the system asks for the permission. It is hidden after either answer. */
const PushPermissionCard = () => {
    const dispatch = useDispatch();
    const isVisible = useSelector(selectIsPermissionCardVisible);
    if (!isVisible) {
        return null;
    }

    return (
        <SurfaceCard>
            <ListRow
                isPadded={false}
                leading={<IconCircle icon="bell-ring-outline" />}
                title="Get alerts on this phone"
                subtitle="Hear about new tasks, due dates and follow-ups."
            />
            <ButtonRow>
                <ActionButton
                    variant="outlined"
                    isCompact
                    onPress={() => dispatch(permissionCardDismissed())}
                >
                    Not now
                </ActionButton>
                <ActionButton variant="tonal" isCompact onPress={() => dispatch(registerForPush())}>
                    Turn on alerts
                </ActionButton>
            </ButtonRow>
        </SurfaceCard>
    );
};

export default PushPermissionCard;
