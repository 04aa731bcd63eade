import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import {
    ActionButton,
    IconCircle,
    InitialsAvatar,
    ListRow,
    SecondaryText,
    SurfaceCard,
} from "../../components";
import { selectCurrentCampaign } from "../../store/campaigns/slice";
import { destinationRequested } from "../../store/destination/slice";
import { spacing } from "../../theme";

// Selecting another campaign closes every screen, so these are opened again beneath the remedy.
const PARENT_ROUTES = [
    { name: "CampaignTabs", params: { screen: "SettingsTab" } },
    { name: "AccountDeletion" },
];

const BlockingCampaignCard = ({ campaign }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isSelected = useSelector((state) => selectCurrentCampaign(state)?.id === campaign.id);

    const openScreen = (name, params) => {
        if (isSelected) {
            navigation.navigate(name, params);
        } else {
            dispatch(
                destinationRequested({
                    name,
                    params,
                    campaignId: campaign.id,
                    parentRoutes: PARENT_ROUTES,
                }),
            );
        }
    };

    return (
        <SurfaceCard>
            <ListRow
                title={campaign.name}
                subtitle="You're the only manager"
                leading={<InitialsAvatar name={campaign.name} />}
                isPadded={false}
            />
            <ActionButton icon="account-arrow-up-outline" onPress={() => openScreen("MemberList")}>
                Promote a member
            </ActionButton>
            <ActionButton
                variant="outlined"
                onPress={() =>
                    openScreen("CampaignDeletion", { nextScreenName: "AccountDeletion" })
                }
            >
                Delete the campaign
            </ActionButton>
        </SurfaceCard>
    );
};

/** Explains why the account cannot be deleted yet, and offers both remedies for each campaign. */
const SoleManagerNotice = ({ campaigns }) => (
    <>
        <View style={styles.message}>
            <IconCircle icon="account-alert-outline" tone="warning" size={72} />
            <Text role="heading" aria-level={2} variant="titleLarge" style={styles.text}>
                Promote another manager first
            </Text>
            <SecondaryText style={styles.text}>
                A campaign always needs a manager. Promote a member or delete the campaign, then
                come back here.
            </SecondaryText>
        </View>
        {campaigns.map((campaign) => (
            <BlockingCampaignCard key={campaign.id} campaign={campaign} />
        ))}
    </>
);

const styles = StyleSheet.create({
    message: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
    text: { textAlign: "center" },
});

export default SoleManagerNotice;
