import { useState } from "react";
import { useDispatch } from "react-redux";
import { api } from "../../api";
import { BottomSheet, FieldError, IconCircle, ListRow, StatusBadge } from "../../components";
import { isPhoneTaskType } from "../../utils/tasks";
import { formatCount, formatQuantity } from "../../utils/text";
import { showErrorToast } from "../../utils/toasts";
import { describeVoterFilter } from "../../utils/voterFilter";
import VoterFilterSheet from "./VoterFilterSheet";
import VoterPickerSheet from "./VoterPickerSheet";

const getTitle = ({ voterFilter, voterCount }) => {
    if (voterCount === undefined) {
        return "Voters";
    }
    return voterFilter || voterCount > 0 ? formatQuantity(voterCount, "voter") : "Add voters";
};

const getSubtitle = ({ voterFilter, voterIds, voterCount }) => {
    if (voterFilter) {
        return describeVoterFilter(voterFilter);
    }
    if (voterCount === 0) {
        return "By precinct, by filter or by hand";
    }
    return voterIds ? "Chosen by hand" : "The current list";
};

/** The task form's row for `selection`, the result of `useVoterSelection`. */
const VoterSelectionField = ({ selection, task, taskType }) => {
    const dispatch = useDispatch();
    const [openSheetName, setOpenSheetName] = useState(null);
    const { voterFilter, voterIds, setVoters } = selection;
    const excludedCount = selection.includesReservedVoters
        ? 0
        : selection.previewQuery.data?.reservedCount;

    const closeSheet = () => setOpenSheetName(null);

    const openFilterSheet = () => {
        const defaultFilter = isPhoneTaskType(taskType) ? { hasPhone: true } : {};
        setVoters({ voterFilter: voterFilter ?? defaultFilter });
        setOpenSheetName("filter");
    };

    const fetchCurrentVoterIds = async () => {
        const request = api.endpoints.listTaskVoterIds.initiate(
            { taskId: task.id },
            { subscribe: false, forceRefetch: true },
        );
        return (await dispatch(request).unwrap()).voterIds;
    };

    const openPickerSheet = async () => {
        try {
            setVoters({ voterIds: voterIds ?? (task ? await fetchCurrentVoterIds() : []) });
            setOpenSheetName("picker");
        } catch (error) {
            showErrorToast(error, openPickerSheet);
        }
    };

    const selectAndClose = (newSelection) => {
        setVoters(newSelection);
        closeSheet();
    };

    return (
        <>
            <ListRow
                title={getTitle(selection)}
                subtitle={getSubtitle(selection)}
                leading={<IconCircle icon="map-marker-outline" />}
                onPress={() => setOpenSheetName("source")}
            >
                {excludedCount > 0 ? (
                    <StatusBadge
                        tone="warning"
                        label={`${formatCount(excludedCount)} left out: already taken`}
                    />
                ) : null}
                <FieldError message={selection.errorMessage} />
            </ListRow>
            <BottomSheet
                isVisible={openSheetName === "source"}
                title="Choose voters"
                isPadded={false}
                onDismiss={closeSheet}
            >
                <ListRow
                    title="By precinct or filter"
                    subtitle="For example, supporters who haven't voted"
                    leading={<IconCircle icon="filter-variant" />}
                    onPress={openFilterSheet}
                />
                <ListRow
                    title="By hand"
                    subtitle="Pick people from the voter list"
                    leading={<IconCircle icon="account-check-outline" />}
                    onPress={openPickerSheet}
                />
                {task?.voterCount > 0 && (voterFilter || voterIds) ? (
                    <ListRow
                        title="Keep the current list"
                        leading={<IconCircle icon="undo" tone="neutral" />}
                        hasChevron={false}
                        onPress={() => selectAndClose({})}
                    />
                ) : null}
                {voterFilter || selection.voterCount > 0 ? (
                    <ListRow
                        title="No voters"
                        leading={<IconCircle icon="account-off-outline" tone="neutral" />}
                        hasChevron={false}
                        onPress={() => selectAndClose({ voterIds: [] })}
                    />
                ) : null}
            </BottomSheet>
            {openSheetName === "filter" ? (
                <VoterFilterSheet selection={selection} onDismiss={closeSheet} />
            ) : null}
            {openSheetName === "picker" ? (
                <VoterPickerSheet
                    voterIds={voterIds}
                    onChange={(newVoterIds) => setVoters({ voterIds: newVoterIds })}
                    onDismiss={closeSheet}
                />
            ) : null}
        </>
    );
};

export default VoterSelectionField;
