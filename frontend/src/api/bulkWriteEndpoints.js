import { api } from "./generated/endpoints";

// Copying, changing or deleting 500,000 voters takes longer than REQUEST_TIMEOUT_MS.
export const BULK_WRITE_TIMEOUT_MS = 180_000;

const extendTimeout = (isBulkWrite) => (definition) => {
    const buildRequest = definition.query;
    definition.query = (mutationArg) => {
        const request = buildRequest(mutationArg);
        return isBulkWrite(request) ? { ...request, timeout: BULK_WRITE_TIMEOUT_MS } : request;
    };
};

const hasSourceElection = ({ body }) => Boolean(body.sourceElectionId);

export const {
    useCreateElectionMutation,
    useDeleteCampaignMutation,
    useRunBulkActionMutation,
    useUpdateElectionMutation,
} = api.enhanceEndpoints({
    endpoints: {
        createElection: extendTimeout(hasSourceElection),
        updateElection: extendTimeout(hasSourceElection),
        deleteCampaign: extendTimeout(() => true),
        runBulkAction: extendTimeout(() => true),
    },
});
