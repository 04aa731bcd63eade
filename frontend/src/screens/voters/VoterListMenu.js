import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { OverflowMenu } from "../../components";
import { useBulkAction } from "../../hooks/useBulkAction";
import { useCampaign } from "../../hooks/useCampaign";
import { MIN_TOUCH_SIZE } from "../../theme";
import BulkActionSheet from "./BulkActionSheet";

/** A manager's actions on the voters of `voterFilter`, followed by `extraItems`. */
const VoterListMenu = ({ voterFilter, hasVoters, extraItems = [] }) => {
    const navigation = useNavigation();
    const { election, isElectionClosed } = useCampaign();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const [startBulkAction, isRunning] = useBulkAction(voterFilter);
    const canChangeVoters = hasVoters && !isElectionClosed(election.id);

    const selectBulkAction = (action) => {
        setIsSheetVisible(false);
        startBulkAction(action);
    };

    if (isRunning) {
        return <ActivityIndicator aria-label="Changing voters" style={styles.spinner} />;
    }

    return (
        <>
            <OverflowMenu
                title="Manage voters"
                items={[
                    canChangeVoters && {
                        title: "Create a task from this list",
                        icon: "clipboard-plus-outline",
                        onPress: () => navigation.navigate("TaskForm", { voterFilter }),
                    },
                    canChangeVoters && {
                        title: "Change everyone in this list",
                        icon: "playlist-edit",
                        onPress: () => setIsSheetVisible(true),
                    },
                    hasVoters && {
                        title: "Export this list",
                        icon: "export-variant",
                        onPress: () => navigation.navigate("Export", { voterFilter }),
                    },
                    ...extraItems,
                ]}
            />
            <BulkActionSheet
                isVisible={isSheetVisible}
                title="Change everyone in this list"
                voterFilter={voterFilter}
                onSelect={selectBulkAction}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    spinner: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
});

export default VoterListMenu;
