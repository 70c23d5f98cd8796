import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

function translator(locale) {
  const folder = new URL(`../../mobile/src/locales/${locale}/`, import.meta.url);
  const i18n = createInstance();
  i18n.init({ lng: locale, resources: {}, interpolation: { escapeValue: false } });
  for (const file of readdirSync(folder).filter((name) => name.endsWith('.json'))) {
    const words = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', words, true);
  }
  return i18n.t;
}

/** Controls go by their translation key, so that steps work in both languages; or by text or a RegExp. */
export function controlsOf(page, locale) {
  const t = translator(locale);
  const nameOf = (words) =>
    typeof words === 'string' ? t(words, { defaultValue: words, nsSeparator: false }) : words;

  /** In the topmost sheet, if one is open. A control with just that name wins over one that contains it. */
  async function pick(locate) {
    const dialogs = page.getByRole('dialog');
    const within = (await dialogs.count()) > 0 ? dialogs.last() : page;
    const [loose, exact] = [false, true].map((isExact) =>
      locate(within, isExact).filter({ visible: true }).first(),
    );
    await loose.waitFor();
    return (await exact.count()) > 0 ? exact : loose;
  }

  return {
    page,
    t,
    async press(words, role = 'button', click = {}) {
      const name = nameOf(words);
      await (await pick((within, exact) => within.getByRole(role, { name, exact }))).click(click);
    },
    async fill(words, value) {
      const name = nameOf(words);
      await (await pick((within, exact) => within.getByLabel(name, { exact }))).fill(value);
    },
  };
}
