import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES, otherLanguage } from '../../services/language';
import Button from './button';

/** Names the other language in that language, for someone who cannot read this one. */
export default function LanguageSwitch() {
  useTranslation();
  const other = otherLanguage();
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
