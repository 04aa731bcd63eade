import { useState } from "react";
import { useDispatch } from "react-redux";
import { OptionSheet, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { electionSelected } from "../../store/campaigns/slice";
import { formatLongDate } from "../../utils/dates";
import { ELECTION_STATUS_OPTIONS } from "../../utils/elections";
import { findOption } from "../../utils/options";
import { joinDetails } from "../../utils/text";

const createElectionOption = ({ id, name, status, electionDate }) => ({
    value: id,
    label: name,
    description: joinDetails([
        findOption(ELECTION_STATUS_OPTIONS, status).label,
        formatLongDate(electionDate),
    ]),
});

/** A ScreenHeader whose subtitle, by default the election's name, switches the election. */
const ElectionHeader = ({ subtitle, ...headerProps }) => {
    const dispatch = useDispatch();
    const { campaign, election } = useCampaign();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const canSwitch = campaign.elections.length > 1;

    return (
        <>
            <ScreenHeader
                subtitle={subtitle ?? election?.name}
                onPressSubtitle={canSwitch ? () => setIsSheetVisible(true) : undefined}
                {...headerProps}
            />
            <OptionSheet
                isVisible={isSheetVisible}
                title="Switch election"
                options={campaign.elections.map(createElectionOption)}
                selectedValues={[election?.id]}
                onSelect={(electionId) => dispatch(electionSelected(electionId))}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
};

export default ElectionHeader;
