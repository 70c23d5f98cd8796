// A phone's bundle holds all the code.
export const loadSharedCode = async () => {};
