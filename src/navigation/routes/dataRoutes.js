export const DATA_ROUTES = [];
