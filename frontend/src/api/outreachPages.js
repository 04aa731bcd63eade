import { definePagedEndpoint } from "./pagedEndpoints";

/** The query argument is `{ voterId }` or `{ campaignId, userId, since }`. */
export const outreachPagesEndpoint = definePagedEndpoint({
    name: "outreachPages",
    tag: "outreach",
    buildRequest: (params) => ({ url: "/outreach", params }),
});
