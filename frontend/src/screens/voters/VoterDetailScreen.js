import { useDispatch } from "react-redux";
import { api } from "../../api";
import { QueryContent, Screen, ScreenHeader, SkeletonCards } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useVoter } from "../../hooks/useVoter";
import { canLogOutreach } from "../../utils/voters";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import OutreachHistory from "../outreach/OutreachHistory";
import VoterActions from "./VoterActions";
import VoterFields from "./VoterFields";
import VoterHeading from "./VoterHeading";
import VoterMainAction from "./VoterMainAction";
import VoterMenu from "./VoterMenu";

const VoterDetailScreen = ({ route }) => {
    const { voterId, taskId } = route.params;
    const dispatch = useDispatch();
    const { user, isElectionClosed } = useCampaign();
    const query = useVoter(voterId);
    const refreshProps = usePullToRefresh(() => {
        dispatch(api.util.invalidateTags(["outreach"]));
        return query.refetch();
    });

    const voter = query.data;
    const hasMainAction =
        voter &&
        !isElectionClosed(voter.electionId) &&
        (!voter.doNotContactReason || canLogOutreach(voter, user.id));

    return (
        <Screen
            header={
                <ScreenHeader
                    navigationIcon="back"
                    actions={voter ? <VoterMenu voter={voter} /> : null}
                />
            }
            footer={hasMainAction ? <VoterMainAction voter={voter} taskId={taskId} /> : null}
            isScrollable={Boolean(voter)}
            {...refreshProps}
        >
            <QueryContent
                query={query}
                errorTitle="Couldn't load this voter"
                skeleton={<SkeletonCards cardCount={3} />}
            >
                {() => (
                    <>
                        <ClosedElectionNotice electionId={voter.electionId} />
                        <VoterHeading voter={voter} />
                        <VoterActions voter={voter} taskId={taskId} />
                        <VoterFields voter={voter} />
                        <OutreachHistory voter={voter} />
                    </>
                )}
            </QueryContent>
        </Screen>
    );
};

export default VoterDetailScreen;
