import AttentionRows from "./AttentionRows";
import ElectionHero from "./ElectionHero";
import ElectionTiles from "./ElectionTiles";
import SupportBreakdown from "./SupportBreakdown";

/**
 * @param {object} props
 * @param {import("../../api/generated/schema").components["schemas"]["ElectionCounts"]} props.counts
 */
const ElectionOverview = ({ election, counts }) => (
    <>
        <ElectionHero election={election} counts={counts} />
        <ElectionTiles counts={counts} />
        <AttentionRows counts={counts} />
        <SupportBreakdown counts={counts} />
    </>
);

export default ElectionOverview;
