import { buildCampaign, buildUser } from "@kinvass/dev/testing/builders";
import { fillScript, joinScriptSegments } from "./taskScripts";

const fillText = (script, firstName) =>
    joinScriptSegments(
        fillScript(script, { voter: { firstName }, user: buildUser(), campaign: buildCampaign() }),
    );

test("fills in the voter's and the volunteer's first names and the campaign", () => {
    expect(fillText("Hi {firstName}, I'm {volunteerName} with {campaignName}.", "RUTH")).toBe(
        "Hi Ruth, I'm Priya with Ward 4.",
    );
});

test("greets a voter who has no first name", () => {
    expect(fillText("Hi {firstName}!", "")).toBe("Hi there!");
});

test("leaves an unknown placeholder unchanged", () => {
    expect(fillText("Vote at {pollingPlace}", "Ruth")).toBe("Vote at {pollingPlace}");
});
