// Only a web page has a language to set.
export function setPageLanguage() {}
