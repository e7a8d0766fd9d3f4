export const handOut = {};
