import {
    ActionButton,
    BottomSheet,
    FieldError,
    IconCircle,
    ListRow,
    QueryContent,
    RowGroup,
    SkeletonCards,
    SwitchRow,
} from "../../components";
import { formatCount, formatQuantity } from "../../utils/text";
import { describeVoterFilter } from "../../utils/voterFilter";
import VoterFilterBar from "../voters/VoterFilterBar";

/** Edits the filter of `selection`, with a live count of the voters that it selects and excludes. */
const VoterFilterSheet = ({ selection, onDismiss }) => (
    <BottomSheet
        isVisible
        isFullHeight
        title="Filter voters"
        onDismiss={onDismiss}
        footer={<ActionButton onPress={onDismiss}>Use these voters</ActionButton>}
    >
        <VoterFilterBar
            voterFilter={selection.voterFilter}
            onChange={(voterFilter) => selection.setVoters({ voterFilter })}
        />
        <QueryContent
            query={selection.previewQuery}
            errorTitle="Couldn't count voters"
            skeleton={<SkeletonCards cardCount={1} />}
        >
            {({ voterCount, reservedCount, uncontactableCount }) => (
                <RowGroup>
                    <ListRow
                        aria-live="polite"
                        title={`${formatQuantity(voterCount, "voter")} in this task`}
                        subtitle={describeVoterFilter(selection.voterFilter)}
                        leading={
                            <IconCircle icon="account-multiple-check-outline" tone="success" />
                        }
                    >
                        <FieldError message={selection.errorMessage} />
                    </ListRow>
                    {reservedCount > 0 ? (
                        <SwitchRow
                            title={`Leave out ${formatCount(reservedCount)} already taken`}
                            subtitle="Claimed by someone else, or in another open task"
                            leading={<IconCircle icon="account-lock-outline" tone="warning" />}
                            value={!selection.includesReservedVoters}
                            onValueChange={(isExcluded) =>
                                selection.setIncludesReservedVoters(!isExcluded)
                            }
                        />
                    ) : null}
                    {uncontactableCount > 0 ? (
                        <ListRow
                            title={`${formatCount(uncontactableCount)} always left out`}
                            subtitle="Already voted, or marked do not contact"
                            leading={<IconCircle icon="account-cancel-outline" tone="neutral" />}
                        />
                    ) : null}
                </RowGroup>
            )}
        </QueryContent>
    </BottomSheet>
);

export default VoterFilterSheet;
