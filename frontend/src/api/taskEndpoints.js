import { api } from "./generated/endpoints";
import { definePagedEndpoint } from "./pagedEndpoints";

/** Takes `{ electionId, statusFilter, type, assigneeId }`. */
export const taskPagesEndpoint = definePagedEndpoint({
    name: "taskPages",
    tag: "tasks",
    buildRequest: (params) => ({ url: "/tasks", params }),
});

/** Takes `{ taskId, assigneeId, isCompleted }`. */
export const taskVoterPagesEndpoint = definePagedEndpoint({
    name: "taskVoterPages",
    tag: "tasks",
    buildRequest: ({ taskId, ...params }) => ({ url: `/tasks/${taskId}/voters`, params }),
});

/** Takes a TaskVoterPreviewRequest. The generator emits every POST as a mutation. */
export const taskVoterPreviewEndpoint = api.injectEndpoints({
    endpoints: (builder) => ({
        taskVoterPreview: builder.query({
            query: (body) => ({ url: "/tasks/voter-preview", method: "POST", body }),
            providesTags: ["voters"],
        }),
    }),
}).endpoints.taskVoterPreview;
