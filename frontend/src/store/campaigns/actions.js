import { createAction } from "@reduxjs/toolkit";

/**
 * The user left the campaign or was removed, or it was deleted. The payload is the campaign, with
 * its elections. Every slice erases its data of that campaign.
 */
export const campaignAccessEnded = createAction("campaigns/accessEnded");
