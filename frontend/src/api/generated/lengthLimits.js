// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
export const LENGTH_LIMITS = {
    "CampaignRequest.name": { minLength: 1, maxLength: 80 },
    "ElectionCreateRequest.name": { minLength: 1, maxLength: 80 },
    "JoinRequest.inviteCode": { minLength: 1, maxLength: 20 },
    "SignInRequest.email": { minLength: 1, maxLength: 254 },
    "SignInRequest.password": { minLength: 1 },
    "SignUpRequest.email": { minLength: 1, maxLength: 254 },
    "SignUpRequest.password": { minLength: 8 },
    "SignUpRequest.displayName": { minLength: 1, maxLength: 80 },
};
