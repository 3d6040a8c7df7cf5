export const communityOperations = {};
