import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { electionSelected } from "../../store/campaigns/slice";

/** Opens screens of the election with `electionId`, which need not be the selected one. */
export const useElectionNavigation = (electionId) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();

    const openScreen = (screenName, params) => {
        dispatch(electionSelected(electionId));
        navigation.navigate(screenName, params);
    };

    return {
        openScreen,
        openVoters: (title, voterFilter) => openScreen("VoterResults", { title, voterFilter }),
    };
};
