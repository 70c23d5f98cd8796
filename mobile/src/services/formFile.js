// React Native reads the file itself from this description.
export const asFormFile = async ({ uri, mimeType }) => ({ uri, name: 'photo', type: mimeType });
