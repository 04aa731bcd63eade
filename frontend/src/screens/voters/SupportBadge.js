import { StatusBadge } from "../../components";
import { findOption } from "../../utils/options";
import { SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";

/** The label of `supportLevel`, or nothing if it is unknown. */
const SupportBadge = ({ supportLevel, hasNumber = false }) => {
    const option = findOption(SUPPORT_LEVEL_OPTIONS, supportLevel);

    return option ? (
        <StatusBadge
            label={hasNumber ? `${supportLevel} · ${option.label}` : option.label}
            tone={option.tone}
        />
    ) : null;
};

export default SupportBadge;
