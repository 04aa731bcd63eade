import { useNavigation } from "@react-navigation/native";
import { IconCircle, ListRow, RowGroup, SectionHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useShareInvite } from "../../hooks/useShareInvite";
import InviteCard from "../volunteers/InviteCard";

/** The invite code and the set-up steps that remain. It renders nothing once all are done. */
const SetupSection = ({ setup }) => {
    const navigation = useNavigation();
    const shareInvite = useShareInvite();
    const { campaign } = useCampaign();

    const steps = [
        {
            title: "Add an election",
            subtitle: "Name it and set the date",
            icon: "calendar-plus",
            isDone: campaign.elections.some(({ status }) => status !== "closed"),
            onPress: () => navigation.navigate("ElectionForm"),
        },
        {
            title: "Import your voter list",
            subtitle: "A CSV of up to 50,000 rows",
            icon: "file-upload-outline",
            isDone: setup.hasVoters,
            onPress: () => navigation.navigate("Import"),
        },
        {
            title: "Invite volunteers",
            subtitle: "Share the code above",
            icon: "account-plus-outline",
            isDone: setup.hasOtherMembers,
            onPress: () => shareInvite(),
        },
        {
            title: "Assign the first task",
            subtitle: "Calls, texts or doors",
            icon: "clipboard-plus-outline",
            isDone: setup.hasTasks,
            onPress: () => navigation.navigate("TaskForm"),
        },
    ];
    const remainingSteps = steps.filter((step) => !step.isDone);
    if (remainingSteps.length === 0) {
        return null;
    }

    return (
        <>
            <InviteCard />
            <SectionHeader
                title="Get set up"
                actionLabel={`${steps.length - remainingSteps.length} of ${steps.length} done`}
            />
            <RowGroup>
                {remainingSteps.map(({ title, subtitle, icon, onPress }, index) => (
                    <ListRow
                        key={title}
                        title={title}
                        subtitle={subtitle}
                        leading={
                            <IconCircle icon={icon} tone={index === 0 ? "primary" : "neutral"} />
                        }
                        onPress={onPress}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default SetupSection;
