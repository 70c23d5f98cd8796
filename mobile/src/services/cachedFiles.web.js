// A page has no files, and the browser's cache is not its to empty.
export function deleteFile() {}
export async function deleteTemporaryFiles() {}
export async function eraseCachedFiles() {}
