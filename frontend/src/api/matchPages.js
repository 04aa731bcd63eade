import { api } from "./generated/endpoints";
import { definePagedEndpoint } from "./pagedEndpoints";

/** The query argument is `{ electionId, status }`. */
export const matchPagesEndpoint = definePagedEndpoint({
    name: "matchPages",
    tag: "matches",
    buildRequest: (params) => ({ url: "/matches", params }),
});

/** Returns the action that removes `match` from its cached list, ahead of the refetch. */
export const removeCachedMatch = ({ id, status, voter }) =>
    api.util.updateQueryData(
        matchPagesEndpoint.name,
        { electionId: voter.electionId, status },
        ({ pages }) => {
            for (const page of pages) {
                page.items = page.items.filter((match) => match.id !== id);
            }
        },
    );
