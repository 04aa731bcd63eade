// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Reset Code */
        post: operations["request_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Password */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/sole-manager-campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Sole Manager Campaigns
         * @description List the campaigns that block the deletion of the caller's account.
         */
        get: operations["list_sole_manager_campaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Campaigns */
        get: operations["list_campaigns"];
        put?: never;
        /**
         * Create Campaign
         * @description A replayed `clientId` updates and returns the campaign that it created.
         */
        post: operations["create_campaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join Campaign */
        post: operations["join_campaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Campaign */
        put: operations["update_campaign"];
        post?: never;
        /** Delete Campaign */
        delete: operations["delete_campaign"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Regenerate Invite Code */
        post: operations["regenerate_invite_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/joining": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Joining */
        put: operations["set_joining"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave Campaign */
        post: operations["leave_campaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["list_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/members/{member_id}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Member Role */
        put: operations["set_member_role"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/members/{member_id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Remove Member
         * @description Remove the member, and regenerate the campaign's invite code.
         */
        post: operations["remove_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/members/{member_id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Restore Member
         * @description Readmit a removed member as a volunteer.
         */
        post: operations["restore_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/elections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Elections */
        get: operations["list_elections"];
        put?: never;
        /** Create Election */
        post: operations["create_election"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/elections/{election_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Election */
        put: operations["update_election"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Voters */
        post: operations["import_voters"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/import-voted": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Voted File */
        post: operations["import_voted_file"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Voters */
        get: operations["export_voters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/outreach/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Outreach */
        get: operations["export_outreach"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Voters */
        get: operations["list_voters"];
        put?: never;
        /** Create Voter */
        post: operations["create_voter"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/precincts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Precincts */
        get: operations["list_precincts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/bulk-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Bulk Action */
        get: operations["preview_bulk_action"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/bulk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Run Bulk Action */
        post: operations["run_bulk_action"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/{voter_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Voter */
        get: operations["get_voter"];
        /** Update Voter */
        put: operations["update_voter"];
        post?: never;
        /** Delete Voter */
        delete: operations["delete_voter"];
        options?: never;
        head?: never;
        /** Update Voter Flags */
        patch: operations["update_voter_flags"];
        trace?: never;
    };
    "/voters/{voter_id}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim Voter */
        post: operations["claim_voter"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/{voter_id}/release": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Release Voter */
        post: operations["release_voter"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voters/{voter_id}/do-not-contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Do Not Contact */
        put: operations["mark_do_not_contact"];
        post?: never;
        /** Remove Do Not Contact */
        delete: operations["remove_do_not_contact"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-numbers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Wrong Numbers */
        get: operations["list_wrong_numbers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-numbers/{report_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Wrong Number */
        post: operations["confirm_wrong_number"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-numbers/{report_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Wrong Number */
        post: operations["reject_wrong_number"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Tasks */
        get: operations["list_tasks"];
        put?: never;
        /** Create Task */
        post: operations["create_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List My Tasks */
        get: operations["list_my_tasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/voter-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Task Voters
         * @description Count the voters that a task would have. Nothing is written.
         */
        post: operations["preview_task_voters"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Task */
        get: operations["get_task"];
        /** Update Task */
        put: operations["update_task"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/voters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Task Voters */
        get: operations["list_task_voters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/voter-ids": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Task Voter Ids */
        get: operations["list_task_voter_ids"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Task */
        post: operations["start_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/done": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete Task */
        post: operations["complete_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Task */
        post: operations["cancel_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/handover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hand Over Task */
        post: operations["hand_over_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/outreach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Outreach
         * @description List unvoided entries, newest first. Other members' activity is for managers only.
         */
        get: operations["list_outreach"];
        put?: never;
        /**
         * Create Outreach
         * @description Log an entry. A replayed `clientId` returns the stored entry and changes nothing.
         */
        post: operations["create_outreach"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/outreach/{outreach_id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Void Outreach
         * @description Withdraw a mistaken entry, as its author or a manager.
         */
        post: operations["void_outreach"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/working-set": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Working Set
         * @description List the voters that the caller's phone saves for offline use. Null fields are omitted.
         */
        get: operations["get_working_set"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Look Up Matches */
        post: operations["look_up_matches"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Matches */
        get: operations["list_matches"];
        put?: never;
        post?: never;
        /** Delete Matches */
        delete: operations["delete_matches"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Match Summary */
        get: operations["get_match_summary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/{match_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Match */
        post: operations["confirm_match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/{match_id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismiss Match */
        post: operations["dismiss_match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/{match_id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore Match */
        post: operations["restore_match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description List the caller's notifications from all their campaigns, newest first.
         */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark All Notifications Read */
        post: operations["mark_all_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{notification_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notification Read */
        post: operations["mark_notification_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notification Settings */
        get: operations["get_notification_settings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Notification Setting */
        patch: operations["update_notification_setting"];
        trace?: never;
    };
    "/notifications/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Reminders
         * @description List the alerts that the phone schedules, so that they appear with the app closed.
         */
        get: operations["list_reminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Push Token */
        put: operations["set_push_token"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Dashboard */
        get: operations["get_dashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Return 200 if the database answers.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountUpdateRequest */
        AccountUpdateRequest: {
            /** Displayname */
            displayName: string;
        };
        /** AssignmentResponse */
        AssignmentResponse: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            status: components["schemas"]["AssignmentStatus"];
            /** Completedat */
            completedAt: string | null;
            /** Votercount */
            voterCount: number;
            /** Completedcount */
            completedCount: number;
        };
        /**
         * AssignmentStatus
         * @enum {string}
         */
        AssignmentStatus: "open" | "in_progress" | "done";
        /** Body_import_voted_file */
        Body_import_voted_file: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Importoptions */
            importOptions: string;
        };
        /** Body_import_voters */
        Body_import_voters: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Importoptions */
            importOptions: string;
        };
        /**
         * BulkAction
         * @enum {string}
         */
        BulkAction:
            | "mark_priority"
            | "clear_priority"
            | "mark_voted"
            | "clear_voted"
            | "release_claims"
            | "delete";
        /** BulkActionRequest */
        BulkActionRequest: {
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            action: components["schemas"]["BulkAction"];
            voterFilter: components["schemas"]["VoterFilter"];
            /**
             * Confirmedcount
             * @description The action is refused if it would change more voters.
             */
            confirmedCount?: number | null;
        };
        /** BulkActionResponse */
        BulkActionResponse: {
            /** Affectedcount */
            affectedCount: number;
        };
        /** BulkPreviewResponse */
        BulkPreviewResponse: {
            /** Matchedcount */
            matchedCount: number;
            /** Affectedcount */
            affectedCount: number;
        };
        /** CampaignCreateRequest */
        CampaignCreateRequest: {
            /** Name */
            name: string;
            /** Regioncode */
            regionCode: string;
            /** Timezone */
            timeZone: string;
            /** Clientid */
            clientId?: string | null;
        };
        /** CampaignListResponse */
        CampaignListResponse: {
            /** Items */
            items: components["schemas"]["CampaignResponse"][];
            /**
             * Removedcampaigns
             * @description The campaigns from which a manager removed the caller.
             */
            removedCampaigns: components["schemas"]["RemovedCampaign"][];
        };
        /** CampaignRequest */
        CampaignRequest: {
            /** Name */
            name: string;
            /** Regioncode */
            regionCode: string;
            /** Timezone */
            timeZone: string;
        };
        /** CampaignResponse */
        CampaignResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Regioncode */
            regionCode: string;
            /** Timezone */
            timeZone: string;
            role: components["schemas"]["Role"];
            /**
             * Invitecode
             * @description Null for volunteers.
             */
            inviteCode: string | null;
            /** Isjoiningopen */
            isJoiningOpen: boolean;
            /** Elections */
            elections: components["schemas"]["ElectionResponse"][];
        };
        /**
         * ClaimStatus
         * @enum {string}
         */
        ClaimStatus: "unclaimed" | "claimed" | "mine" | "stale";
        /**
         * ColumnMapping
         * @description Zero-based column indexes per field.
         *
         *     `phone`, `supportLevel` and `doNotContact` take the first usable value. The other fields join
         *     their values in order.
         */
        ColumnMapping: {
            /**
             * Externalid
             * @default []
             */
            externalId: number[];
            /**
             * Firstname
             * @default []
             */
            firstName: number[];
            /**
             * Lastname
             * @default []
             */
            lastName: number[];
            /**
             * Fullname
             * @default []
             */
            fullName: number[];
            /**
             * Phoneareacode
             * @default []
             */
            phoneAreaCode: number[];
            /**
             * Phone
             * @default []
             */
            phone: number[];
            /**
             * Addressline
             * @default []
             */
            addressLine: number[];
            /**
             * City
             * @default []
             */
            city: number[];
            /**
             * Postalcode
             * @default []
             */
            postalCode: number[];
            /**
             * Precinct
             * @default []
             */
            precinct: number[];
            /**
             * Supportlevel
             * @default []
             */
            supportLevel: number[];
            /**
             * Donotcontact
             * @default []
             */
            doNotContact: number[];
        };
        /** DailyOutreach */
        DailyOutreach: {
            /**
             * Day
             * Format: date
             */
            day: string;
            /** Outreachcount */
            outreachCount: number;
        };
        /** DashboardResponse */
        DashboardResponse: {
            personal: components["schemas"]["PersonalCounts"];
            /** @description Null for volunteers. */
            overview: components["schemas"]["ManagerOverview"] | null;
        };
        /**
         * DoNotContactReason
         * @enum {string}
         */
        DoNotContactReason: "asked" | "moved" | "deceased";
        /** DoNotContactRequest */
        DoNotContactRequest: {
            reason: components["schemas"]["DoNotContactReason"];
        };
        /** ElectionCounts */
        ElectionCounts: {
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Votercount */
            voterCount: number;
            /** Claimedcount */
            claimedCount: number;
            /** Staleclaimcount */
            staleClaimCount: number;
            /** Contactedcount */
            contactedCount: number;
            /** Votedcount */
            votedCount: number;
            /** Supportercount */
            supporterCount: number;
            /** Unvotedsupportercount */
            unvotedSupporterCount: number;
            /** Votercountbysupportlevel */
            voterCountBySupportLevel: {
                [key: string]: number;
            };
            /** Wrongnumbercount */
            wrongNumberCount: number;
            /** Opentaskcount */
            openTaskCount: number;
            /** Overduetaskcount */
            overdueTaskCount: number;
            /** Donetaskcount */
            doneTaskCount: number;
        };
        /** ElectionCreateRequest */
        ElectionCreateRequest: {
            /** Name */
            name: string;
            /**
             * Electiondate
             * Format: date
             */
            electionDate: string;
            status: components["schemas"]["ElectionStatus"];
            /**
             * Sourceelectionid
             * @description Another election of the campaign whose voters are copied.
             */
            sourceElectionId?: string | null;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
        };
        /** ElectionListResponse */
        ElectionListResponse: {
            /** Items */
            items: components["schemas"]["ElectionResponse"][];
        };
        /** ElectionResponse */
        ElectionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /** Name */
            name: string;
            /**
             * Electiondate
             * Format: date
             */
            electionDate: string;
            status: components["schemas"]["ElectionStatus"];
            /** Votersaddedat */
            votersAddedAt: string | null;
        };
        /**
         * ElectionStatus
         * @enum {string}
         */
        ElectionStatus: "upcoming" | "active" | "closed";
        /** ElectionUpdateRequest */
        ElectionUpdateRequest: {
            /** Name */
            name: string;
            /**
             * Electiondate
             * Format: date
             */
            electionDate: string;
            status: components["schemas"]["ElectionStatus"];
            /**
             * Sourceelectionid
             * @description Another election of the campaign whose voters are copied.
             */
            sourceElectionId?: string | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Errorcode */
            errorCode: string;
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: {
                [key: string]: string;
            };
        };
        /** HealthResponse */
        HealthResponse: {
            /** Status */
            status: string;
        };
        /** ImportIssue */
        ImportIssue: {
            reason: components["schemas"]["IssueReason"];
            /**
             * Isskipped
             * @description False if the rows were imported without the value.
             */
            isSkipped: boolean;
            /** Rowcount */
            rowCount: number;
            /**
             * Rows
             * @description The first 200 rows.
             */
            rows: components["schemas"]["IssueRow"][];
        };
        /** ImportOptions */
        ImportOptions: {
            /**
             * Delimiter
             * @enum {string}
             */
            delimiter: "," | ";" | "\t" | "|";
            /**
             * Headerrowindex
             * @description Zero-based, counting empty rows. Null for a file without a header.
             */
            headerRowIndex: number | null;
            columnMapping: components["schemas"]["ColumnMapping"];
            /**
             * Issupportscalereversed
             * @description Whether 1 means strong support in the file.
             * @default false
             */
            isSupportScaleReversed: boolean;
        };
        /** ImportResponse */
        ImportResponse: {
            /** Importedcount */
            importedCount: number;
            /** Createdcount */
            createdCount: number;
            /**
             * Updatedcount
             * @description Rows that matched a stored voter, changed or not.
             */
            updatedCount: number;
            /** Skippedcount */
            skippedCount: number;
            /** Issues */
            issues: components["schemas"]["ImportIssue"][];
        };
        /**
         * IssueReason
         * @enum {string}
         */
        IssueReason:
            | "missing_name"
            | "duplicate"
            | "id_conflict"
            | "ambiguous_match"
            | "extra_cells"
            | "value_too_long"
            | "missing_id"
            | "unknown_id"
            | "unusable_phone"
            | "unusable_support_level"
            | "unusable_do_not_contact";
        /** IssueRow */
        IssueRow: {
            /**
             * Rownumber
             * @description One-based, as a spreadsheet shows it.
             */
            rowNumber: number;
            /** Value */
            value: string;
        };
        /** JoinRequest */
        JoinRequest: {
            /** Invitecode */
            inviteCode: string;
        };
        /** JoiningRequest */
        JoiningRequest: {
            /** Isjoiningopen */
            isJoiningOpen: boolean;
        };
        /** LeaderboardRow */
        LeaderboardRow: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Outreachcount */
            outreachCount: number;
        };
        /** ManagerOverview */
        ManagerOverview: {
            /**
             * Elections
             * @description The active elections or, if there is none, the upcoming ones.
             */
            elections: components["schemas"]["ElectionCounts"][];
            activity: components["schemas"]["RecentActivity"];
            setup: components["schemas"]["SetupProgress"];
        };
        /** MatchLookupRequest */
        MatchLookupRequest: {
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Phonehashes
             * @description SHA-256 digests of E.164 numbers.
             */
            phoneHashes: string[];
            /**
             * Shouldnotify
             * @description Whether new matches produce a match_found notification.
             * @default true
             */
            shouldNotify: boolean;
        };
        /** MatchLookupResponse */
        MatchLookupResponse: {
            /**
             * Voterids
             * @description One list per submitted hash, in order.
             */
            voterIds: string[][];
        };
        /** MatchPage */
        MatchPage: {
            /** Items */
            items: components["schemas"]["MatchResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** MatchResponse */
        MatchResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Voterid
             * Format: uuid
             */
            voterId: string;
            status: components["schemas"]["MatchStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            voter: components["schemas"]["VoterSummary"];
        };
        /**
         * MatchStatus
         * @enum {string}
         */
        MatchStatus: "suggested" | "confirmed" | "dismissed";
        /** MatchSummary */
        MatchSummary: {
            /** Suggestedcount */
            suggestedCount: number;
            /** Confirmedcount */
            confirmedCount: number;
            /** Dismissedcount */
            dismissedCount: number;
            /** Hasvoters */
            hasVoters: boolean;
            /** Hasphonenumbers */
            hasPhoneNumbers: boolean;
        };
        /** MemberListResponse */
        MemberListResponse: {
            /**
             * Items
             * @description Managers, then volunteers, then removed members, each by name.
             */
            items: components["schemas"]["MemberResponse"][];
        };
        /** MemberResponse */
        MemberResponse: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["MembershipStatus"];
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /**
             * Claimcount
             * @description Claims in unclosed elections.
             */
            claimCount: number;
            /**
             * Outreachcount
             * @description Unvoided entries in all elections.
             */
            outreachCount: number;
            /**
             * Opentaskcount
             * @description Unfinished assignments in unclosed elections.
             */
            openTaskCount: number;
        };
        /** MemberRoleRequest */
        MemberRoleRequest: {
            role: components["schemas"]["Role"];
        };
        /**
         * MembershipStatus
         * @enum {string}
         */
        MembershipStatus: "active" | "removed";
        /** MyTasksResponse */
        MyTasksResponse: {
            /** Items */
            items: components["schemas"]["TaskResponse"][];
        };
        /** NotificationPage */
        NotificationPage: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
            /** Unreadcount */
            unreadCount: number;
        };
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Alertid
             * @description Equal for a reminder and its notification, so that a phone alerts once.
             */
            alertId: string;
            type: components["schemas"]["NotificationType"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Refid
             * Format: uuid
             * @description The task or voter to open; otherwise equal to electionId.
             */
            refId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Campaignname */
            campaignName: string;
            /**
             * Shouldalert
             * @description False once it is read, and for a due task after that day's evening.
             */
            shouldAlert: boolean;
            /** Readat */
            readAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** NotificationSettingRequest */
        NotificationSettingRequest: {
            type: components["schemas"]["NotificationType"];
            /** Isenabled */
            isEnabled: boolean;
        };
        /** NotificationSettingsResponse */
        NotificationSettingsResponse: {
            /** Mutedtypes */
            mutedTypes: components["schemas"]["NotificationType"][];
        };
        /**
         * NotificationType
         * @enum {string}
         */
        NotificationType:
            "task_assigned" | "task_due" | "claim_released" | "match_found" | "election_update";
        /**
         * OutreachMethod
         * @enum {string}
         */
        OutreachMethod: "call" | "text" | "door" | "in_person";
        /** OutreachPage */
        OutreachPage: {
            /** Items */
            items: components["schemas"]["OutreachResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** OutreachRequest */
        OutreachRequest: {
            /**
             * Clientid
             * @description The idempotency key.
             */
            clientId: string;
            /**
             * Voterid
             * Format: uuid
             */
            voterId: string;
            /** Taskid */
            taskId?: string | null;
            method: components["schemas"]["OutreachMethod"];
            result: components["schemas"]["OutreachResult"];
            /** Supportlevel */
            supportLevel?: number | null;
            /** Note */
            note?: string | null;
            /** Followupdate */
            followUpDate?: string | null;
            doNotContactReason?: components["schemas"]["DoNotContactReason"] | null;
            /**
             * Occurredat
             * @description Defaults to the present.
             */
            occurredAt?: string | null;
            /**
             * Sentat
             * @description The device's time at this attempt, which reveals clock skew.
             */
            sentAt?: string | null;
        };
        /** OutreachResponse */
        OutreachResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Clientid */
            clientId: string;
            /** Userid */
            userId: string | null;
            /** Username */
            userName: string;
            method: components["schemas"]["OutreachMethod"];
            result: components["schemas"]["OutreachResult"];
            /** Supportlevel */
            supportLevel: number | null;
            /** Note */
            note: string;
            /** Followupdate */
            followUpDate: string | null;
            doNotContactReason: components["schemas"]["DoNotContactReason"] | null;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Voterid
             * Format: uuid
             */
            voterId: string;
            voter: components["schemas"]["OutreachVoterName"];
            /** Taskid */
            taskId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Voidedat */
            voidedAt: string | null;
        };
        /**
         * OutreachResult
         * @enum {string}
         */
        OutreachResult: "reached" | "no_answer" | "left_message" | "refused" | "wrong_number";
        /** OutreachSummary */
        OutreachSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Clientid */
            clientId: string;
            /** Userid */
            userId: string | null;
            /** Username */
            userName: string;
            method: components["schemas"]["OutreachMethod"];
            result: components["schemas"]["OutreachResult"];
            /** Supportlevel */
            supportLevel: number | null;
            /** Note */
            note: string;
            /** Followupdate */
            followUpDate: string | null;
            doNotContactReason: components["schemas"]["DoNotContactReason"] | null;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
        };
        /** OutreachVoterName */
        OutreachVoterName: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Email */
            email: string;
            /** Resetcode */
            resetCode: string;
            /** Password */
            password: string;
        };
        /** PersonalCounts */
        PersonalCounts: {
            /** Opentaskcount */
            openTaskCount: number;
            /** Claimcountbyelectionid */
            claimCountByElectionId: {
                [key: string]: number;
            };
            /** Suggestedmatchcountbyelectionid */
            suggestedMatchCountByElectionId: {
                [key: string]: number;
            };
            /**
             * Weekstartdate
             * Format: date
             * @description Monday of this week in the campaign's time zone.
             */
            weekStartDate: string;
            /** Weekoutreachcount */
            weekOutreachCount: number;
        };
        /**
         * PhoneRestriction
         * @description Why a phone number must not be called or texted.
         * @enum {string}
         */
        PhoneRestriction: "opted_out" | "wrong_number";
        /** PrecinctListResponse */
        PrecinctListResponse: {
            /** Items */
            items: components["schemas"]["PrecinctSummary"][];
            /** Istruncated */
            isTruncated: boolean;
        };
        /** PrecinctSummary */
        PrecinctSummary: {
            /** Name */
            name: string;
            /** Votercount */
            voterCount: number;
        };
        /** PushTokenRequest */
        PushTokenRequest: {
            /** Pushtoken */
            pushToken: string | null;
        };
        /** RecentActivity */
        RecentActivity: {
            /**
             * Days
             * @description The last 7 days, oldest first.
             */
            days: components["schemas"]["DailyOutreach"][];
            /** Leaderboard */
            leaderboard: components["schemas"]["LeaderboardRow"][];
        };
        /** ReminderListResponse */
        ReminderListResponse: {
            /** Items */
            items: components["schemas"]["ReminderResponse"][];
        };
        /** ReminderResponse */
        ReminderResponse: {
            /**
             * Alertid
             * @description Equal for a reminder and its notification, so that a phone alerts once.
             */
            alertId: string;
            type: components["schemas"]["NotificationType"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Refid
             * Format: uuid
             * @description The task or voter to open; otherwise equal to electionId.
             */
            refId: string;
            /**
             * Triggerat
             * Format: date-time
             */
            triggerAt: string;
        };
        /** RemovedCampaign */
        RemovedCampaign: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** ResetCodeRequest */
        ResetCodeRequest: {
            /** Email */
            email: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "manager" | "volunteer";
        /** SessionResponse */
        SessionResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
        };
        /** SetupProgress */
        SetupProgress: {
            /** Hasvoters */
            hasVoters: boolean;
            /** Hasothermembers */
            hasOtherMembers: boolean;
            /** Hastasks */
            hasTasks: boolean;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName: string;
        };
        /** SoleManagerCampaignListResponse */
        SoleManagerCampaignListResponse: {
            /** Items */
            items: components["schemas"]["SoleManagerCampaignResponse"][];
        };
        /** SoleManagerCampaignResponse */
        SoleManagerCampaignResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /**
         * StreetSide
         * @enum {string}
         */
        StreetSide: "odd" | "even";
        /**
         * TaskCreateRequest
         * @description A repeated clientId updates the task that its first request created.
         */
        TaskCreateRequest: {
            /**
             * Assigneeids
             * @default []
             */
            assigneeIds: string[];
            /** Voterids */
            voterIds?: string[] | null;
            voterFilter?: components["schemas"]["VoterFilter"] | null;
            /**
             * Includesreservedvoters
             * @description Whether voterFilter also selects voters who are in another unfinished task or claimed by someone other than the assignees.
             * @default false
             */
            includesReservedVoters: boolean;
            /** Title */
            title: string;
            type: components["schemas"]["TaskType"];
            /** Description */
            description?: string | null;
            /** Script */
            script?: string | null;
            /** Duedate */
            dueDate?: string | null;
            /**
             * Issplit
             * @description Whether each voter is on the list of only one assignee.
             * @default true
             */
            isSplit: boolean;
            /** Clientid */
            clientId?: string | null;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
        };
        /** TaskHandoverRequest */
        TaskHandoverRequest: {
            /**
             * Fromuserid
             * Format: uuid
             */
            fromUserId: string;
            /**
             * Touserid
             * Format: uuid
             */
            toUserId: string;
        };
        /** TaskPage */
        TaskPage: {
            /** Items */
            items: components["schemas"]["TaskResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** TaskResponse */
        TaskResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Title */
            title: string;
            type: components["schemas"]["TaskType"];
            /** Description */
            description: string | null;
            /** Script */
            script: string | null;
            /** Duedate */
            dueDate: string | null;
            status: components["schemas"]["TaskStatus"];
            /** Issplit */
            isSplit: boolean;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Isoverdue */
            isOverdue: boolean;
            /** Votercount */
            voterCount: number;
            /** Completedcount */
            completedCount: number;
            /** Assignments */
            assignments: components["schemas"]["AssignmentResponse"][];
        };
        /**
         * TaskSlot
         * @description A voter's position on the caller's list in one unfinished task.
         */
        TaskSlot: {
            /**
             * Taskid
             * Format: uuid
             */
            taskId: string;
            /** Sortindex */
            sortIndex: number;
            /** Doorindex */
            doorIndex: number;
            streetSide: components["schemas"]["StreetSide"] | null;
            /** Iscompleted */
            isCompleted: boolean;
        };
        /**
         * TaskStatus
         * @enum {string}
         */
        TaskStatus: "open" | "in_progress" | "done" | "cancelled";
        /**
         * TaskStatusFilter
         * @enum {string}
         */
        TaskStatusFilter: "open" | "in_progress" | "done" | "cancelled" | "unfinished" | "overdue";
        /**
         * TaskType
         * @enum {string}
         */
        TaskType: "calls" | "texts" | "canvass" | "event" | "other";
        /**
         * TaskUpdateRequest
         * @description Without voterIds and voterFilter, the task's voters are unchanged.
         */
        TaskUpdateRequest: {
            /**
             * Assigneeids
             * @default []
             */
            assigneeIds: string[];
            /** Voterids */
            voterIds?: string[] | null;
            voterFilter?: components["schemas"]["VoterFilter"] | null;
            /**
             * Includesreservedvoters
             * @description Whether voterFilter also selects voters who are in another unfinished task or claimed by someone other than the assignees.
             * @default false
             */
            includesReservedVoters: boolean;
            /** Title */
            title: string;
            type: components["schemas"]["TaskType"];
            /** Description */
            description?: string | null;
            /** Script */
            script?: string | null;
            /** Duedate */
            dueDate?: string | null;
            /**
             * Issplit
             * @description Whether each voter is on the list of only one assignee.
             * @default true
             */
            isSplit: boolean;
        };
        /** TaskVoterIdsResponse */
        TaskVoterIdsResponse: {
            /** Voterids */
            voterIds: string[];
        };
        /** TaskVoterPage */
        TaskVoterPage: {
            /** Items */
            items: components["schemas"]["TaskVoterResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** TaskVoterPreviewRequest */
        TaskVoterPreviewRequest: {
            /**
             * Assigneeids
             * @default []
             */
            assigneeIds: string[];
            /** Voterids */
            voterIds?: string[] | null;
            voterFilter?: components["schemas"]["VoterFilter"] | null;
            /**
             * Includesreservedvoters
             * @description Whether voterFilter also selects voters who are in another unfinished task or claimed by someone other than the assignees.
             * @default false
             */
            includesReservedVoters: boolean;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Taskid
             * @description The task that is being edited.
             */
            taskId?: string | null;
        };
        /** TaskVoterPreviewResponse */
        TaskVoterPreviewResponse: {
            /**
             * Votercount
             * @description The voters that the task would have.
             */
            voterCount: number;
            /**
             * Reservedcount
             * @description Excluded unless includesReservedVoters is set.
             */
            reservedCount: number;
            /**
             * Uncontactablecount
             * @description Excluded: voted or do not contact.
             */
            uncontactableCount: number;
            /** Maxvotercount */
            maxVoterCount: number;
        };
        /** TaskVoterResponse */
        TaskVoterResponse: {
            voter: components["schemas"]["VoterSummary"];
            /**
             * Assigneeid
             * @description Null when every assignee has the voter.
             */
            assigneeId: string | null;
            /** @description Of the voter's latest entry in this task. */
            result: components["schemas"]["OutreachResult"] | null;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** VotedColumnMapping */
        VotedColumnMapping: {
            /** Externalid */
            externalId: number[];
        };
        /** VotedImportOptions */
        VotedImportOptions: {
            /**
             * Delimiter
             * @enum {string}
             */
            delimiter: "," | ";" | "\t" | "|";
            /**
             * Headerrowindex
             * @description Zero-based, counting empty rows. Null for a file without a header.
             */
            headerRowIndex: number | null;
            columnMapping: components["schemas"]["VotedColumnMapping"];
        };
        /** VotedImportResponse */
        VotedImportResponse: {
            /** Markedcount */
            markedCount: number;
            /** Alreadymarkedcount */
            alreadyMarkedCount: number;
            /** Skippedcount */
            skippedCount: number;
            /** Issues */
            issues: components["schemas"]["ImportIssue"][];
        };
        /** VoterCreationRequest */
        VoterCreationRequest: {
            /**
             * Firstname
             * @default
             */
            firstName: string;
            /** Lastname */
            lastName: string;
            /**
             * Phone
             * @default
             */
            phone: string;
            /**
             * Addressline
             * @default
             */
            addressLine: string;
            /**
             * City
             * @default
             */
            city: string;
            /**
             * Postalcode
             * @default
             */
            postalCode: string;
            /**
             * Precinct
             * @default
             */
            precinct: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /**
             * Externalid
             * @default
             */
            externalId: string;
        };
        /**
         * VoterFilter
         * @description The one filter of the list, dashboard tiles, task creation, bulk actions and export.
         */
        VoterFilter: {
            /**
             * Search
             * @default
             */
            search: string;
            /**
             * Precinct
             * @default []
             */
            precinct: string[];
            /**
             * Supportlevel
             * @description 0 matches voters without a support level.
             * @default []
             */
            supportLevel: number[];
            claimStatus?: components["schemas"]["ClaimStatus"] | null;
            /** Iscontacted */
            isContacted?: boolean | null;
            lastResult?: components["schemas"]["OutreachResult"] | null;
            /** Lastcontactbefore */
            lastContactBefore?: string | null;
            /** Hasphone */
            hasPhone?: boolean | null;
            /** Ispriority */
            isPriority?: boolean | null;
            /** Hasvoted */
            hasVoted?: boolean | null;
            /** Isdonotcontact */
            isDoNotContact?: boolean | null;
        };
        /**
         * VoterFlagsRequest
         * @description An omitted flag keeps its value.
         */
        VoterFlagsRequest: {
            /** Ispriority */
            isPriority?: boolean | null;
            /** Hasvoted */
            hasVoted?: boolean | null;
        };
        /** VoterPage */
        VoterPage: {
            /** Items */
            items: components["schemas"]["VoterSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** VoterResponse */
        VoterResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Addressline */
            addressLine: string | null;
            /** Precinct */
            precinct: string | null;
            /** Supportlevel */
            supportLevel: number | null;
            /** Claimedby */
            claimedBy: string | null;
            /** Claimedbyname */
            claimedByName: string | null;
            /** Claimedat */
            claimedAt: string | null;
            /** Isclaimstale */
            isClaimStale: boolean;
            /** Contactcount */
            contactCount: number;
            /** Lastcontactat */
            lastContactAt: string | null;
            lastResult: components["schemas"]["OutreachResult"] | null;
            /** Ispriority */
            isPriority: boolean;
            /** Hasvoted */
            hasVoted: boolean;
            doNotContactReason: components["schemas"]["DoNotContactReason"] | null;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /** Externalid */
            externalId: string | null;
            /** Phonee164 */
            phoneE164: string | null;
            phoneRestriction: components["schemas"]["PhoneRestriction"] | null;
            /** City */
            city: string | null;
            /** Postalcode */
            postalCode: string | null;
            /**
             * Assignedtaskid
             * @description An unfinished task of the caller's that lists the voter.
             */
            assignedTaskId: string | null;
        };
        /**
         * VoterSummary
         * @description A list row. It carries no phone number.
         */
        VoterSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Addressline */
            addressLine: string | null;
            /** Precinct */
            precinct: string | null;
            /** Supportlevel */
            supportLevel: number | null;
            /** Claimedby */
            claimedBy: string | null;
            /** Claimedbyname */
            claimedByName: string | null;
            /** Claimedat */
            claimedAt: string | null;
            /** Isclaimstale */
            isClaimStale: boolean;
            /** Contactcount */
            contactCount: number;
            /** Lastcontactat */
            lastContactAt: string | null;
            lastResult: components["schemas"]["OutreachResult"] | null;
            /** Ispriority */
            isPriority: boolean;
            /** Hasvoted */
            hasVoted: boolean;
            doNotContactReason: components["schemas"]["DoNotContactReason"] | null;
        };
        /**
         * VoterUpdateRequest
         * @description Empty text clears a field.
         */
        VoterUpdateRequest: {
            /**
             * Firstname
             * @default
             */
            firstName: string;
            /** Lastname */
            lastName: string;
            /**
             * Phone
             * @default
             */
            phone: string;
            /**
             * Addressline
             * @default
             */
            addressLine: string;
            /**
             * City
             * @default
             */
            city: string;
            /**
             * Postalcode
             * @default
             */
            postalCode: string;
            /**
             * Precinct
             * @default
             */
            precinct: string;
        };
        /**
         * WorkingSetPage
         * @description The fields below are set on the first page of a request without `voterId`.
         */
        WorkingSetPage: {
            /** Items */
            items: components["schemas"]["WorkingSetVoter"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
            /** Version */
            version?: string | null;
            /**
             * Isunchanged
             * @description `version` equals `knownVersion`, so `items` is empty.
             * @default false
             */
            isUnchanged: boolean;
            /**
             * Omittedvotercount
             * @description Task voters above the limit.
             * @default 0
             */
            omittedVoterCount: number;
        };
        /** WorkingSetVoter */
        WorkingSetVoter: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Electionid
             * Format: uuid
             */
            electionId: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Addressline */
            addressLine: string | null;
            /** Precinct */
            precinct: string | null;
            /** Supportlevel */
            supportLevel: number | null;
            /** Claimedby */
            claimedBy: string | null;
            /** Claimedbyname */
            claimedByName: string | null;
            /** Claimedat */
            claimedAt: string | null;
            /** Isclaimstale */
            isClaimStale: boolean;
            /** Contactcount */
            contactCount: number;
            /** Lastcontactat */
            lastContactAt: string | null;
            lastResult: components["schemas"]["OutreachResult"] | null;
            /** Ispriority */
            isPriority: boolean;
            /** Hasvoted */
            hasVoted: boolean;
            doNotContactReason: components["schemas"]["DoNotContactReason"] | null;
            /**
             * Campaignid
             * Format: uuid
             */
            campaignId: string;
            /** Externalid */
            externalId: string | null;
            /** Phonee164 */
            phoneE164: string | null;
            phoneRestriction: components["schemas"]["PhoneRestriction"] | null;
            /** City */
            city: string | null;
            /** Postalcode */
            postalCode: string | null;
            /**
             * Followupdate
             * @description The caller's own follow-up.
             */
            followUpDate: string | null;
            latestEntry?: components["schemas"]["OutreachSummary"] | null;
            matchStatus?: components["schemas"]["MatchStatus"] | null;
            /** Taskslots */
            taskSlots?: components["schemas"]["TaskSlot"][];
            /**
             * Storagerank
             * @description A device that lacks space omits the highest ranks first.
             * @default 0
             */
            storageRank: number;
        };
        /** WrongNumberPage */
        WrongNumberPage: {
            /** Items */
            items: components["schemas"]["WrongNumberReport"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Set on the first page only.
             */
            totalCount: number | null;
        };
        /** WrongNumberReport */
        WrongNumberReport: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Phonee164 */
            phoneE164: string;
            voter: components["schemas"]["VoterSummary"];
            /** Reportedbyname */
            reportedByName: string;
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Note */
            note: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_sole_manager_campaigns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoleManagerCampaignListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_campaigns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_campaign: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_campaign: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_campaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_campaign: {
        parameters: {
            query: {
                /** @description The campaign's name, as a confirmation. */
                name: string;
            };
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    regenerate_invite_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_joining: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoiningRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_campaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_member_role: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
                member_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberRoleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_elections: {
        parameters: {
            query: {
                campaignId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ElectionListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_election: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ElectionCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ElectionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_election: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                election_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ElectionUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ElectionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_voters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_voters"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_voted_file: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_voted_file"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VotedImportResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_voters: {
        parameters: {
            query: {
                search?: string;
                precinct?: string[];
                /** @description 0 matches voters without a support level. */
                supportLevel?: number[];
                claimStatus?: components["schemas"]["ClaimStatus"] | null;
                isContacted?: boolean | null;
                lastResult?: components["schemas"]["OutreachResult"] | null;
                lastContactBefore?: string | null;
                hasPhone?: boolean | null;
                isPriority?: boolean | null;
                hasVoted?: boolean | null;
                isDoNotContact?: boolean | null;
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_outreach: {
        parameters: {
            query: {
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_voters: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                search?: string;
                precinct?: string[];
                /** @description 0 matches voters without a support level. */
                supportLevel?: number[];
                claimStatus?: components["schemas"]["ClaimStatus"] | null;
                isContacted?: boolean | null;
                lastResult?: components["schemas"]["OutreachResult"] | null;
                lastContactBefore?: string | null;
                hasPhone?: boolean | null;
                isPriority?: boolean | null;
                hasVoted?: boolean | null;
                isDoNotContact?: boolean | null;
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_voter: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoterCreationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_precincts: {
        parameters: {
            query: {
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrecinctListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_bulk_action: {
        parameters: {
            query: {
                search?: string;
                precinct?: string[];
                /** @description 0 matches voters without a support level. */
                supportLevel?: number[];
                claimStatus?: components["schemas"]["ClaimStatus"] | null;
                isContacted?: boolean | null;
                lastResult?: components["schemas"]["OutreachResult"] | null;
                lastContactBefore?: string | null;
                hasPhone?: boolean | null;
                isPriority?: boolean | null;
                hasVoted?: boolean | null;
                isDoNotContact?: boolean | null;
                electionId: string;
                action: components["schemas"]["BulkAction"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkPreviewResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    run_bulk_action: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkActionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkActionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoterUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_voter_flags: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoterFlagsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    claim_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    release_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoterResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_do_not_contact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DoNotContactRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_do_not_contact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_wrong_numbers: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WrongNumberPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_wrong_number: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reject_wrong_number: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_tasks: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                electionId: string;
                /** @description For a volunteer, this applies to their own assignment. */
                statusFilter?: components["schemas"]["TaskStatusFilter"] | null;
                type?: components["schemas"]["TaskType"] | null;
                assigneeId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_task: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_my_tasks: {
        parameters: {
            query: {
                campaignId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MyTasksResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_task_voters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskVoterPreviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskVoterPreviewResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_task_voters: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Ignored for a volunteer. */
                assigneeId?: string | null;
                isCompleted?: boolean | null;
            };
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskVoterPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_task_voter_ids: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskVoterIdsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    start_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    hand_over_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskHandoverRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_outreach: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                voterId?: string | null;
                campaignId?: string | null;
                userId?: string | null;
                /** @description In the campaign's time zone. */
                since?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutreachPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_outreach: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OutreachRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutreachResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    void_outreach: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                outreach_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutreachResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_working_set: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Restricts the response to these voters. */
                voterId?: string[];
                knownVersion?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkingSetPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    look_up_matches: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MatchLookupRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchLookupResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_matches: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                electionId: string;
                status?: components["schemas"]["MatchStatus"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_matches: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_match_summary: {
        parameters: {
            query: {
                electionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchSummary"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_match: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                match_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dismiss_match: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                match_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_match: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                match_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_all_notifications_read: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notification_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_notification_settings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettingsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_notification_setting: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettingsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderListResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_dashboard: {
        parameters: {
            query: {
                campaignId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DashboardResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Server Error */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
