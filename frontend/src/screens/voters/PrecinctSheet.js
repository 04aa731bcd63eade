import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useListPrecinctsQuery } from "../../api";
import { BottomSheet, OptionSheet, QueryContent, SkeletonList } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { selectIsOnline } from "../../store/device/slice";
import { selectSavedVoters } from "../../store/workingSet/selectors";
import { buildPrecinctOptions, countVotersByPrecinct } from "../../utils/precincts";
import { formatCount } from "../../utils/text";

const TITLE = "Precinct";
const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

/** Chooses among the election's precincts, or offline among those of the saved voters. */
const PrecinctSheet = ({ onDismiss, ...selectionProps }) => {
    const { election } = useCampaign();
    const isOnline = useSelector(selectIsOnline);
    const savedVoters = useSelector((state) => selectSavedVoters(state, election.id));
    const { currentData, error, refetch } = useListPrecinctsQuery({ electionId: election.id });

    const options = useMemo(() => {
        const precincts = isOnline ? currentData?.items : countVotersByPrecinct(savedVoters);
        return precincts && buildPrecinctOptions(precincts);
    }, [isOnline, currentData, savedVoters]);

    if (!options) {
        return (
            <BottomSheet isVisible title={TITLE} onDismiss={onDismiss}>
                <QueryContent
                    query={{ error, refetch }}
                    errorTitle="Couldn't load precincts"
                    skeleton={<SkeletonList rowCount={4} />}
                />
            </BottomSheet>
        );
    }

    return (
        <OptionSheet
            isVisible
            isMultiple
            title={
                currentData?.isTruncated ? `First ${formatCount(options.length)} precincts` : TITLE
            }
            options={options}
            isSearchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
            searchPlaceholder="Find a precinct"
            onDismiss={onDismiss}
            {...selectionProps}
        />
    );
};

export default PrecinctSheet;
