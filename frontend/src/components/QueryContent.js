import ErrorState from "./ErrorState";
import RefreshContext from "./RefreshContext";
import SkeletonList from "./SkeletonList";

/**
 * Selects the skeleton, error, empty state or content of a query. Data takes precedence over an
 * error, so old data stays visible when a refetch fails.
 * @param {object} props
 * @param {{ data?: *, error?: object, refetch: () => void, listProps?: object }} props.query
 * @param {(data: *) => boolean} [props.isEmpty]
 * @param {(data: *) => React.ReactNode} props.children
 */
const QueryContent = ({
    query,
    errorTitle,
    skeleton = <SkeletonList />,
    isEmpty,
    emptyState = null,
    children,
}) => {
    const { data, error, refetch, listProps } = query;

    if (data !== undefined && data !== null) {
        return isEmpty?.(data) ? (
            <RefreshContext value={listProps}>{emptyState}</RefreshContext>
        ) : (
            children(data)
        );
    }
    if (error) {
        return <ErrorState title={errorTitle} error={error} onRetry={refetch} />;
    }
    return skeleton;
};

export default QueryContent;
