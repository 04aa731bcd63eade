import { useState } from "react";
import {
    EmptyState,
    InitialsAvatar,
    ListRow,
    SearchField,
    SecondaryText,
    VirtualList,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { describeMemberActivity, isSoleManager, searchMembers } from "../../utils/members";
import InviteCard from "./InviteCard";
import MemberSheet from "./MemberSheet";
import RoleBadge from "./RoleBadge";

/** The invite card above a searchable list of `members`. Other props go to VirtualList. */
const MemberDirectory = ({ members, ...listProps }) => {
    const { campaign, user } = useCampaign();
    const [searchText, setSearchText] = useState("");
    const [selectedUserId, setSelectedUserId] = useState(null);
    const selectedMember = members.find(({ userId }) => userId === selectedUserId);
    const isSearchable = members.length > 1 || searchText !== "";

    const renderMember = (member) => (
        <ListRow
            title={member.displayName}
            titleLineCount={2}
            titleAccessory={member.userId === user.id ? <SecondaryText>(you)</SecondaryText> : null}
            subtitle={describeMemberActivity(member, campaign.timeZone)}
            leading={<InitialsAvatar name={member.displayName} />}
            trailing={<RoleBadge role={member.role} status={member.status} />}
            onPress={() => setSelectedUserId(member.userId)}
        />
    );

    return (
        <>
            <VirtualList
                items={searchMembers(members, searchText)}
                getItemKey={({ userId }) => userId}
                renderItem={renderMember}
                header={
                    <>
                        <InviteCard />
                        {isSearchable ? (
                            <SearchField
                                placeholder="Search members"
                                value={searchText}
                                onChangeText={setSearchText}
                            />
                        ) : null}
                    </>
                }
                emptyState={
                    <EmptyState
                        icon="account-search-outline"
                        tone="neutral"
                        title="No members match"
                        message="Check the spelling, or try part of the name."
                        actionLabel="Show all members"
                        onPressAction={() => setSearchText("")}
                    />
                }
                footer={
                    isSearchable ? null : (
                        <EmptyState
                            icon="account-multiple-plus-outline"
                            title="No volunteers yet"
                            message="Share the invite code. People appear here as soon as they join."
                        />
                    )
                }
                {...listProps}
            />
            {selectedMember ? (
                <MemberSheet
                    member={selectedMember}
                    isSoleManager={isSoleManager(members, selectedUserId)}
                    onDismiss={() => setSelectedUserId(null)}
                />
            ) : null}
        </>
    );
};

export default MemberDirectory;
