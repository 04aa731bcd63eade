import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useDispatch } from "react-redux";
import { ListRow } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useUnsentEntryCheck } from "../../hooks/useUnsentEntryCheck";
import { signOut } from "../../store/session/thunks";

const SIGN_OUT_DIALOG = {
    title: "Sign out?",
    message:
        "Saved voters and tasks are removed from this phone. You'll need a connection to sign in again.",
    confirmLabel: "Sign out",
};
const UNSENT_ENTRY_CONSEQUENCE =
    "Unsent outreach stays on this phone, and is sent when you sign in here again.";

const SignOutRow = () => {
    const dispatch = useDispatch();
    const requestConfirmation = useConfirmation();
    const confirmUnsentEntries = useUnsentEntryCheck();
    const [isFlushingQueue, setIsFlushingQueue] = useState(false);

    const confirmSignOut = async () => {
        if (!(await requestConfirmation(SIGN_OUT_DIALOG))) {
            return;
        }
        setIsFlushingQueue(true);
        const isConfirmed = await confirmUnsentEntries({ consequence: UNSENT_ENTRY_CONSEQUENCE });
        setIsFlushingQueue(false);
        if (isConfirmed) {
            dispatch(signOut());
        }
    };

    return (
        <ListRow
            title="Sign out"
            hasChevron={false}
            disabled={isFlushingQueue}
            trailing={isFlushingQueue ? <ActivityIndicator aria-hidden /> : null}
            onPress={confirmSignOut}
        />
    );
};

export default SignOutRow;
