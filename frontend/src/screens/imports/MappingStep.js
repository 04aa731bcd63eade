import { useRef, useState } from "react";
import {
    ActionButton,
    FieldError,
    IconCircle,
    ListRow,
    NoticeBanner,
    RowGroup,
    Screen,
    ScreenHeader,
    SectionHeader,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { isFieldMapped } from "../../utils/importFields";
import { formatFileSize } from "../../utils/importFiles";
import { joinDetails } from "../../utils/text";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import FieldList from "./FieldList";
import FileLayoutSection from "./FileLayoutSection";
import SupportScaleQuestion from "./SupportScaleQuestion";
import TransferNotice from "./TransferNotice";

/** The column-mapping preview. `uploadError` is the error of the previous attempt. */
const MappingStep = ({ importType, pickedFile, uploadError, onChangeFile, onSubmit }) => {
    const { title, fields, validatePreview, submitLabel } = importType;
    const { file, preview, setPreview } = pickedFile;
    const { election, isElectionClosed } = useCampaign();
    const scrollRef = useRef(null);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { isSupportScaleReversed: scaleError, ...fieldErrors } = validatePreview(preview);
    const [fieldError] = Object.values(fieldErrors);
    const hasSupportColumn =
        fields.some(({ name }) => name === "supportLevel") &&
        isFieldMapped(preview, "supportLevel");
    const isFileRefused = uploadError?.errorCode === "invalid_file";

    const submitMapping = () => {
        setIsSubmitted(true);
        if (fieldError) {
            scrollRef.current.scrollTo({ y: 0 });
        } else if (scaleError) {
            scrollRef.current.scrollToEnd();
        } else {
            onSubmit();
        }
    };

    const footer = (
        <>
            <TransferNotice
                error={uploadError}
                offlineMessage="Connect to import"
                actionLabel={isFileRefused ? "Change" : "Retry"}
                onPressAction={isFileRefused ? onChangeFile : submitMapping}
            />
            <FieldError message={isSubmitted && fieldError} />
            <ActionButton disabled={isElectionClosed(election.id)} onPress={submitMapping}>
                {submitLabel}
            </ActionButton>
        </>
    );

    return (
        <Screen
            header={<ScreenHeader title={title} navigationIcon="back" />}
            footer={footer}
            scrollRef={scrollRef}
        >
            <ClosedElectionNotice electionId={election.id} />
            <RowGroup>
                <ListRow
                    title={file.name}
                    subtitle={joinDetails([formatFileSize(file.size), `into ${election.name}`])}
                    leading={<IconCircle icon="file-delimited-outline" tone="success" />}
                    trailingAction={
                        <ActionButton
                            variant="text"
                            isCompact
                            aria-label="Change file"
                            onPress={onChangeFile}
                        >
                            Change
                        </ActionButton>
                    }
                />
            </RowGroup>
            <SectionHeader title="Check the columns" />
            {preview.headerRowIndex === null ? (
                <NoticeBanner
                    tone="primary"
                    icon="information-outline"
                    message="No header row was found. Choose each column by its values."
                />
            ) : null}
            <FieldList
                fields={fields}
                preview={preview}
                errors={fieldErrors}
                onChange={setPreview}
            />
            {hasSupportColumn ? (
                <SupportScaleQuestion
                    isReversed={preview.isSupportScaleReversed}
                    errorMessage={isSubmitted && scaleError}
                    onChange={(isSupportScaleReversed) =>
                        setPreview({ ...preview, isSupportScaleReversed })
                    }
                />
            ) : null}
            <FileLayoutSection preview={preview} onChange={setPreview} />
        </Screen>
    );
};

export default MappingStep;
