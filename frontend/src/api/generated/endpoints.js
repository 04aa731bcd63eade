// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = ["accounts", "campaigns", "elections", "health"];
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: (build) => ({
            signUp: build.mutation({
                query: (queryArg) => ({
                    url: `/auth/signup`,
                    method: "POST",
                    body: queryArg.signUpRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            signIn: build.mutation({
                query: (queryArg) => ({
                    url: `/auth/login`,
                    method: "POST",
                    body: queryArg.signInRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            signOut: build.mutation({
                query: () => ({ url: `/auth/logout`, method: "POST" }),
                invalidatesTags: ["accounts"],
            }),
            listCampaigns: build.query({
                query: () => ({ url: `/campaigns` }),
                providesTags: ["campaigns"],
            }),
            createCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns`,
                    method: "POST",
                    body: queryArg.campaignRequest,
                }),
                invalidatesTags: ["campaigns"],
            }),
            joinCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/join`,
                    method: "POST",
                    body: queryArg.joinRequest,
                }),
                invalidatesTags: ["campaigns"],
            }),
            createElection: build.mutation({
                query: (queryArg) => ({
                    url: `/elections`,
                    method: "POST",
                    body: queryArg.electionCreateRequest,
                }),
                invalidatesTags: ["elections"],
            }),
            getHealth: build.query({
                query: () => ({ url: `/health` }),
                providesTags: ["health"],
            }),
        }),
        overrideExisting: false,
    });
export { injectedRtkApi as api };
export const {
    useSignUpMutation,
    useSignInMutation,
    useSignOutMutation,
    useListCampaignsQuery,
    useCreateCampaignMutation,
    useJoinCampaignMutation,
    useCreateElectionMutation,
    useGetHealthQuery,
} = injectedRtkApi;
