import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { uploadImportFile } from "../../api/fileTransfers";
import { useCampaign } from "../../hooks/useCampaign";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useFileTransfer } from "../../hooks/useFileTransfer";
import { usePickedFile } from "../../hooks/usePickedFile";
import { buildImportOptions } from "../../utils/importFields";
import FileStep from "./FileStep";
import MappingStep from "./MappingStep";
import ResultStep from "./ResultStep";
import UploadStep from "./UploadStep";

/**
 * The steps that both imports share: file, mapping, upload and result.
 * @param {object} props
 * @param {object} props.importType The route, fields and wording of one import.
 */
const ImportFlow = ({ importType }) => {
    const { title, url, fields, introduction } = importType;
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const { election } = useCampaign();
    const pickedFile = usePickedFile();
    const upload = useFileTransfer(uploadImportFile);
    const { file, preview } = pickedFile;

    usePreventRemove(Boolean(file) && !upload.data, async ({ data: { action } }) => {
        const isConfirmed = await requestConfirmation({
            title: "Leave this import?",
            message: upload.isRunning
                ? "If the whole file has been sent, the import still finishes."
                : "Nothing has been imported yet.",
            confirmLabel: "Leave",
            cancelLabel: "Stay",
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.dispatch(action);
        }
    });

    const startUpload = () => {
        const importOptions = buildImportOptions(preview, fields);
        upload.startTransfer({ url, file, electionId: election.id, importOptions });
    };

    const changeFile = () => {
        upload.resetTransfer();
        pickedFile.pickFile();
    };

    if (!file) {
        return <FileStep title={title} introduction={introduction} pickedFile={pickedFile} />;
    }
    if (upload.isRunning) {
        return (
            <UploadStep
                title={title}
                file={file}
                sentByteCount={upload.byteCount}
                onCancel={upload.resetTransfer}
            />
        );
    }
    if (upload.data) {
        return (
            <ResultStep
                importType={importType}
                result={upload.data}
                onEditMapping={upload.resetTransfer}
            />
        );
    }
    return (
        <MappingStep
            importType={importType}
            pickedFile={pickedFile}
            uploadError={upload.error}
            onChangeFile={changeFile}
            onSubmit={startUpload}
        />
    );
};

export default ImportFlow;
