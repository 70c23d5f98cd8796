import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES } from '../../services/language';
import Button from './button';

/** Names the other language in that language, for someone who cannot read this one. */
export default function LanguageSwitch() {
  const { i18n } = useTranslation();
  const other = Object.keys(LANGUAGES).find((language) => language !== i18n.language);
  return (
    <Button
      compact
      variant="quiet"
      icon="language"
      title={LANGUAGES[other]}
      onPress={() => chooseLanguage(other)}
    />
  );
}
