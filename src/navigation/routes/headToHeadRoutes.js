export const HEAD_TO_HEAD_ROUTES = [];
