import { wrongNumberPagesEndpoint } from "../../api/voterPages";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import ReviewList from "./ReviewList";
import WrongNumberCard from "./WrongNumberCard";

const WrongNumbersScreen = () => {
    const { election } = useCampaign();
    const query = usePagedQuery(wrongNumberPagesEndpoint, { electionId: election.id });

    return (
        <ReviewList
            title="Wrong numbers"
            explanation="When a volunteer reports a wrong number, nobody can call or text it until you keep or remove it."
            query={query}
            variant="cards"
            renderItem={(report) => <WrongNumberCard key={report.id} report={report} />}
        />
    );
};

export default WrongNumbersScreen;
