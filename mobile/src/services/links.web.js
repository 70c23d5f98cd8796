// A page's link is its address, which React Navigation reads by itself.
export const latestLink = undefined;
export function forgetLink() {}
