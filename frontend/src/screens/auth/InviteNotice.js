import { useSelector } from "react-redux";
import { NoticeBanner } from "../../components";
import { selectPendingDestination } from "../../store/destination/slice";

/** Tells a signed-out user who opened an invite link that the invite is kept. */
const InviteNotice = () => {
    const destination = useSelector(selectPendingDestination);

    return destination?.name === "JoinCampaign" ? (
        <NoticeBanner
            tone="primary"
            icon="account-multiple-plus-outline"
            message="You've been invited to a campaign. You can join as soon as you're signed in."
        />
    ) : null;
};

export default InviteNotice;
