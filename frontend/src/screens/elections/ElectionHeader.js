import { useState } from "react";
import { useDispatch } from "react-redux";
import { ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { electionSelected } from "../../store/campaigns/slice";
import ElectionSheet from "./ElectionSheet";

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
            <ElectionSheet
                isVisible={isSheetVisible}
                title="Switch election"
                elections={campaign.elections}
                selectedId={election?.id}
                onSelect={(electionId) => dispatch(electionSelected(electionId))}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
};

export default ElectionHeader;
