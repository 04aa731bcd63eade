import { Controller, useWatch } from "react-hook-form";
import { useCreateElectionMutation, useUpdateElectionMutation } from "../../api/bulkWriteEndpoints";
import { getFieldRules, getMaxLength } from "../../api/fieldRules";
import { ActionButton, DateField, FormTextField, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { proposeElectionStatus } from "../../utils/elections";
import { showSuccessToast } from "../../utils/toasts";
import ElectionStatusField from "./ElectionStatusField";
import SourceElectionField from "./SourceElectionField";

const CLOSE_DIALOG = {
    title: "Close this election?",
    message: "Its voters, tasks and claims become read-only for everyone. You can reopen it later.",
    confirmLabel: "Close election",
    isDestructive: true,
};

/** Creates an election, or edits the one with `route.params.electionId`. */
const ElectionFormScreen = ({ navigation, route }) => {
    const { campaign } = useCampaign();
    const { haptics } = useServices();
    const requestConfirmation = useConfirmation();
    const [createElection] = useCreateElectionMutation();
    const [updateElection] = useUpdateElectionMutation();
    const election = campaign.elections.find(({ id }) => id === route.params?.electionId);
    const otherElections = campaign.elections.filter(({ id }) => id !== election?.id);

    const sendElection = (body) =>
        election
            ? updateElection({ electionId: election.id, electionUpdateRequest: body })
            : createElection({ electionCreateRequest: { ...body, campaignId: campaign.id } });

    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: {
            name: election?.name ?? "",
            electionDate: election?.electionDate ?? null,
            status: election?.status ?? proposeElectionStatus(campaign.elections),
            sourceElectionId: null,
        },
        onSubmit: async (values) => {
            const isClosed = values.status === "closed";
            const isClosing = isClosed && election && election.status !== "closed";
            if (isClosing && !(await requestConfirmation(CLOSE_DIALOG))) {
                return;
            }
            await sendElection(isClosed ? { ...values, sourceElectionId: null } : values).unwrap();
            haptics.signalSuccess();
            showSuccessToast(election ? "Election saved" : "Election added");
            navigation.goBack();
        },
    });
    const [status, sourceElectionId] = useWatch({ control, name: ["status", "sourceElectionId"] });
    const canCopyVoters = status !== "closed" && otherElections.length > 0;
    const isCopying = isSubmitting && canCopyVoters && sourceElectionId !== null;
    const title = election ? "Edit election" : "New election";
    const submitLabel = election ? "Save" : "Add election";

    return (
        <Screen
            header={<ScreenHeader title={title} navigationIcon="close" />}
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    {isCopying ? "Copying voters…" : submitLabel}
                </ActionButton>
            }
        >
            <FormTextField
                control={control}
                name="name"
                label="Election name"
                helperText="Such as Primary or General election."
                rules={getFieldRules("ElectionUpdateRequest.name")}
                maxLength={getMaxLength("ElectionUpdateRequest.name")}
                autoFocus={!election}
                enterKeyHint="done"
            />
            <Controller
                control={control}
                name="electionDate"
                rules={{ required: "Choose the election day." }}
                render={({ field, fieldState }) => (
                    <DateField
                        label="Election day"
                        value={field.value}
                        onChange={field.onChange}
                        errorMessage={fieldState.error?.message}
                    />
                )}
            />
            <ElectionStatusField control={control} />
            {canCopyVoters ? (
                <SourceElectionField control={control} elections={otherElections} />
            ) : null}
        </Screen>
    );
};

export default ElectionFormScreen;
