import { useCampaign } from "../../hooks/useCampaign";
import { formatCount } from "../../utils/text";
import ElectionHeader from "../elections/ElectionHeader";

/** An ElectionHeader with the total of a paged `query`: "12,480 in General election". */
const VoterCountHeader = ({ query: { data, isSaved }, ...headerProps }) => {
    const { election } = useCampaign();
    const subtitle =
        data && `${formatCount(data.totalCount)} ${isSaved ? "saved in" : "in"} ${election.name}`;

    return <ElectionHeader subtitle={subtitle} {...headerProps} />;
};

export default VoterCountHeader;
