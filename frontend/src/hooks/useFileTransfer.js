import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

/**
 * Runs a thunk of api/fileTransfers, one at a time. Unmounting cancels it.
 * `byteCount` is the progress of a running transfer; `data` and `error` are the last one's result.
 */
export const useFileTransfer = (createThunk) => {
    const dispatch = useDispatch();
    const controllerRef = useRef(null);
    const [state, setState] = useState({});

    useEffect(() => () => controllerRef.current?.abort(), []);

    const startTransfer = async (request) => {
        if (controllerRef.current) {
            return;
        }
        const controller = new AbortController();
        const isCurrent = () => controllerRef.current === controller;
        const onProgress = (byteCount) => isCurrent() && setState({ isRunning: true, byteCount });
        controllerRef.current = controller;
        onProgress(0);
        const result = await dispatch(createThunk({ ...request, controller, onProgress }));
        if (isCurrent()) {
            controllerRef.current = null;
            setState(result);
        }
    };

    /** Cancels a running transfer, and clears the result of a finished one. */
    const resetTransfer = () => {
        controllerRef.current?.abort();
        controllerRef.current = null;
        setState({});
    };

    return { isRunning: false, ...state, startTransfer, resetTransfer };
};
