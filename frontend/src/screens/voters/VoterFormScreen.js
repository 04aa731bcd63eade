import { useCreateVoterMutation, useUpdateVoterMutation } from "../../api";
import { QueryContent, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useServices } from "../../hooks/useServices";
import { useVoter } from "../../hooks/useVoter";
import { showSuccessToast } from "../../utils/toasts";
import { formatPhone } from "../../utils/voters";
import VoterForm from "./VoterForm";

const EDIT_TITLE = "Edit voter";

const getFormValues = (voter, regionCode) => ({
    firstName: voter.firstName ?? "",
    lastName: voter.lastName ?? "",
    phone: formatPhone(voter.phoneE164, regionCode),
    addressLine: voter.addressLine ?? "",
    city: voter.city ?? "",
    postalCode: voter.postalCode ?? "",
    precinct: voter.precinct ?? "",
});

const VoterCreationForm = ({ navigation }) => {
    const { election } = useCampaign();
    const { haptics } = useServices();
    const [createVoter] = useCreateVoterMutation();

    const submitVoter = async (values) => {
        const voterCreationRequest = { ...values, electionId: election.id };
        const voter = await createVoter({ voterCreationRequest }).unwrap();
        haptics.signalSuccess();
        showSuccessToast("Voter added");
        navigation.replace("VoterDetail", { voterId: voter.id });
    };

    return (
        <VoterForm
            title="New voter"
            subtitle={election.name}
            defaultValues={{ ...getFormValues({}), externalId: "" }}
            onSubmit={submitVoter}
        />
    );
};

const VoterEditForm = ({ navigation, voterId }) => {
    const { campaign } = useCampaign();
    const { haptics } = useServices();
    const query = useVoter(voterId);
    const [updateVoter] = useUpdateVoterMutation();

    const submitChanges = async (voterUpdateRequest) => {
        await updateVoter({ voterId, voterUpdateRequest }).unwrap();
        haptics.signalSuccess();
        showSuccessToast("Voter saved");
        navigation.goBack();
    };

    return query.data ? (
        <VoterForm
            title={EDIT_TITLE}
            defaultValues={getFormValues(query.data, campaign.regionCode)}
            onSubmit={submitChanges}
        />
    ) : (
        <Screen
            isScrollable={false}
            header={<ScreenHeader title={EDIT_TITLE} navigationIcon="close" />}
        >
            <QueryContent query={query} errorTitle="Couldn't load this voter" />
        </Screen>
    );
};

/** Edits the voter with the `voterId` param, or adds a voter to the selected election. */
const VoterFormScreen = ({ navigation, route }) =>
    route.params?.voterId ? (
        <VoterEditForm navigation={navigation} voterId={route.params.voterId} />
    ) : (
        <VoterCreationForm navigation={navigation} />
    );

export default VoterFormScreen;
