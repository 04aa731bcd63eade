import { Fragment } from "react";
import { Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import NoElectionState from "../elections/NoElectionState";

/** Renders `children` only with a selected election, and resets their state when it changes. */
const ElectionGate = ({ children, ...headerProps }) => {
    const { election } = useCampaign();

    return election ? (
        <Fragment key={election.id}>{children}</Fragment>
    ) : (
        <Screen isScrollable={false} header={<ScreenHeader {...headerProps} />}>
            <NoElectionState />
        </Screen>
    );
};

export default ElectionGate;
