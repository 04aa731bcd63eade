import { useMemo, useState } from "react";
import { EmptyState, Screen } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useVoterList } from "../../hooks/useVoterList";
import { updateVoterFilter } from "../../utils/voterFilter";
import NoMatchingVotersState from "./NoMatchingVotersState";
import VoterCountHeader from "./VoterCountHeader";
import VoterList from "./VoterList";
import VoterListMenu from "./VoterListMenu";
import VoterSearchField from "./VoterSearchField";

/** Lists the voters behind a figure, such as a dashboard tile. */
const VoterResultsScreen = ({ navigation, route }) => {
    const { title, voterFilter: routeFilter } = route.params;
    const { isManager } = useCampaign();
    const [search, setSearch] = useState(routeFilter?.search ?? "");
    const voterFilter = useMemo(
        () => updateVoterFilter(routeFilter, { search }),
        [routeFilter, search],
    );
    const query = useVoterList(voterFilter);

    const menu = <VoterListMenu voterFilter={voterFilter} hasVoters={query.data?.totalCount > 0} />;
    const emptyState = search ? (
        <NoMatchingVotersState
            isSaved={query.isSaved}
            actionLabel="Show the whole list"
            onPressAction={() => setSearch("")}
        />
    ) : (
        <EmptyState
            icon="account-multiple-outline"
            title="No voters here yet"
            message="Voters appear in this list as they are claimed and contacted."
            actionLabel="Browse voters"
            onPressAction={() => navigation.popTo("CampaignTabs", { screen: "VotersTab" })}
        />
    );

    return (
        <Screen
            isScrollable={false}
            header={
                <VoterCountHeader
                    title={title}
                    navigationIcon="back"
                    query={query}
                    actions={isManager ? menu : null}
                />
            }
        >
            <VoterSearchField search={search} onChange={setSearch} />
            <VoterList query={query} voterFilter={voterFilter} emptyState={emptyState} />
        </Screen>
    );
};

export default VoterResultsScreen;
