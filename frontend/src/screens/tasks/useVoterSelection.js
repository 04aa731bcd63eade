import { useController } from "react-hook-form";
import { taskVoterPreviewEndpoint } from "../../api/taskEndpoints";
import { formatCount } from "../../utils/text";

const getLimitMessage = (preview) =>
    preview && preview.voterCount > preview.maxVoterCount
        ? `A task can have up to ${formatCount(preview.maxVoterCount)} voters. Narrow the filter.`
        : undefined;

/**
 * Binds the task form's three voter fields, and counts the voters that they select. `voterCount` is
 * undefined while the count of a filter is unknown.
 */
export const useVoterSelection = ({ control, electionId, task, assigneeIds }) => {
    const filter = useController({ control, name: "voterFilter" });
    const ids = useController({ control, name: "voterIds" });
    const { field: reservedField } = useController({ control, name: "includesReservedVoters" });
    const voterFilter = filter.field.value;
    const voterIds = ids.field.value;
    const includesReservedVoters = reservedField.value;

    const previewQuery = taskVoterPreviewEndpoint.useQuery(
        { electionId, taskId: task?.id, assigneeIds, voterFilter, includesReservedVoters },
        { skip: !voterFilter },
    );
    // `data` keeps the previous count on screen until the next one arrives.
    const preview = voterFilter && !previewQuery.error ? previewQuery.data : undefined;

    const setVoters = (selection) => {
        filter.field.onChange(selection.voterFilter ?? null);
        ids.field.onChange(selection.voterIds ?? null);
    };

    return {
        voterFilter,
        voterIds,
        includesReservedVoters,
        previewQuery: { ...previewQuery, data: preview },
        voterCount: voterFilter ? preview?.voterCount : (voterIds?.length ?? task?.voterCount ?? 0),
        errorMessage:
            getLimitMessage(preview) ?? (filter.fieldState.error ?? ids.fieldState.error)?.message,
        setVoters,
        setIncludesReservedVoters: reservedField.onChange,
    };
};
