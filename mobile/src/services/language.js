import './pluralRules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en';
import zhTW from '../locales/zh-TW';
import { setPageLanguage } from './pageLanguage';

export const LANGUAGES = { 'zh-TW': '繁體中文', en: 'English' };

const STORAGE_KEY = 'language';

export const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', setPageLanguage);
i18n.init({
  lng: getLocales()[0].languageCode === 'zh' ? 'zh-TW' : 'en',
  fallbackLng: false,
  resources: {},
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
for (const [language, files] of Object.entries({ en, 'zh-TW': zhTW })) {
  files.forEach((file) => i18n.addResourceBundle(language, 'translation', file, true));
}

export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY);
  if (chosen in LANGUAGES) await i18n.changeLanguage(chosen);
}

export const otherLanguage = () =>
  Object.keys(LANGUAGES).find((language) => language !== i18n.language);

export const chooseLanguage = (language) =>
  Promise.all([i18n.changeLanguage(language), AsyncStorage.setItem(STORAGE_KEY, language)]);
