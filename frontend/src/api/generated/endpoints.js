// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "accounts",
    "campaigns",
    "members",
    "elections",
    "imports",
    "exports",
    "voters",
    "tasks",
    "outreach",
    "workingSet",
    "matches",
    "notifications",
    "reminders",
    "devices",
    "dashboard",
    "health",
];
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
            requestResetCode: build.mutation({
                query: (queryArg) => ({
                    url: `/auth/reset-request`,
                    method: "POST",
                    body: queryArg.resetCodeRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            resetPassword: build.mutation({
                query: (queryArg) => ({
                    url: `/auth/reset`,
                    method: "POST",
                    body: queryArg.passwordResetRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            getAccount: build.query({
                query: () => ({ url: `/account` }),
                providesTags: ["accounts"],
            }),
            deleteAccount: build.mutation({
                query: () => ({ url: `/account`, method: "DELETE" }),
                invalidatesTags: ["accounts"],
            }),
            updateAccount: build.mutation({
                query: (queryArg) => ({
                    url: `/account`,
                    method: "PATCH",
                    body: queryArg.accountUpdateRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            changePassword: build.mutation({
                query: (queryArg) => ({
                    url: `/account/password`,
                    method: "PUT",
                    body: queryArg.passwordChangeRequest,
                }),
                invalidatesTags: ["accounts"],
            }),
            listSoleManagerCampaigns: build.query({
                query: () => ({ url: `/account/sole-manager-campaigns` }),
                providesTags: ["accounts", "campaigns"],
            }),
            listCampaigns: build.query({
                query: () => ({ url: `/campaigns` }),
                providesTags: ["campaigns"],
            }),
            createCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns`,
                    method: "POST",
                    body: queryArg.campaignCreateRequest,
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
            updateCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}`,
                    method: "PUT",
                    body: queryArg.campaignRequest,
                }),
                invalidatesTags: ["campaigns"],
            }),
            deleteCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}`,
                    method: "DELETE",
                    params: {
                        name: queryArg.name,
                    },
                }),
                invalidatesTags: ["campaigns"],
            }),
            regenerateInviteCode: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/invite-code`,
                    method: "POST",
                }),
                invalidatesTags: ["campaigns"],
            }),
            setJoining: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/joining`,
                    method: "PUT",
                    body: queryArg.joiningRequest,
                }),
                invalidatesTags: ["campaigns"],
            }),
            leaveCampaign: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/leave`,
                    method: "POST",
                }),
                invalidatesTags: ["campaigns"],
            }),
            listMembers: build.query({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/members`,
                }),
                providesTags: ["members"],
            }),
            setMemberRole: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/members/${queryArg.memberId}/role`,
                    method: "PUT",
                    body: queryArg.memberRoleRequest,
                }),
                invalidatesTags: ["members"],
            }),
            removeMember: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/members/${queryArg.memberId}/remove`,
                    method: "POST",
                }),
                invalidatesTags: ["members"],
            }),
            restoreMember: build.mutation({
                query: (queryArg) => ({
                    url: `/campaigns/${queryArg.campaignId}/members/${queryArg.memberId}/restore`,
                    method: "POST",
                }),
                invalidatesTags: ["members"],
            }),
            listElections: build.query({
                query: (queryArg) => ({
                    url: `/elections`,
                    params: {
                        campaignId: queryArg.campaignId,
                    },
                }),
                providesTags: ["elections"],
            }),
            createElection: build.mutation({
                query: (queryArg) => ({
                    url: `/elections`,
                    method: "POST",
                    body: queryArg.electionCreateRequest,
                }),
                invalidatesTags: ["elections"],
            }),
            updateElection: build.mutation({
                query: (queryArg) => ({
                    url: `/elections/${queryArg.electionId}`,
                    method: "PUT",
                    body: queryArg.electionUpdateRequest,
                }),
                invalidatesTags: ["elections"],
            }),
            importVoters: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/import`,
                    method: "POST",
                    body: queryArg.bodyImportVoters,
                }),
                invalidatesTags: ["imports"],
            }),
            importVotedFile: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/import-voted`,
                    method: "POST",
                    body: queryArg.bodyImportVotedFile,
                }),
                invalidatesTags: ["imports"],
            }),
            exportVoters: build.query({
                query: (queryArg) => ({
                    url: `/voters/export`,
                    params: {
                        search: queryArg.search,
                        precinct: queryArg.precinct,
                        supportLevel: queryArg.supportLevel,
                        claimStatus: queryArg.claimStatus,
                        isContacted: queryArg.isContacted,
                        lastResult: queryArg.lastResult,
                        lastContactBefore: queryArg.lastContactBefore,
                        hasPhone: queryArg.hasPhone,
                        isPriority: queryArg.isPriority,
                        hasVoted: queryArg.hasVoted,
                        isDoNotContact: queryArg.isDoNotContact,
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["exports"],
            }),
            exportOutreach: build.query({
                query: (queryArg) => ({
                    url: `/outreach/export`,
                    params: {
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["exports"],
            }),
            listVoters: build.query({
                query: (queryArg) => ({
                    url: `/voters`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        search: queryArg.search,
                        precinct: queryArg.precinct,
                        supportLevel: queryArg.supportLevel,
                        claimStatus: queryArg.claimStatus,
                        isContacted: queryArg.isContacted,
                        lastResult: queryArg.lastResult,
                        lastContactBefore: queryArg.lastContactBefore,
                        hasPhone: queryArg.hasPhone,
                        isPriority: queryArg.isPriority,
                        hasVoted: queryArg.hasVoted,
                        isDoNotContact: queryArg.isDoNotContact,
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["voters"],
            }),
            createVoter: build.mutation({
                query: (queryArg) => ({
                    url: `/voters`,
                    method: "POST",
                    body: queryArg.voterCreationRequest,
                }),
                invalidatesTags: ["voters"],
            }),
            listPrecincts: build.query({
                query: (queryArg) => ({
                    url: `/voters/precincts`,
                    params: {
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["voters"],
            }),
            previewBulkAction: build.query({
                query: (queryArg) => ({
                    url: `/voters/bulk-preview`,
                    params: {
                        search: queryArg.search,
                        precinct: queryArg.precinct,
                        supportLevel: queryArg.supportLevel,
                        claimStatus: queryArg.claimStatus,
                        isContacted: queryArg.isContacted,
                        lastResult: queryArg.lastResult,
                        lastContactBefore: queryArg.lastContactBefore,
                        hasPhone: queryArg.hasPhone,
                        isPriority: queryArg.isPriority,
                        hasVoted: queryArg.hasVoted,
                        isDoNotContact: queryArg.isDoNotContact,
                        electionId: queryArg.electionId,
                        action: queryArg.action,
                    },
                }),
                providesTags: ["voters"],
            }),
            runBulkAction: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/bulk`,
                    method: "POST",
                    body: queryArg.bulkActionRequest,
                }),
                invalidatesTags: ["voters"],
            }),
            getVoter: build.query({
                query: (queryArg) => ({ url: `/voters/${queryArg.voterId}` }),
                providesTags: ["voters"],
            }),
            updateVoter: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}`,
                    method: "PUT",
                    body: queryArg.voterUpdateRequest,
                }),
                invalidatesTags: ["voters"],
            }),
            updateVoterFlags: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}`,
                    method: "PATCH",
                    body: queryArg.voterFlagsRequest,
                }),
                invalidatesTags: ["voters"],
            }),
            deleteVoter: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}`,
                    method: "DELETE",
                }),
                invalidatesTags: ["voters"],
            }),
            claimVoter: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}/claim`,
                    method: "POST",
                }),
                invalidatesTags: ["voters"],
            }),
            releaseVoter: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}/release`,
                    method: "POST",
                }),
                invalidatesTags: ["voters"],
            }),
            markDoNotContact: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}/do-not-contact`,
                    method: "PUT",
                    body: queryArg.doNotContactRequest,
                }),
                invalidatesTags: ["voters"],
            }),
            removeDoNotContact: build.mutation({
                query: (queryArg) => ({
                    url: `/voters/${queryArg.voterId}/do-not-contact`,
                    method: "DELETE",
                }),
                invalidatesTags: ["voters"],
            }),
            listWrongNumbers: build.query({
                query: (queryArg) => ({
                    url: `/wrong-numbers`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["voters"],
            }),
            confirmWrongNumber: build.mutation({
                query: (queryArg) => ({
                    url: `/wrong-numbers/${queryArg.reportId}/confirm`,
                    method: "POST",
                }),
                invalidatesTags: ["voters"],
            }),
            rejectWrongNumber: build.mutation({
                query: (queryArg) => ({
                    url: `/wrong-numbers/${queryArg.reportId}/reject`,
                    method: "POST",
                }),
                invalidatesTags: ["voters"],
            }),
            listTasks: build.query({
                query: (queryArg) => ({
                    url: `/tasks`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        electionId: queryArg.electionId,
                        statusFilter: queryArg.statusFilter,
                        type: queryArg["type"],
                        assigneeId: queryArg.assigneeId,
                    },
                }),
                providesTags: ["tasks"],
            }),
            createTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks`,
                    method: "POST",
                    body: queryArg.taskCreateRequest,
                }),
                invalidatesTags: ["tasks"],
            }),
            listMyTasks: build.query({
                query: (queryArg) => ({
                    url: `/tasks/mine`,
                    params: {
                        campaignId: queryArg.campaignId,
                    },
                }),
                providesTags: ["tasks"],
            }),
            previewTaskVoters: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/voter-preview`,
                    method: "POST",
                    body: queryArg.taskVoterPreviewRequest,
                }),
                invalidatesTags: ["tasks"],
            }),
            getTask: build.query({
                query: (queryArg) => ({ url: `/tasks/${queryArg.taskId}` }),
                providesTags: ["tasks"],
            }),
            updateTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}`,
                    method: "PUT",
                    body: queryArg.taskUpdateRequest,
                }),
                invalidatesTags: ["tasks"],
            }),
            listTaskVoters: build.query({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}/voters`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        assigneeId: queryArg.assigneeId,
                        isCompleted: queryArg.isCompleted,
                    },
                }),
                providesTags: ["tasks"],
            }),
            listTaskVoterIds: build.query({
                query: (queryArg) => ({ url: `/tasks/${queryArg.taskId}/voter-ids` }),
                providesTags: ["tasks"],
            }),
            startTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}/start`,
                    method: "POST",
                }),
                invalidatesTags: ["tasks"],
            }),
            completeTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}/done`,
                    method: "POST",
                }),
                invalidatesTags: ["tasks"],
            }),
            cancelTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}/cancel`,
                    method: "POST",
                }),
                invalidatesTags: ["tasks"],
            }),
            handOverTask: build.mutation({
                query: (queryArg) => ({
                    url: `/tasks/${queryArg.taskId}/handover`,
                    method: "POST",
                    body: queryArg.taskHandoverRequest,
                }),
                invalidatesTags: ["tasks"],
            }),
            createOutreach: build.mutation({
                query: (queryArg) => ({
                    url: `/outreach`,
                    method: "POST",
                    body: queryArg.outreachRequest,
                }),
                invalidatesTags: ["outreach"],
            }),
            listOutreach: build.query({
                query: (queryArg) => ({
                    url: `/outreach`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        voterId: queryArg.voterId,
                        campaignId: queryArg.campaignId,
                        userId: queryArg.userId,
                        since: queryArg.since,
                    },
                }),
                providesTags: ["outreach"],
            }),
            voidOutreach: build.mutation({
                query: (queryArg) => ({
                    url: `/outreach/${queryArg.outreachId}/void`,
                    method: "POST",
                }),
                invalidatesTags: ["outreach"],
            }),
            getWorkingSet: build.query({
                query: (queryArg) => ({
                    url: `/working-set`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        voterId: queryArg.voterId,
                        knownVersion: queryArg.knownVersion,
                    },
                }),
                providesTags: ["workingSet"],
            }),
            lookUpMatches: build.mutation({
                query: (queryArg) => ({
                    url: `/matches/lookup`,
                    method: "POST",
                    body: queryArg.matchLookupRequest,
                }),
                invalidatesTags: ["matches"],
            }),
            listMatches: build.query({
                query: (queryArg) => ({
                    url: `/matches`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                        electionId: queryArg.electionId,
                        status: queryArg.status,
                    },
                }),
                providesTags: ["matches"],
            }),
            deleteMatches: build.mutation({
                query: () => ({ url: `/matches`, method: "DELETE" }),
                invalidatesTags: ["matches"],
            }),
            getMatchSummary: build.query({
                query: (queryArg) => ({
                    url: `/matches/summary`,
                    params: {
                        electionId: queryArg.electionId,
                    },
                }),
                providesTags: ["matches"],
            }),
            confirmMatch: build.mutation({
                query: (queryArg) => ({
                    url: `/matches/${queryArg.matchId}/confirm`,
                    method: "POST",
                }),
                invalidatesTags: ["matches"],
            }),
            dismissMatch: build.mutation({
                query: (queryArg) => ({
                    url: `/matches/${queryArg.matchId}/dismiss`,
                    method: "POST",
                }),
                invalidatesTags: ["matches"],
            }),
            restoreMatch: build.mutation({
                query: (queryArg) => ({
                    url: `/matches/${queryArg.matchId}/restore`,
                    method: "POST",
                }),
                invalidatesTags: ["matches"],
            }),
            listNotifications: build.query({
                query: (queryArg) => ({
                    url: `/notifications`,
                    params: {
                        cursor: queryArg.cursor,
                        limit: queryArg.limit,
                    },
                }),
                providesTags: ["notifications"],
            }),
            markAllNotificationsRead: build.mutation({
                query: () => ({ url: `/notifications/read`, method: "POST" }),
                invalidatesTags: ["notifications"],
            }),
            markNotificationRead: build.mutation({
                query: (queryArg) => ({
                    url: `/notifications/${queryArg.notificationId}/read`,
                    method: "POST",
                }),
                invalidatesTags: ["notifications"],
            }),
            getNotificationSettings: build.query({
                query: () => ({ url: `/notifications/settings` }),
                providesTags: ["notifications"],
            }),
            updateNotificationSetting: build.mutation({
                query: (queryArg) => ({
                    url: `/notifications/settings`,
                    method: "PATCH",
                    body: queryArg.notificationSettingRequest,
                }),
                invalidatesTags: ["notifications"],
            }),
            listReminders: build.query({
                query: () => ({ url: `/notifications/reminders` }),
                providesTags: ["reminders"],
            }),
            setPushToken: build.mutation({
                query: (queryArg) => ({
                    url: `/notifications/push-token`,
                    method: "PUT",
                    body: queryArg.pushTokenRequest,
                }),
                invalidatesTags: ["devices"],
            }),
            getDashboard: build.query({
                query: (queryArg) => ({
                    url: `/dashboard`,
                    params: {
                        campaignId: queryArg.campaignId,
                    },
                }),
                providesTags: ["dashboard"],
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
    useRequestResetCodeMutation,
    useResetPasswordMutation,
    useGetAccountQuery,
    useDeleteAccountMutation,
    useUpdateAccountMutation,
    useChangePasswordMutation,
    useListSoleManagerCampaignsQuery,
    useListCampaignsQuery,
    useCreateCampaignMutation,
    useJoinCampaignMutation,
    useUpdateCampaignMutation,
    useDeleteCampaignMutation,
    useRegenerateInviteCodeMutation,
    useSetJoiningMutation,
    useLeaveCampaignMutation,
    useListMembersQuery,
    useSetMemberRoleMutation,
    useRemoveMemberMutation,
    useRestoreMemberMutation,
    useListElectionsQuery,
    useCreateElectionMutation,
    useUpdateElectionMutation,
    useImportVotersMutation,
    useImportVotedFileMutation,
    useExportVotersQuery,
    useExportOutreachQuery,
    useListVotersQuery,
    useCreateVoterMutation,
    useListPrecinctsQuery,
    usePreviewBulkActionQuery,
    useRunBulkActionMutation,
    useGetVoterQuery,
    useUpdateVoterMutation,
    useUpdateVoterFlagsMutation,
    useDeleteVoterMutation,
    useClaimVoterMutation,
    useReleaseVoterMutation,
    useMarkDoNotContactMutation,
    useRemoveDoNotContactMutation,
    useListWrongNumbersQuery,
    useConfirmWrongNumberMutation,
    useRejectWrongNumberMutation,
    useListTasksQuery,
    useCreateTaskMutation,
    useListMyTasksQuery,
    usePreviewTaskVotersMutation,
    useGetTaskQuery,
    useUpdateTaskMutation,
    useListTaskVotersQuery,
    useListTaskVoterIdsQuery,
    useStartTaskMutation,
    useCompleteTaskMutation,
    useCancelTaskMutation,
    useHandOverTaskMutation,
    useCreateOutreachMutation,
    useListOutreachQuery,
    useVoidOutreachMutation,
    useGetWorkingSetQuery,
    useLookUpMatchesMutation,
    useListMatchesQuery,
    useDeleteMatchesMutation,
    useGetMatchSummaryQuery,
    useConfirmMatchMutation,
    useDismissMatchMutation,
    useRestoreMatchMutation,
    useListNotificationsQuery,
    useMarkAllNotificationsReadMutation,
    useMarkNotificationReadMutation,
    useGetNotificationSettingsQuery,
    useUpdateNotificationSettingMutation,
    useListRemindersQuery,
    useSetPushTokenMutation,
    useGetDashboardQuery,
    useGetHealthQuery,
} = injectedRtkApi;
