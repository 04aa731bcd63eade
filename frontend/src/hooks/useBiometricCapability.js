import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectIsInBackground } from "../store/device/slice";
import { useServices } from "./useServices";

/** Returns the device's BiometricCapability, or null while it loads. */
export const useBiometricCapability = () => {
    const { biometrics } = useServices();
    const isInBackground = useSelector(selectIsInBackground);
    const [capability, setCapability] = useState(null);

    // Read it on each return to the foreground: the user may have enrolled in the system settings.
    useEffect(() => {
        if (!isInBackground) {
            biometrics.getCapability().then(setCapability);
        }
    }, [biometrics, isInBackground]);

    return capability;
};
