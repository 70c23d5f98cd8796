export const asFormFile = async ({ uri }) => (await fetch(uri)).blob();
