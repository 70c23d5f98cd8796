/** An address is signed afresh each day, so only this part says which photo it is. */
export const unsigned = (url) => url?.split('?')[0];
