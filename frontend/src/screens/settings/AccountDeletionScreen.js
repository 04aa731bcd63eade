import { useListSoleManagerCampaignsQuery } from "../../api";
import { isConnectionError } from "../../api/httpClient";
import { QueryContent, Screen, ScreenHeader, SkeletonList } from "../../components";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import AccountDeletionForm from "./AccountDeletionForm";
import SoleManagerNotice from "./SoleManagerNotice";

const HEADER = <ScreenHeader title="Delete account" navigationIcon="back" />;

const AccountDeletionScreen = () => {
    const query = useListSoleManagerCampaignsQuery();
    const refreshProps = usePullToRefresh(query.refetch);

    if (query.data?.items.length === 0) {
        return <AccountDeletionForm header={HEADER} onLastManagerError={query.refetch} />;
    }

    return (
        <Screen header={HEADER} {...refreshProps}>
            <QueryContent
                query={query}
                skeleton={<SkeletonList rowCount={3} />}
                errorTitle={
                    isConnectionError(query.error)
                        ? "Connect to delete your account"
                        : "Couldn't check your campaigns"
                }
            >
                {({ items }) => <SoleManagerNotice campaigns={items} />}
            </QueryContent>
        </Screen>
    );
};

export default AccountDeletionScreen;
