export const VOLUNTEERS_ROUTES = [];
