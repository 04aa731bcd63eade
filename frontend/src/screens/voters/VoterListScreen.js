import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState, HeaderAction, Screen, TextLink } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useVoterList } from "../../hooks/useVoterList";
import { isVoterFilterEmpty } from "../../utils/voterFilter";
import ElectionGate from "./ElectionGate";
import MoreFiltersSheet from "./MoreFiltersSheet";
import NoMatchingVotersState from "./NoMatchingVotersState";
import VoterCountHeader from "./VoterCountHeader";
import VoterFilterBar from "./VoterFilterBar";
import VoterList from "./VoterList";
import VoterListMenu from "./VoterListMenu";

const TITLE = "Voters";
const MANAGER_LINKS = [
    { title: "Add a voter", icon: "account-plus-outline", screenName: "VoterForm" },
    { title: "Import voters", icon: "file-upload-outline", screenName: "Import" },
    { title: "Import who has voted", icon: "vote-outline", screenName: "VotedImport" },
    { title: "Review stale claims", icon: "clock-alert-outline", screenName: "StaleClaims" },
    { title: "Review wrong numbers", icon: "phone-remove-outline", screenName: "WrongNumbers" },
];

const ElectionVoters = () => {
    const navigation = useNavigation();
    const { election, isManager, isElectionClosed } = useCampaign();
    const [voterFilter, setVoterFilter] = useState({});
    const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
    const query = useVoterList(voterFilter);

    const canAddVoters = isManager && !isElectionClosed(election.id);
    const isElectionEmpty =
        query.isCurrent && query.data?.totalCount === 0 && isVoterFilterEmpty(voterFilter);
    const menuLinks = MANAGER_LINKS.map((link) => ({
        ...link,
        onPress: () => navigation.navigate(link.screenName),
    }));

    const actions = (
        <>
            {isElectionEmpty ? null : (
                <HeaderAction
                    icon="tune-variant"
                    label="More filters"
                    hasBadge={!isVoterFilterEmpty({ ...voterFilter, search: null })}
                    onPress={() => setIsFilterSheetVisible(true)}
                />
            )}
            {isManager ? (
                <VoterListMenu
                    voterFilter={voterFilter}
                    hasVoters={query.data?.totalCount > 0}
                    extraItems={canAddVoters ? menuLinks : []}
                />
            ) : null}
        </>
    );

    return (
        <Screen
            isScrollable={false}
            header={<VoterCountHeader title={TITLE} query={query} actions={actions} />}
        >
            {isElectionEmpty ? (
                <EmptyState
                    icon="account-multiple-plus-outline"
                    title="No voters yet"
                    message={
                        canAddVoters
                            ? "Import your voter list as a CSV file, and your team can start reaching out."
                            : "Voters appear here once a manager imports the list."
                    }
                    actionLabel={canAddVoters ? "Import voters" : undefined}
                    actionVariant="primary"
                    onPressAction={() => navigation.navigate("Import")}
                >
                    {canAddVoters ? (
                        <TextLink onPress={() => navigation.navigate("VoterForm")}>
                            Add one by hand
                        </TextLink>
                    ) : null}
                </EmptyState>
            ) : (
                <>
                    <VoterFilterBar voterFilter={voterFilter} onChange={setVoterFilter} />
                    <VoterList
                        query={query}
                        voterFilter={voterFilter}
                        emptyState={
                            <NoMatchingVotersState
                                isSaved={query.isSaved}
                                actionLabel="Show all voters"
                                onPressAction={() => setVoterFilter({})}
                            />
                        }
                    />
                </>
            )}
            {isFilterSheetVisible ? (
                <MoreFiltersSheet
                    voterFilter={voterFilter}
                    onChange={setVoterFilter}
                    onDismiss={() => setIsFilterSheetVisible(false)}
                />
            ) : null}
        </Screen>
    );
};

const VoterListScreen = () => (
    <ElectionGate title={TITLE}>
        <ElectionVoters />
    </ElectionGate>
);

export default VoterListScreen;
