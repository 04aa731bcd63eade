import { useDeleteCampaignMutation } from "../../api/campaignEndpoints";
import {
    ActionButton,
    FormTextField,
    IconCircle,
    ListRow,
    NoticeBanner,
    RowGroup,
    Screen,
    ScreenHeader,
    SecondaryText,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useRequestForm } from "../../hooks/useRequestForm";
import { showSuccessToast } from "../../utils/toasts";
import ManagersOnlyScreen from "./ManagersOnlyScreen";

const TITLE = "Delete campaign";

const CampaignDeletionScreen = ({ navigation }) => {
    const { campaign, election, isManager } = useCampaign();
    const [deleteCampaign] = useDeleteCampaignMutation();
    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { name: "" },
        confirmsDiscard: false,
        onSubmit: async ({ name }) => {
            await deleteCampaign({ campaignId: campaign.id, name }).unwrap();
            showSuccessToast(`${campaign.name} was deleted`);
        },
    });

    if (!isManager) {
        return <ManagersOnlyScreen title={TITLE} />;
    }

    return (
        <Screen
            header={<ScreenHeader title={TITLE} navigationIcon="close" />}
            footer={
                <ActionButton variant="destructive" isLoading={isSubmitting} onPress={submitForm}>
                    Delete for everyone
                </ActionButton>
            }
        >
            <NoticeBanner
                tone="error"
                icon="alert-outline"
                message={`This deletes ${campaign.name} for the whole team, with all its elections, voters, tasks and outreach. It can't be undone.`}
            />
            {election ? (
                <RowGroup>
                    <ListRow
                        title="Export first"
                        subtitle="Keep the voters and outreach as CSV"
                        leading={<IconCircle icon="tray-arrow-down" />}
                        onPress={() => navigation.navigate("Export")}
                    />
                </RowGroup>
            ) : null}
            <SecondaryText variant="bodyLarge">To confirm, type “{campaign.name}”.</SecondaryText>
            <FormTextField
                control={control}
                name="name"
                label="Campaign name"
                rules={{ required: "Type the campaign's name to delete it." }}
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
        </Screen>
    );
};

export default CampaignDeletionScreen;
