import { renderManagerGate } from "../campaigns/ManagerGate";
import VolunteerListScreen from "./VolunteerListScreen";

export const VOLUNTEERS_ROUTES = [
    { name: "MemberList", component: VolunteerListScreen, layout: renderManagerGate },
];
