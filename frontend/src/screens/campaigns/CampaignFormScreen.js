import { useState } from "react";
import { useSelector } from "react-redux";
import { useCreateCampaignMutation, useUpdateCampaignMutation } from "../../api";
import { getFieldRules, getMaxLength } from "../../api/fieldRules";
import { ActionButton, FormTextField, NoticeBanner, Screen, ScreenHeader } from "../../components";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { selectCampaigns } from "../../store/campaigns/slice";
import { proposeRegionSettings } from "../../utils/regions";
import { showSuccessToast } from "../../utils/toasts";
import RegionFields from "./RegionFields";

/** Creates a campaign, or edits the one with `route.params.campaignId`. */
const CampaignFormScreen = ({ navigation, route }) => {
    const { crypto, haptics, locale } = useServices();
    const campaign = useSelector(selectCampaigns)?.find(
        ({ id }) => id === route.params?.campaignId,
    );
    // The key prevents a second campaign when a request is repeated after a lost response.
    const [clientId] = useState(() => crypto.createUuid());
    const [createCampaign] = useCreateCampaignMutation();
    const [updateCampaign] = useUpdateCampaignMutation();
    const [deviceSettings] = useState(() =>
        proposeRegionSettings({
            regionCode: locale.getRegionCode(),
            timeZone: locale.getTimeZone(),
        }),
    );
    const { name = "", regionCode, timeZone } = campaign ?? deviceSettings;

    const { control, submitForm, isSubmitting } = useRequestForm({
        defaultValues: { name, regionCode, timeZone },
        onSubmit: async (campaignRequest) => {
            if (campaign) {
                await updateCampaign({ campaignId: campaign.id, campaignRequest }).unwrap();
                showSuccessToast("Campaign saved");
                navigation.goBack();
            } else {
                // The store selects the new campaign, which replaces this screen with its tabs.
                await createCampaign({
                    campaignCreateRequest: { ...campaignRequest, clientId },
                }).unwrap();
            }
            haptics.signalSuccess();
        },
    });

    return (
        <Screen
            header={
                <ScreenHeader
                    title={campaign ? "Edit campaign" : "New campaign"}
                    navigationIcon="close"
                />
            }
            footer={
                <ActionButton isLoading={isSubmitting} onPress={submitForm}>
                    {campaign ? "Save" : "Create"}
                </ActionButton>
            }
        >
            <FormTextField
                control={control}
                name="name"
                label="Campaign name"
                rules={getFieldRules("CampaignRequest.name")}
                maxLength={getMaxLength("CampaignRequest.name")}
                helperText="What volunteers see, such as Kim for Council."
                autoFocus={!campaign}
                autoCapitalize="words"
                enterKeyHint="done"
            />
            <RegionFields control={control} deviceTimeZone={deviceSettings.timeZone} />
            {campaign ? null : (
                <NoticeBanner
                    tone="primary"
                    icon="shield-account-outline"
                    message="You'll be its manager, with a code for inviting volunteers."
                />
            )}
        </Screen>
    );
};

export default CampaignFormScreen;
