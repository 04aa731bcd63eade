import {
    ActionButton,
    IconCircle,
    ListRow,
    NoticeBanner,
    RowGroup,
    Screen,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import ElectionHeader from "../elections/ElectionHeader";
import NoElectionState from "../elections/NoElectionState";
import ImportHeadline from "./ImportHeadline";

/** Explains an import and opens the file picker. */
const FileStep = ({ title, introduction, pickedFile }) => {
    const { election, isElectionClosed } = useCampaign();
    const { problem, isPicking, pickFile } = pickedFile;
    const { facts, ...headline } = introduction;
    const header = <ElectionHeader title={title} navigationIcon="back" />;

    if (!election) {
        return (
            <Screen header={header} isScrollable={false}>
                <NoElectionState />
            </Screen>
        );
    }

    const footer = (
        <>
            {problem ? (
                <NoticeBanner tone="error" icon="file-alert-outline" message={problem} />
            ) : null}
            <ActionButton
                icon="folder-open-outline"
                isLoading={isPicking}
                disabled={isElectionClosed(election.id)}
                onPress={pickFile}
            >
                {problem ? "Choose another file" : "Choose a file"}
            </ActionButton>
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <ClosedElectionNotice electionId={election.id} />
            <ImportHeadline {...headline} />
            <RowGroup>
                {facts.map(({ icon, ...fact }) => (
                    <ListRow key={icon} leading={<IconCircle icon={icon} />} {...fact} />
                ))}
            </RowGroup>
        </Screen>
    );
};

export default FileStep;
