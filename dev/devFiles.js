export const createDevFiles = () => ({});
