import { useNavigation } from "@react-navigation/native";
import { ActionButton, Screen, ScreenHeader, StatTile, TileRow } from "../../components";
import { formatSkipReasons } from "../../utils/importIssues";
import { formatCount } from "../../utils/text";
import ImportHeadline from "./ImportHeadline";
import IssueList from "./IssueList";

/** The server's `result`, and the next actions. If no row was used, it leads back to the mapping. */
const ResultStep = ({ importType, result, onEditMapping }) => {
    const navigation = useNavigation();
    const { skippedCount, issues } = result;
    const { headline, tiles } = importType.summarizeResult(result);
    const hasUsedRows = tiles.some((tile) => tile.value > 0);

    const footer = hasUsedRows ? (
        <>
            <ActionButton onPress={() => navigation.popTo("CampaignTabs", { screen: "VotersTab" })}>
                View voters
            </ActionButton>
            <ActionButton
                variant="outlined"
                onPress={() => navigation.replace("TaskForm", importType.taskParams)}
            >
                {importType.taskLabel}
            </ActionButton>
        </>
    ) : (
        <ActionButton onPress={onEditMapping}>Check the columns</ActionButton>
    );

    return (
        <Screen
            header={<ScreenHeader title={importType.title} navigationIcon="close" />}
            footer={footer}
        >
            <ImportHeadline
                icon={hasUsedRows ? "check" : "alert-outline"}
                tone={hasUsedRows ? "success" : "warning"}
                title={`${headline}, skipped ${formatCount(skippedCount)}`}
                message={formatSkipReasons(issues)}
            />
            <TileRow>
                {tiles.map((tile) => (
                    <StatTile key={tile.label} {...tile} />
                ))}
                <StatTile
                    value={skippedCount}
                    label="Skipped"
                    tone={skippedCount > 0 ? "warning" : undefined}
                />
            </TileRow>
            <IssueList issues={issues} />
        </Screen>
    );
};

export default ResultStep;
