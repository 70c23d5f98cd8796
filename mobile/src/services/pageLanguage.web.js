// Any other tag draws Chinese with Japanese glyphs.
export function setPageLanguage(language) {
  document.documentElement.lang = language === 'en' ? 'en-TW' : 'zh-Hant-TW';
}
