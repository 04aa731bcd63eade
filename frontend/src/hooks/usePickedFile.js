import { useEffect, useState } from "react";
import { createCsvPreview } from "../utils/csvPreview";
import { findFileProblem } from "../utils/importFiles";
import { useServices } from "./useServices";

const PICKER_ERROR_MESSAGE = "That file couldn't be opened. Save it to this phone and try again.";

/** Holds the file to import and its editable preview. A refused file sets `problem` instead. */
export const usePickedFile = () => {
    const { files } = useServices();
    const [{ file, preview, problem }, setSelection] = useState({});
    const [isPicking, setIsPicking] = useState(false);

    // The picker's cached copy holds voter data.
    useEffect(() => () => file?.release(), [file]);

    const selectFile = (nextFile) => {
        const nextPreview = createCsvPreview(nextFile.headBytes);
        const nextProblem = findFileProblem(nextFile.size, nextPreview);
        if (nextProblem) {
            nextFile.release();
            setSelection({ problem: nextProblem });
        } else {
            setSelection({ file: nextFile, preview: nextPreview });
        }
    };

    const pickFile = async () => {
        setIsPicking(true);
        try {
            const nextFile = await files.pickFile();
            if (nextFile) {
                selectFile(nextFile);
            }
        } catch {
            setSelection({ problem: PICKER_ERROR_MESSAGE });
        } finally {
            setIsPicking(false);
        }
    };

    const setPreview = (nextPreview) => setSelection({ file, preview: nextPreview });

    return { file, preview, problem, isPicking, pickFile, setPreview };
};
