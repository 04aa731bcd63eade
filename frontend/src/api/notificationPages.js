import { definePagedEndpoint } from "./pagedEndpoints";

export const notificationPagesEndpoint = definePagedEndpoint({
    name: "notificationPages",
    tag: "notifications",
    buildRequest: () => ({ url: "/notifications" }),
});
