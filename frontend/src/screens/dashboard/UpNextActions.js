import { useNavigation } from "@react-navigation/native";
import { ActionButton, ButtonRow } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useVoterContact } from "../../hooks/useVoterContact";
import { isPhoneTaskType } from "../../utils/tasks";
import { canLogOutreach } from "../../utils/voters";
import ContactButton from "../voters/ContactButton";

const UpNextActions = ({ voter, task }) => {
    const navigation = useNavigation();
    const { user } = useCampaign();
    const isInPersonTask = Boolean(task) && !isPhoneTaskType(task.type);
    const { isPhoneUsable, startCall, startText } = useVoterContact(voter);
    const requiresClaim = !canLogOutreach(voter, user.id);

    const renderLink = (label, screenName, params) => (
        <ActionButton
            variant="onHero"
            isCompact
            onPress={() => navigation.navigate(screenName, params)}
        >
            {label}
        </ActionButton>
    );

    if (isInPersonTask && voter.claimedBy !== user.id && !voter.followUpDate) {
        return renderLink("Open task", "TaskDetail", { taskId: task.id });
    }
    if (!isPhoneUsable) {
        return requiresClaim
            ? renderLink("Open voter", "VoterDetail", { voterId: voter.id })
            : renderLink("Log outreach", "LogOutreach", { voterId: voter.id });
    }

    const contactProps = { voter, requiresClaim, variant: "onHero" };
    return (
        <ButtonRow>
            <ContactButton label="Call" icon="phone" onPress={startCall} {...contactProps} />
            <ContactButton label="Text" icon="message-text" onPress={startText} {...contactProps} />
        </ButtonRow>
    );
};

export default UpNextActions;
