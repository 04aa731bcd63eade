import { useState } from "react";
import { FieldError, IconCircle, ListRow } from "../../components";
import { useMembers } from "../../hooks/useMembers";
import { toggleValue } from "../../utils/options";
import { abbreviateName, formatQuantity } from "../../utils/text";
import MemberPickerSheet from "./MemberPickerSheet";

const AssigneeField = ({ assigneeIds, errorMessage, onChange }) => {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const members = useMembers().data?.items ?? [];
    const hasAssignees = assigneeIds.length > 0;
    const names = members
        .filter((member) => assigneeIds.includes(member.userId))
        .map((member) => abbreviateName(member.displayName));

    return (
        <>
            <ListRow
                title={
                    hasAssignees
                        ? formatQuantity(assigneeIds.length, "volunteer")
                        : "Add volunteers"
                }
                subtitle={hasAssignees ? names.join(", ") : "They'll get a notification"}
                subtitleLineCount={2}
                leading={<IconCircle icon="account-group-outline" />}
                onPress={() => setIsSheetVisible(true)}
            >
                <FieldError message={errorMessage} />
            </ListRow>
            {isSheetVisible ? (
                <MemberPickerSheet
                    isMultiple
                    title="Assign to"
                    selectedValues={assigneeIds}
                    onSelect={(userId) => onChange(toggleValue(assigneeIds, userId))}
                    onDismiss={() => setIsSheetVisible(false)}
                />
            ) : null}
        </>
    );
};

export default AssigneeField;
