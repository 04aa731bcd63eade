import { api } from "./generated/endpoints";

/**
 * Defines an infinite query over a route that takes `cursor` and returns `nextCursor`. The
 * generator emits no infinite queries.
 * @param {object} definition
 * @param {string} definition.name
 * @param {string} definition.tag The route's OpenAPI tag.
 * @param {(queryArg: *) => { url: string, params?: object }} definition.buildRequest
 */
export const definePagedEndpoint = ({ name, tag, buildRequest }) =>
    api.injectEndpoints({
        endpoints: (builder) => ({
            [name]: builder.infiniteQuery({
                infiniteQueryOptions: {
                    initialPageParam: "",
                    getNextPageParam: (lastPage) => lastPage.nextCursor,
                },
                query: ({ queryArg, pageParam }) => {
                    const { url, params } = buildRequest(queryArg);
                    return { url, params: { ...params, cursor: pageParam || undefined } };
                },
                providesTags: [tag],
            }),
        }),
    }).endpoints[name];
