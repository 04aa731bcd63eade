import { useDispatch } from "react-redux";
import { useDeleteCampaignMutation } from "../../api/bulkWriteEndpoints";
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
import { destinationRequested } from "../../store/destination/slice";
import { showSuccessToast } from "../../utils/toasts";

/** The deletion closes every screen. The optional param `nextScreenName` then opens one. */
const CampaignDeletionScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const { campaign, election } = useCampaign();
    const [deleteCampaign] = useDeleteCampaignMutation();
    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { name: "" },
        confirmsDiscard: false,
        onSubmit: async ({ name }) => {
            await deleteCampaign({ campaignId: campaign.id, name }).unwrap();
            showSuccessToast(`${campaign.name} was deleted`);
            if (route.params?.nextScreenName) {
                dispatch(destinationRequested({ name: route.params.nextScreenName }));
            }
        },
    });

    return (
        <Screen
            header={<ScreenHeader title="Delete campaign" navigationIcon="close" />}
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
                        leading={<IconCircle icon="export-variant" />}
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
