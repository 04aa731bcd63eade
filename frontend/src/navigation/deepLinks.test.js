import { createInviteLink } from "../utils/invites";
import { parseDeepLink } from "./deepLinks";

test("an invite link opens JoinCampaign with its code", () => {
    expect(parseDeepLink(createInviteLink("K7M4QX"))).toEqual({
        name: "JoinCampaign",
        params: { inviteCode: "K7M4QX" },
    });
});

test.each([
    null,
    "kinvass://",
    "kinvass://CampaignDeletion",
    "kinvass://join/%E0%A4%A",
    "https://example.org/join/K7M4QX",
])("ignores %s", (url) => {
    expect(parseDeepLink(url)).toBeUndefined();
});
