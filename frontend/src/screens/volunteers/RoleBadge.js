import { StatusBadge } from "../../components";
import { ROLE_OPTIONS } from "../../utils/members";
import { findOption } from "../../utils/options";

const REMOVED_OPTION = { label: "Removed", tone: "error" };

const RoleBadge = ({ role, status }) => {
    const { label, tone } = status === "removed" ? REMOVED_OPTION : findOption(ROLE_OPTIONS, role);

    return <StatusBadge label={label} tone={tone} />;
};

export default RoleBadge;
