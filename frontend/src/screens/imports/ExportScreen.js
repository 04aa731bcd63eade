import { Screen } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import ElectionHeader from "../elections/ElectionHeader";
import NoElectionState from "../elections/NoElectionState";
import ExportForm from "./ExportForm";

const ExportScreen = ({ route }) => {
    const { election } = useCampaign();
    const header = <ElectionHeader title="Export" navigationIcon="back" />;

    return election ? (
        <ExportForm header={header} voterFilter={route.params?.voterFilter ?? {}} />
    ) : (
        <Screen header={header} isScrollable={false}>
            <NoElectionState />
        </Screen>
    );
};

export default ExportScreen;
