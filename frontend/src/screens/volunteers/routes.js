import { renderManagerGate } from "../campaigns/ManagerGate";

export const VOLUNTEERS_ROUTES = [
    {
        name: "MemberList",
        getComponent: () => require("./VolunteerListScreen").default,
        layout: renderManagerGate,
    },
];
