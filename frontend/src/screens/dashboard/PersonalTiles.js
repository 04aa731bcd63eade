import { useNavigation } from "@react-navigation/native";
import { StatTile, TileRow } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";

/** Claims and matches are those of the selected election, like the lists that they open. */
const PersonalTiles = ({ counts }) => {
    const navigation = useNavigation();
    const { election } = useCampaign();
    const matchCount = counts.suggestedMatchCountByElectionId[election.id] ?? 0;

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
                value={matchCount}
                label="Matches to review"
                tone={matchCount > 0 ? "secondary" : undefined}
                onPress={() => navigation.navigate("MatchesTab", { status: "suggested" })}
            />
            <StatTile
                value={counts.weekOutreachCount}
                label="Outreach this week"
                tone={counts.weekOutreachCount > 0 ? "success" : undefined}
                onPress={() => navigation.navigate("MyActivity", { since: counts.weekStartDate })}
            />
        </TileRow>
    );
};

export default PersonalTiles;
