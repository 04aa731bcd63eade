import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import {
    ActionButton,
    InitialsAvatar,
    ListRow,
    QueryContent,
    Screen,
    ScreenHeader,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useMyTasks } from "../../hooks/useMyTasks";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useServices } from "../../hooks/useServices";
import { useVoter } from "../../hooks/useVoter";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";
import { findAttributedTask } from "../../utils/taskAttribution";
import { formatAddress, formatVoterName } from "../../utils/voters";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import OutreachFields from "./OutreachFields";

const LogOutreachScreen = ({ navigation, route }) => {
    const { voterId, method = null } = route.params;
    const dispatch = useDispatch();
    const { haptics } = useServices();
    const { isElectionClosed } = useCampaign();
    const scrollRef = useRef(null);
    // The conversation precedes the form, and a claim or task can end while the user types.
    const [occurredAt] = useState(() => new Date().toISOString());
    const { data: myTasks = [] } = useMyTasks();
    const voterQuery = useVoter(voterId);
    const voter = voterQuery.data;
    const isEditable = Boolean(voter) && !isElectionClosed(voter.electionId);

    const { control, getFieldState, submitForm, isSubmitting } = useRequestForm({
        defaultValues: {
            method,
            result: null,
            supportLevel: null,
            note: "",
            followUpDate: null,
            doNotContactReason: null,
        },
        onSubmit: async (values) => {
            const taskId =
                route.params.taskId ??
                findAttributedTask(myTasks, { voter, method: values.method })?.id;
            await dispatch(enqueueOutreach([{ voter, taskId, occurredAt, ...values }]));
            haptics.signalSuccess();
            navigation.goBack();
        },
    });

    const saveEntry = async () => {
        await submitForm();
        // The required fields are at the top, and can be out of view when Save is pressed.
        if (getFieldState("method").invalid || getFieldState("result").invalid) {
            scrollRef.current?.scrollTo({ y: 0 });
        }
    };

    return (
        <Screen
            scrollRef={scrollRef}
            header={<ScreenHeader title="Log outreach" navigationIcon="close" />}
            footer={
                isEditable ? (
                    <ActionButton isLoading={isSubmitting} onPress={saveEntry}>
                        Save
                    </ActionButton>
                ) : null
            }
        >
            <QueryContent query={voterQuery} errorTitle="Couldn't load this voter">
                {() => (
                    <>
                        <ListRow
                            title={formatVoterName(voter)}
                            subtitle={formatAddress(voter)}
                            leading={
                                <InitialsAvatar name={formatVoterName(voter)} tone="primary" />
                            }
                            isPadded={false}
                        />
                        <ClosedElectionNotice electionId={voter.electionId} />
                        {isEditable ? <OutreachFields control={control} /> : null}
                    </>
                )}
            </QueryContent>
        </Screen>
    );
};

export default LogOutreachScreen;
