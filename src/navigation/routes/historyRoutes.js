export const HISTORY_ROUTES = [];
