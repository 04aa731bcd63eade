import { useNextVoter } from "../../hooks/useNextVoter";
import UpNextCard from "./UpNextCard";

/** The best voter to contact or, if there is none, `emptyState`. */
const UpNextSection = ({ tasks, emptyState = null }) => {
    const { isKnown, suggestion } = useNextVoter();
    if (!suggestion) {
        return isKnown ? emptyState : null;
    }

    const { voter, reason, taskId } = suggestion;
    return (
        <UpNextCard voter={voter} reason={reason} task={tasks?.find(({ id }) => id === taskId)} />
    );
};

export default UpNextSection;
