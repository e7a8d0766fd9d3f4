export const workList = {};
