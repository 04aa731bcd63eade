import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useCreateTaskMutation, useUpdateTaskMutation } from "../../api";
import { getFieldRules, getMaxLength } from "../../api/fieldRules";
import {
    ActionButton,
    DateField,
    FormTextField,
    IconCircle,
    OptionTiles,
    RowGroup,
    Screen,
    ScreenHeader,
    SwitchRow,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { TASK_TYPE_OPTIONS } from "../../utils/tasks";
import { showSuccessToast } from "../../utils/toasts";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import AssigneeField from "./AssigneeField";
import ScriptField from "./ScriptField";
import { useVoterSelection } from "./useVoterSelection";
import VoterSelectionField from "./VoterSelectionField";

/** While `voterFilter` and `voterIds` are both null, an edit keeps the task's voters. */
const buildDefaultValues = (task, voterFilter) => ({
    title: task?.title ?? "",
    type: task?.type ?? "calls",
    description: task?.description ?? "",
    script: task?.script ?? "",
    dueDate: task?.dueDate ?? null,
    assigneeIds: task?.assignments.map((assignment) => assignment.userId) ?? [],
    isSplit: task?.isSplit ?? true,
    voterFilter: voterFilter ?? null,
    voterIds: null,
    includesReservedVoters: false,
});

/** Edits `task`, or without it creates a task whose voters start as `voterFilter`. */
const TaskForm = ({ task, voterFilter }) => {
    const navigation = useNavigation();
    const { election, today, isElectionClosed } = useCampaign();
    const electionId = task?.electionId ?? election.id;
    const { crypto } = useServices();
    // The key prevents a second task when a request is repeated after a lost response.
    const [clientId] = useState(() => crypto.createUuid());
    const [createTask] = useCreateTaskMutation();
    const [updateTask] = useUpdateTaskMutation();

    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: buildDefaultValues(task, voterFilter),
        onSubmit: async (values) => {
            if (task) {
                await updateTask({ taskId: task.id, taskUpdateRequest: values }).unwrap();
            } else {
                await createTask({
                    taskCreateRequest: { ...values, electionId, clientId },
                }).unwrap();
            }
            showSuccessToast(task ? "Task saved" : "Task created");
            navigation.goBack();
        },
    });
    const { field: typeField } = useController({ control, name: "type" });
    const { field: splitField } = useController({ control, name: "isSplit" });
    const dueDate = useController({ control, name: "dueDate" });
    const assignees = useController({ control, name: "assigneeIds" });
    const assigneeIds = assignees.field.value;
    const voterSelection = useVoterSelection({ control, electionId, task, assigneeIds });
    const createLabel = assigneeIds.length > 0 ? "Assign task" : "Create task";

    return (
        <Screen
            header={<ScreenHeader navigationIcon="close" title={task ? "Edit task" : "New task"} />}
            footer={
                <ActionButton
                    disabled={isElectionClosed(electionId)}
                    isLoading={isSubmitting}
                    onPress={submitForm}
                >
                    {task ? "Save" : createLabel}
                </ActionButton>
            }
        >
            <ClosedElectionNotice electionId={electionId} />
            <FormTextField
                control={control}
                name="title"
                label="Title"
                rules={getFieldRules("TaskCreateRequest.title")}
                maxLength={getMaxLength("TaskCreateRequest.title")}
                enterKeyHint="done"
            />
            <OptionTiles
                label="Type"
                options={TASK_TYPE_OPTIONS}
                value={typeField.value}
                onChange={typeField.onChange}
            />
            <FormTextField
                control={control}
                name="description"
                label="Description"
                rules={getFieldRules("TaskCreateRequest.description")}
                multiline
            />
            <DateField
                label="Due date"
                value={dueDate.field.value}
                minimumDate={today}
                errorMessage={dueDate.fieldState.error?.message}
                onChange={dueDate.field.onChange}
                onClear={() => dueDate.field.onChange(null)}
            />
            <RowGroup>
                <AssigneeField
                    assigneeIds={assigneeIds}
                    errorMessage={assignees.fieldState.error?.message}
                    onChange={assignees.field.onChange}
                />
                <VoterSelectionField
                    selection={voterSelection}
                    task={task}
                    taskType={typeField.value}
                />
                {assigneeIds.length > 1 && voterSelection.voterCount > 0 ? (
                    <SwitchRow
                        title="Split voters evenly"
                        subtitle={
                            splitField.value
                                ? "Each gets their own list, with doors and streets kept together"
                                : "Everyone works from the same list"
                        }
                        leading={<IconCircle icon="call-split" />}
                        value={splitField.value}
                        onValueChange={splitField.onChange}
                    />
                ) : null}
                <ScriptField control={control} taskType={typeField.value} />
            </RowGroup>
        </Screen>
    );
};

export default TaskForm;
