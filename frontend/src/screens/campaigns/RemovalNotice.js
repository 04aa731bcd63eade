import { useDispatch } from "react-redux";
import { HeaderAction, IconCircle, ListRow, RowGroup } from "../../components";
import { removalNoticeDismissed } from "../../store/campaigns/slice";

const RemovalNotice = ({ campaign }) => {
    const dispatch = useDispatch();

    return (
        <RowGroup role="alert">
            <ListRow
                title={campaign.name}
                subtitle="You were removed from this campaign"
                leading={<IconCircle icon="account-off-outline" tone="warning" size={48} />}
                trailingAction={
                    <HeaderAction
                        icon="close"
                        label="Dismiss notice"
                        size={20}
                        onPress={() => dispatch(removalNoticeDismissed(campaign.id))}
                    />
                }
            />
        </RowGroup>
    );
};

export default RemovalNotice;
