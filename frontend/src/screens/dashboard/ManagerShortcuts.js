import { useNavigation } from "@react-navigation/native";
import { ActionButton, ButtonRow } from "../../components";

const SHORTCUTS = [
    { label: "Elections", icon: "calendar", screenName: "ElectionList" },
    { label: "Import", icon: "file-upload-outline", screenName: "Import" },
    { label: "Export", icon: "export-variant", screenName: "Export" },
];

const ManagerShortcuts = () => {
    const navigation = useNavigation();

    return (
        <ButtonRow>
            {SHORTCUTS.map(({ label, icon, screenName }) => (
                <ActionButton
                    key={screenName}
                    variant="tonal"
                    icon={icon}
                    isCompact
                    onPress={() => navigation.navigate(screenName)}
                >
                    {label}
                </ActionButton>
            ))}
        </ButtonRow>
    );
};

export default ManagerShortcuts;
