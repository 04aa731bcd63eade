import { useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { selectWorkingSetStatus } from "../../store/workingSet/selectors";
import { formatTimestamp } from "../../utils/dates";
import { formatQuantity } from "../../utils/text";

/** Says that a list holds only the voters on the phone, and when they were saved. */
const SavedVotersNotice = ({ onRetry }) => {
    const { savedAt, omittedVoterCount } = useSelector(selectWorkingSetStatus);
    const sentences = [
        savedAt ? `Showing voters saved ${formatTimestamp(savedAt)}.` : "Showing saved voters.",
        omittedVoterCount > 0 &&
            `${formatQuantity(omittedVoterCount, "more voter")} didn't fit on this phone.`,
    ];

    return (
        <NoticeBanner
            tone="neutral"
            message={sentences.filter(Boolean).join(" ")}
            actionLabel="Retry"
            onPressAction={() => onRetry()}
        />
    );
};

export default SavedVotersNotice;
