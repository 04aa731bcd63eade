import { formatNamePart } from "./voters";

export const SCRIPT_PLACEHOLDER_OPTIONS = [
    { value: "{firstName}", label: "Voter's name" },
    { value: "{volunteerName}", label: "Volunteer's name" },
    { value: "{campaignName}", label: "Campaign" },
];

/** The `voter` of a script that is shown outside a conversation. */
export const PLACEHOLDER_VOTER = { firstName: "[voter's name]" };

const SAMPLE_SPOKEN_SCRIPT =
    "Hi {firstName}, I'm {volunteerName}, a volunteer with {campaignName}. What matters most to you in this election? Can we count on your vote?";
const SAMPLE_TEXT_SCRIPT =
    "Hi {firstName}, this is {volunteerName} with {campaignName}. Can we count on your vote? Reply STOP and we won't text again.";
// Completes a greeting such as "Hi {firstName}".
const FALLBACK_FIRST_NAME = "there";

export const getSampleScript = (taskType) =>
    taskType === "texts" ? SAMPLE_TEXT_SCRIPT : SAMPLE_SPOKEN_SCRIPT;

/**
 * Replaces the placeholders of `script`. Other text in braces is left as it is.
 * @returns {Array<{ text: string, isFilled: boolean }>}
 */
export const fillScript = (script, { voter, user, campaign }) => {
    const values = new Map([
        ["{firstName}", formatNamePart(voter.firstName) || FALLBACK_FIRST_NAME],
        ["{volunteerName}", user.displayName.split(/\s+/)[0]],
        ["{campaignName}", campaign.name],
    ]);
    return (script ?? "")
        .split(/(\{\w+\})/)
        .filter(Boolean)
        .map((part) => ({ text: values.get(part) ?? part, isFilled: values.has(part) }));
};

export const joinScriptSegments = (segments) => segments.map(({ text }) => text).join("");
