import { StatTile, TileRow } from "../../components";
import { SUPPORTER_LEVELS } from "../../utils/voters";
import { useElectionNavigation } from "./useElectionNavigation";

const VOTER_TILES = [
    { countName: "voterCount", title: "Voters", voterFilter: {} },
    { countName: "claimedCount", title: "Claimed", voterFilter: { claimStatus: "claimed" } },
    {
        countName: "supporterCount",
        title: "Supporters",
        tone: "success",
        voterFilter: { supportLevel: SUPPORTER_LEVELS },
    },
];
const TASK_TILES = [
    { countName: "openTaskCount", title: "Open tasks", statusFilter: "unfinished" },
    { countName: "overdueTaskCount", title: "Overdue", tone: "error", statusFilter: "overdue" },
    { countName: "doneTaskCount", title: "Done", statusFilter: "done" },
];

/** Without `counts`, the tiles show zeros and open nothing. */
const ElectionTiles = ({ counts }) => {
    const { openScreen } = useElectionNavigation(counts?.electionId);

    const renderTiles = (tiles, screenName) =>
        tiles.map(({ countName, tone, ...params }) => {
            const count = counts?.[countName] ?? 0;
            return (
                <StatTile
                    key={countName}
                    value={count}
                    label={params.title}
                    tone={count > 0 ? tone : undefined}
                    onPress={counts && (() => openScreen(screenName, params))}
                />
            );
        });

    return (
        <>
            <TileRow>{renderTiles(VOTER_TILES, "VoterResults")}</TileRow>
            <TileRow>{renderTiles(TASK_TILES, "TaskResults")}</TileRow>
        </>
    );
};

export default ElectionTiles;
