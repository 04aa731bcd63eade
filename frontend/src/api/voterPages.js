import { definePagedEndpoint } from "./pagedEndpoints";

/** Takes `{ electionId, ...voterFilter }`. */
export const voterPagesEndpoint = definePagedEndpoint({
    name: "voterPages",
    tag: "voters",
    buildRequest: (params) => ({ url: "/voters", params }),
});

/** Takes `{ electionId }`. */
export const wrongNumberPagesEndpoint = definePagedEndpoint({
    name: "wrongNumberPages",
    tag: "voters",
    buildRequest: (params) => ({ url: "/wrong-numbers", params }),
});
