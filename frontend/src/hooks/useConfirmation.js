import { createContext, useCallback, useContext, useState } from "react";
import { ConfirmDialog } from "../components";

const ConfirmationContext = createContext(null);

/** Renders the dialog that `useConfirmation` opens. */
export const ConfirmationProvider = ({ children }) => {
    const [request, setRequest] = useState(null);

    const requestConfirmation = useCallback(
        (dialogProps) => new Promise((resolve) => setRequest({ dialogProps, resolve })),
        [],
    );

    const closeDialog = (isConfirmed) => {
        setRequest(null);
        request.resolve(isConfirmed);
    };

    return (
        <ConfirmationContext value={requestConfirmation}>
            {children}
            <ConfirmDialog
                {...request?.dialogProps}
                isVisible={request !== null}
                onConfirm={() => closeDialog(true)}
                onDismiss={() => closeDialog(false)}
            />
        </ConfirmationContext>
    );
};

/** @returns {(dialogProps: object) => Promise<boolean>} Takes the props of ConfirmDialog. */
export const useConfirmation = () => useContext(ConfirmationContext);
