export const courseOperations = {};
