import { ActionButton, Screen } from "../../components";
import SyncExplanation from "./SyncExplanation";
import SyncProgress from "./SyncProgress";

const renderFooter = ({ isRunning, isAccessDenied, openSettings, startSync }) => {
    if (isRunning) {
        return <SyncProgress />;
    }
    if (isAccessDenied) {
        return (
            <>
                <ActionButton icon="cog-outline" onPress={openSettings}>
                    Open settings
                </ActionButton>
                <ActionButton variant="outlined" onPress={startSync}>
                    Try again
                </ActionButton>
            </>
        );
    }
    return (
        <ActionButton icon="sync" onPress={startSync}>
            Sync contacts
        </ActionButton>
    );
};

/**
 * The screen before the first sync.
 * @param {{ header: React.ReactNode, sync: object }} props `sync` is from `useContactSync`.
 */
const SyncIntro = ({ header, sync }) => (
    <Screen header={header} footer={renderFooter(sync)}>
        <SyncExplanation isAccessDenied={sync.isAccessDenied} />
    </Screen>
);

export default SyncIntro;
