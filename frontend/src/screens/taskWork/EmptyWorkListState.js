import { useDispatch, useSelector } from "react-redux";
import { EmptyState, ErrorState, SkeletonCards } from "../../components";
import { selectWorkingSetStatus } from "../../store/workingSet/selectors";
import { refreshWorkingSet } from "../../store/workingSet/thunks";

/** Explains why the device has none of a task's voters. */
const EmptyWorkListState = () => {
    const dispatch = useDispatch();
    const { isLoaded, isRefreshing, omittedVoterCount, error } =
        useSelector(selectWorkingSetStatus);

    const downloadVoters = () => dispatch(refreshWorkingSet());

    if (isRefreshing || (!isLoaded && !error)) {
        return <SkeletonCards cardCount={2} />;
    }
    if (error) {
        return (
            <ErrorState
                title="Couldn't download your voters"
                error={error}
                onRetry={downloadVoters}
            />
        );
    }
    return (
        <EmptyState
            icon="account-search-outline"
            title="No voters to contact"
            message={
                omittedVoterCount > 0
                    ? "This task's voters didn't fit on your phone. Finish tasks that are due sooner to make room."
                    : "They may have voted, asked not to be contacted, or been given to someone else."
            }
            actionLabel="Check again"
            onPressAction={downloadVoters}
        />
    );
};

export default EmptyWorkListState;
