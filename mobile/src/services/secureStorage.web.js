export const secureStorage = window.localStorage;
