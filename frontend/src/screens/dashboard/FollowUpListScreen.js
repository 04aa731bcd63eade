import { useDispatch } from "react-redux";
import {
    EmptyState,
    InitialsAvatar,
    ListRow,
    Screen,
    ScreenHeader,
    StatusBadge,
    VirtualList,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useFollowUps } from "../../hooks/useFollowUps";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { refreshWorkingSet } from "../../store/workingSet/thunks";
import { formatRelativeDate } from "../../utils/dates";
import { isFollowUpDue } from "../../utils/nextVoter";
import { formatAddress, formatVoterName } from "../../utils/voters";

const FollowUpListScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const { today } = useCampaign();
    const voters = useFollowUps();
    const refreshProps = usePullToRefresh(() => dispatch(refreshWorkingSet()));

    const renderVoter = (voter) => (
        <ListRow
            title={formatVoterName(voter)}
            titleLineCount={3}
            subtitle={voter.latestEntry?.note || formatAddress(voter)}
            subtitleLineCount={2}
            leading={<InitialsAvatar name={formatVoterName(voter)} tone="primary" />}
            trailing={
                <StatusBadge
                    label={`Due ${formatRelativeDate(voter.followUpDate, today)}`}
                    tone={isFollowUpDue(voter, today) ? "warning" : "neutral"}
                />
            }
            onPress={() => navigation.navigate("VoterDetail", { voterId: voter.id })}
        />
    );

    return (
        <Screen
            header={<ScreenHeader title="Follow-ups" navigationIcon="back" />}
            isScrollable={false}
        >
            {voters.length > 0 ? (
                <VirtualList items={voters} renderItem={renderVoter} {...refreshProps} />
            ) : (
                <EmptyState
                    icon="calendar-check-outline"
                    tone="success"
                    title="No follow-ups"
                    message="Pick a follow-up date when you log outreach, and we'll remind you."
                    actionLabel="Browse voters"
                    onPressAction={() => navigation.popTo("CampaignTabs", { screen: "VotersTab" })}
                />
            )}
        </Screen>
    );
};

export default FollowUpListScreen;
