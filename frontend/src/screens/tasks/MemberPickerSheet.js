import { BottomSheet, InitialsAvatar, OptionSheet, QueryContent } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useMembers } from "../../hooks/useMembers";
import { isActiveMember } from "../../utils/members";
import { formatQuantity, joinDetails } from "../../utils/text";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** An OptionSheet of the active members, each with their workload. The values are user IDs. */
const MemberPickerSheet = ({ title, excludedUserId, onDismiss, ...sheetProps }) => {
    const { user } = useCampaign();
    const query = useMembers();

    if (!query.data) {
        return (
            <BottomSheet isVisible title={title} onDismiss={onDismiss}>
                <QueryContent query={query} errorTitle="Couldn't load volunteers" />
            </BottomSheet>
        );
    }

    const options = query.data.items
        .filter((member) => isActiveMember(member) && member.userId !== excludedUserId)
        .map(({ userId, displayName, openTaskCount }) => ({
            value: userId,
            label: displayName,
            description: joinDetails([
                userId === user.id && "You",
                openTaskCount > 0 ? formatQuantity(openTaskCount, "open task") : "No open tasks",
            ]),
            leading: <InitialsAvatar name={displayName} />,
        }));

    return (
        <OptionSheet
            isVisible
            title={title}
            options={options}
            isSearchable={options.length > MAX_OPTIONS_WITHOUT_SEARCH}
            searchPlaceholder="Search volunteers"
            onDismiss={onDismiss}
            {...sheetProps}
        />
    );
};

export default MemberPickerSheet;
