import { StyleSheet } from "react-native";
import { ActionButton, ProgressMeter, Screen, ScreenHeader } from "../../components";
import { formatFileSize } from "../../utils/importFiles";
import ImportHeadline from "./ImportHeadline";

/** Shows the upload's progress. Once the server has the whole file, it cannot be cancelled. */
const UploadStep = ({ title, file, sentByteCount, onCancel }) => {
    const isSent = sentByteCount >= file.size;
    const sentSize = formatFileSize(Math.min(sentByteCount, file.size));

    return (
        <Screen
            header={<ScreenHeader title={title} navigationIcon="back" />}
            contentStyle={styles.content}
        >
            <ImportHeadline
                icon={isSent ? "table-search" : "cloud-upload-outline"}
                title={isSent ? "Checking the rows" : "Sending the file"}
                message={file.name}
            />
            <ProgressMeter
                value={sentByteCount}
                total={file.size}
                label={`${sentSize} of ${formatFileSize(file.size)}`}
                accessibilityLabel="Upload progress"
            />
            {/* Not in the footer, where a double tap on Import would press it. */}
            <ActionButton variant="text" isLoading={isSent} onPress={onCancel}>
                {isSent ? "Almost done" : "Cancel"}
            </ActionButton>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { justifyContent: "center" },
});

export default UploadStep;
