export const createAccountService = () => ({});
