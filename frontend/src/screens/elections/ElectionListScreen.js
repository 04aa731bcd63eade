import { useDispatch } from "react-redux";
import { api } from "../../api";
import {
    FloatingAction,
    IconCircle,
    ListRow,
    RowGroup,
    Screen,
    ScreenHeader,
    StatusBadge,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRefetch } from "../../hooks/useRefetch";
import { electionSelected } from "../../store/campaigns/slice";
import { formatLongDate } from "../../utils/dates";
import { ELECTION_STATUS_OPTIONS, sortElections } from "../../utils/elections";
import { findOption } from "../../utils/options";
import NoElectionState from "./NoElectionState";

const ElectionRow = ({ election, onPress }) => {
    const { label, tone, icon } = findOption(ELECTION_STATUS_OPTIONS, election.status);

    return (
        <ListRow
            title={election.name}
            titleAccessory={<StatusBadge label={label} tone={tone} />}
            subtitle={formatLongDate(election.electionDate)}
            leading={<IconCircle icon={icon} tone={tone} />}
            onPress={onPress}
        />
    );
};

/** A row opens the election's form for a manager, and its voters for a volunteer. */
const ElectionListScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const { campaign, isManager, today } = useCampaign();
    const refreshProps = usePullToRefresh(useRefetch(api.endpoints.listCampaigns));
    const hasElections = campaign.elections.length > 0;

    const openElection = (electionId) => {
        if (isManager) {
            navigation.navigate("ElectionForm", { electionId });
        } else {
            dispatch(electionSelected(electionId));
            navigation.popTo("CampaignTabs", { screen: "VotersTab" });
        }
    };

    return (
        <Screen
            header={
                <ScreenHeader title="Elections" subtitle={campaign.name} navigationIcon="back" />
            }
            floatingAction={
                isManager && hasElections ? (
                    <FloatingAction
                        label="New election"
                        onPress={() => navigation.navigate("ElectionForm")}
                    />
                ) : null
            }
            {...refreshProps}
        >
            {hasElections ? (
                <RowGroup>
                    {sortElections(campaign.elections, today).map((election) => (
                        <ElectionRow
                            key={election.id}
                            election={election}
                            onPress={() => openElection(election.id)}
                        />
                    ))}
                </RowGroup>
            ) : (
                <NoElectionState />
            )}
        </Screen>
    );
};

export default ElectionListScreen;
