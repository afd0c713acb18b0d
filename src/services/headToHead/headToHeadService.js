export const createHeadToHeadService = () => ({});
