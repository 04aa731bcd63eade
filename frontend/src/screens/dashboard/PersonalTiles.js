import { useNavigation } from "@react-navigation/native";
import { StatTile, TileRow } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** Claims and matches are those of the selected election, like the lists that they open. */
const PersonalTiles = ({ counts }) => {
    const navigation = useNavigation();
    const { election } = useCampaign();

    return (
        <TileRow>
            <StatTile
                value={counts.openTaskCount}
                label="Open tasks"
                onPress={() => navigation.navigate("MyOpenTasks")}
            />
            <StatTile
                value={counts.claimCountByElectionId[election.id] ?? 0}
                label="Claimed voters"
                onPress={() =>
                    navigation.navigate("VoterResults", {
                        title: "Claimed voters",
                        voterFilter: { claimStatus: "mine" },
                    })
                }
            />
            <StatTile
                value={counts.suggestedMatchCountByElectionId[election.id] ?? 0}
                label="Matches to review"
                tone="secondary"
                onPress={() => navigation.navigate("MatchesTab", { status: "suggested" })}
            />
            <StatTile
                value={counts.weekOutreachCount}
                label="Outreach this week"
                tone="success"
                onPress={() => navigation.navigate("MyActivity", { since: counts.weekStartDate })}
            />
        </TileRow>
    );
};

export default PersonalTiles;
