// A phone build has no default server: the address is set when it is built.
export const serverAddress = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

if (!serverAddress) throw new Error('Set EXPO_PUBLIC_API_URL to the address of your server.');
