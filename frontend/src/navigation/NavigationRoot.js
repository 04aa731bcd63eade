import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";
import { ConfirmationProvider } from "../hooks/useConfirmation";
import { selectCurrentCampaign } from "../store/campaigns/slice";
import { selectUserId } from "../store/session/slice";
import { getNavigationTheme } from "../theme";
import RootStack from "./RootStack";
import { usePendingDestination } from "./usePendingDestination";

const NavigationScope = ({ userId, campaignId }) => {
    const theme = useTheme();
    const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
    const navigationRef = useNavigationContainerRef();
    const [stackDepth, setStackDepth] = useState(0);
    usePendingDestination({ navigationRef, stackDepth, userId, campaignId });

    const updateStackDepth = () => setStackDepth(navigationRef.getRootState().routes.length);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
            onReady={updateStackDepth}
            onStateChange={updateStackDepth}
        >
            <ConfirmationProvider>
                <RootStack isSignedIn={Boolean(userId)} hasCampaign={Boolean(campaignId)} />
            </ConfirmationProvider>
        </NavigationContainer>
    );
};

/** Remounts every screen when the user or the campaign changes, so none keeps the previous data. */
const NavigationRoot = () => {
    const userId = useSelector(selectUserId);
    const campaignId = useSelector((state) => selectCurrentCampaign(state)?.id);

    return (
        <NavigationScope key={`${userId}/${campaignId}`} userId={userId} campaignId={campaignId} />
    );
};

export default NavigationRoot;
