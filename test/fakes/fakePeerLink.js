export const createFakePeerLinkPair = () => ({ links: [] });
