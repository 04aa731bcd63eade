import { Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import NoElectionState from "../elections/NoElectionState";
import ElectionMatches from "./ElectionMatches";

/** The volunteers' tab and the stack screen MatchList. The param `status` selects the list. */
const MatchListScreen = ({ navigation, route }) => {
    const { campaign, election } = useCampaign();
    const headerProps = {
        title: "Contact matches",
        navigationIcon: route.name === "MatchList" ? "back" : undefined,
    };

    if (!election) {
        return (
            <Screen header={<ScreenHeader {...headerProps} />} isScrollable={false}>
                <NoElectionState />
            </Screen>
        );
    }

    return (
        <ElectionMatches
            campaign={campaign}
            election={election}
            headerProps={headerProps}
            status={route.params?.status ?? "suggested"}
            onSelectStatus={(status) => navigation.setParams({ status })}
        />
    );
};

export default MatchListScreen;
